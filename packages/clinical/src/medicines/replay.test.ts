import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
  recordOn,
} from "../../../../test/support/medicineHistory";
import { layOutChart } from "./chartLayout";
import { isTakingUnconfirmed } from "./medicine";
import { createRenewalBody, listOmittedCourses, listRenewableCourses } from "./renewal";

const LOSARTAN_50 = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const LOSARTAN_100 = { ...LOSARTAN_50, strength: "100 mg" };
const TAPER = [
  { drugName: "Prednisone", strength: "40 mg", durationDays: 5 },
  { drugName: "Prednisone", strength: "20 mg", durationDays: 5, followsPrevious: true },
  { drugName: "Prednisone", strength: "5 mg", continuousUse: true, followsPrevious: true },
];

describe("a back-dated outside course", () => {
  test("gives way to a prescription that began after it", () => {
    const list = deriveList("2027-03-10", [
      buildPrescription("2027-02-01", LOSARTAN_100),
      recordOn("2027-03-10", buildOutsideMedicine("2026-06-01", LOSARTAN_50)),
    ]);
    expect(list.current).toMatchObject([
      { courses: [LOSARTAN_100], earlierCourses: [{ endDate: "2027-01-31" }] },
    ]);
  });

  test("that is entered as still taken after a stop stands for review", () => {
    const prescription = buildPrescription("2027-02-01", LOSARTAN_100);
    const list = deriveList("2027-03-10", [
      prescription,
      buildAction("2027-03-01", prescription),
      recordOn("2027-03-10", buildOutsideMedicine("2026-06-01", LOSARTAN_50)),
    ]);
    expect(list.current).toMatchObject([{ courses: [{ strength: "50 mg", needsReview: true }] }]);
  });

  test("that stands for review still does once another dose is added", () => {
    const prescription = buildPrescription("2027-02-01", LOSARTAN_100);
    const addedDose = { ...LOSARTAN_50, strength: "25 mg", relationToCurrent: "adds" } as const;
    const list = deriveList("2027-03-10", [
      prescription,
      buildAction("2027-03-01", prescription),
      recordOn("2027-03-10", buildOutsideMedicine("2026-06-01", LOSARTAN_50)),
      recordOn("2027-03-10", buildOutsideMedicine("2027-03-05", addedDose)),
    ]);
    expect(list.current).toMatchObject([{ courses: [addedDose, LOSARTAN_50] }]);
  });

  test("that has finished replaces nothing, even a course that ran on its first day", () => {
    const item = { drugName: "Losartan", durationDays: 5, relationToCurrent: "replaces" } as const;
    const list = deriveList("2027-03-10", [
      buildPrescription("2027-02-01", LOSARTAN_50),
      recordOn("2027-03-10", buildOutsideMedicine("2027-02-10", item)),
    ]);
    expect(list.current).toMatchObject([{ ...LOSARTAN_50, needsReview: false }]);
  });
});

test("a short supply does not end another prescriber's course that has no stated duration", () => {
  const list = deriveList("2027-03-15", [
    buildOutsideMedicine("2027-01-01", { drugName: "Warfarin" }),
    buildPrescription("2027-03-01", { drugName: "Warfarin", durationDays: 5 }),
  ]);
  expect(list.unstated).toMatchObject([{ documentId: null, startDate: "2027-01-01" }]);
});

describe("a taper that ends in continuous use", () => {
  const taper = buildPrescription("2027-03-01", ...TAPER);

  test("is not renewed before its final step", () => {
    expect(listRenewableCourses(deriveList("2027-03-10", [taper]))).toEqual([]);
  });

  test("is renewed as its final step once that has begun", () => {
    const body = createRenewalBody(listRenewableCourses(deriveList("2027-03-11", [taper])));
    expect(body.prescriptionItems).toMatchObject([
      { strength: "5 mg", continuousUse: true, followsPrevious: false, startDate: null },
    ]);
  });

  test("never reaches that step after a stop", () => {
    expect(deriveList("2027-04-01", [taper, buildAction("2027-03-07", taper)])).toMatchObject({
      current: [],
      past: [{ status: "stopped", strength: "20 mg", endDate: "2027-03-07" }],
    });
  });

  test("is one row of the chart", () => {
    expect(layOutChart(deriveList("2027-03-07", [taper]), null, "en").rows).toMatchObject([
      {
        doses: "40 mg → 20 mg → 5 mg",
        segments: [{ kind: "past" }, { kind: "current" }, { kind: "upcoming" }],
      },
    ]);
  });
});

describe("a dose that replaces another from 1 April", () => {
  const running = buildPrescription("2027-02-01", LOSARTAN_50);
  const planned = buildPrescription("2027-03-01", {
    ...LOSARTAN_100,
    startDate: "2027-04-01",
    relationToCurrent: "replaces",
  });

  test("keeps the running one out of Renew all", () => {
    expect(listRenewableCourses(deriveList("2027-03-10", [running, planned]))).toEqual([]);
  });

  test.each([
    [false, [LOSARTAN_100]],
    [true, []],
  ])("after a stop with endsUpcomingCourses %s leaves %j", (endsUpcomingCourses, expected) => {
    const stop = buildAction("2027-03-10", running, { endsUpcomingCourses });
    expect(deriveList("2027-04-02", [running, planned, stop]).current).toMatchObject(expected);
  });

  test("can be called off by itself", () => {
    const stop = buildAction("2027-03-10", planned, { scope: "course" });
    expect(deriveList("2027-04-02", [running, planned, stop]).current).toMatchObject([
      { ...LOSARTAN_50, endDate: null, earlierCourses: [{ status: "not-started" }] },
    ]);
  });
});

test.each([
  ["Single dose", "ended"],
  ["Once only", "ended"],
  ["dose única", "ended"],
  ["Uma única vez", "ended"],
  ["Dose única diária", "unstated"],
])("the day after, a course with the frequency %s is %s", (frequency, status) => {
  const list = deriveList("2027-03-02", [
    buildPrescription("2027-03-01", { drugName: "Fluconazole", frequency }),
  ]);
  expect([...list.past, ...list.unstated]).toMatchObject([{ status }]);
});

test("a single dose that was repeated in the first release ends no other dose", () => {
  const singleDose = { drugName: "Vitamin D", strength: "50000 IU", frequency: "Single dose" };
  const dailyDose = { drugName: "Vitamin D", strength: "1000 IU", durationDays: 90 };
  const records = [
    buildPrescription("2027-01-01", singleDose, dailyDose),
    buildPrescription("2027-02-01", singleDose),
  ].map((record) => ({ ...record, isFirstRelease: true }));
  expect(deriveList("2027-03-01", records).current).toMatchObject([dailyDose]);
});

test.each([
  ["2027-04-30", false],
  ["2027-05-01", true],
])("on %s, asking again after a confirmation on 1 April is %s", (today, expected) => {
  const prescription = buildPrescription("2027-01-01", { drugName: "Warfarin" });
  const confirmation = buildAction("2027-04-01", prescription, { type: "confirm" });
  const { unstated } = deriveList(today, [prescription, confirmation]);
  expect(unstated.map((course) => isTakingUnconfirmed(course, today))).toEqual([expected]);
});

test("a renewal names each current medicine that it leaves out", () => {
  const list = deriveList("2027-03-06", [
    buildPrescription("2027-03-01", LOSARTAN_50, { drugName: "Amoxicillin", durationDays: 7 }),
    buildOutsideMedicine("2027-03-01", { drugName: "Warfarin", continuousUse: true }),
  ]);
  const { prescriptionItems } = createRenewalBody(listRenewableCourses(list));
  expect(listOmittedCourses(list, prescriptionItems)).toMatchObject([
    {
      course: { drugName: "Amoxicillin" },
      reason: { en: "Ends on 7 Mar 2027", "pt-BR": "Termina em 07/03/2027" },
    },
    { course: { drugName: "Warfarin" }, reason: { en: "Prescribed elsewhere" } },
  ]);
});
