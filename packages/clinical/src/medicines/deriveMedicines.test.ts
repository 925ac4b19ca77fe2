import { describe, expect, test } from "vitest";
import {
  buildAction,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";

const AMOXICILLIN = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };
const LOSARTAN_50 = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
const LOSARTAN_100 = { ...LOSARTAN_50, strength: "100 mg" };
const PREDNISONE_5 = { drugName: "Prednisone", strength: "5 mg", continuousUse: true };
const PREDNISONE_20 = { drugName: "Prednisone", strength: "20 mg", durationDays: 5 };
const OMEPRAZOLE = { drugName: "Omeprazole" };

describe("a course", () => {
  test("of 7 days from 1 March is current on the 7th", () => {
    const list = deriveList("2027-03-07", [buildPrescription("2027-03-01", AMOXICILLIN)]);
    expect(list.current).toMatchObject([{ status: "current", endDate: "2027-03-07" }]);
  });

  test("of 7 days from 1 March has ended on the 8th", () => {
    const list = deriveList("2027-03-08", [buildPrescription("2027-03-01", AMOXICILLIN)]);
    expect(list).toMatchObject({ current: [], past: [{ status: "ended", endDate: "2027-03-07" }] });
  });

  test("in continuous use stays current after its renewal is due", () => {
    const prescription = buildPrescription("2027-03-01", { ...LOSARTAN_50, durationDays: 30 });
    expect(deriveList("2029-01-01", [prescription]).current).toMatchObject([
      { endDate: null, renewalDueDate: "2027-03-30" },
    ]);
  });

  test("with no duration is listed apart", () => {
    const list = deriveList("2027-03-01", [buildPrescription("2027-03-01", OMEPRAZOLE)]);
    expect(list).toMatchObject({ current: [], unstated: [OMEPRAZOLE], past: [] });
  });

  test.each([
    ["finish", { past: [{ status: "finished", endDate: "2027-04-01" }] }],
    ["continue", { current: [{ continuousUse: true }] }],
  ] as const)("with no duration leaves that list after the action %s", (type, expected) => {
    const prescription = buildPrescription("2027-03-01", OMEPRAZOLE);
    const action = buildAction("2027-04-01", prescription, { type });
    expect(deriveList("2027-04-01", [prescription, action])).toMatchObject({
      unstated: [],
      ...expected,
    });
  });

  test("of a cancelled prescription does not count", () => {
    const cancelled = { ...buildPrescription("2027-03-01", AMOXICILLIN), isCancelled: true };
    expect(deriveList("2027-03-02", [cancelled])).toMatchObject({ current: [], past: [] });
  });
});

describe("one row", () => {
  test.each([
    { drugName: "LOSARTANA POTÁSSICA", strength: "50mg", route: "V.O." },
    { drugName: "losartan 50 mg", strength: "" },
    { route: "" },
  ])("holds a renewal typed as %o", (spelling) => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", LOSARTAN_50),
      buildPrescription("2027-04-01", { ...LOSARTAN_50, ...spelling }),
    ]);
    expect(list.current).toMatchObject([
      { earlierCourses: [{ status: "renewed", endDate: "2027-03-31" }] },
    ]);
  });

  test.each([
    ["another route", { drugName: "Ketoconazole", form: "Cream", route: "Topical" }],
    ["a cream with no route", { drugName: "Ketoconazole", form: "Cream", route: "" }],
    ["a combination product", { drugName: "Ketoconazole + betamethasone" }],
    ["a combination with an unknown ingredient", { drugName: "Ketoconazole + zorbaxifen" }],
  ])("does not hold %s", (_description, item) => {
    const list = deriveList("2027-03-02", [
      buildPrescription("2027-03-01", { drugName: "Ketoconazole", durationDays: 7 }),
      buildPrescription("2027-03-02", { ...item, durationDays: 7 }),
    ]);
    expect(list.current).toHaveLength(2);
  });

  test("keeps two doses of one prescription, in order", () => {
    const taper = buildPrescription(
      "2027-03-01",
      { ...PREDNISONE_20, dose: "2 tablets" },
      PREDNISONE_20,
    );
    expect(deriveList("2027-03-02", [taper]).current).toMatchObject([
      { courses: [{ dose: "2 tablets" }, { dose: "1 tablet" }] },
    ]);
  });
});

describe("another strength", () => {
  test.each(["replaces", null] as const)(
    "with the relation %s replaces the current one",
    (relationToCurrent) => {
      const list = deriveList("2027-05-01", [
        buildPrescription("2027-03-01", LOSARTAN_50),
        buildPrescription("2027-04-01", { ...LOSARTAN_100, relationToCurrent }),
      ]);
      expect(list.current).toMatchObject([
        { courses: [LOSARTAN_100], earlierCourses: [{ strength: "50 mg", status: "changed" }] },
      ]);
    },
  );

  test("that adds stands beside the current one", () => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", LOSARTAN_50),
      buildPrescription("2027-04-01", { ...LOSARTAN_100, relationToCurrent: "adds" }),
    ]);
    expect(list.current[0]?.courses).toMatchObject([
      LOSARTAN_100,
      { ...LOSARTAN_50, needsReview: false },
    ]);
  });

  test("that was added survives a renewal of the other", () => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", LOSARTAN_50, LOSARTAN_100),
      buildPrescription("2027-04-01", LOSARTAN_50),
    ]);
    expect(list.current[0]?.courses).toMatchObject([LOSARTAN_50, LOSARTAN_100]);
  });

  test("as a short course with no relation leaves a continuous one current, for review", () => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", PREDNISONE_5),
      buildPrescription("2027-04-01", PREDNISONE_20),
    ]);
    expect(list.current).toMatchObject([{ strength: "5 mg", needsReview: true }]);
  });

  test("prescribed elsewhere with no relation leaves the professional's own for review", () => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", LOSARTAN_50),
      buildOutsideMedicine("2027-04-01", LOSARTAN_100),
    ]);
    expect(list.current[0]?.courses).toMatchObject([
      LOSARTAN_100,
      { strength: "50 mg", needsReview: true },
    ]);
  });

  test("that is cancelled gives way to the earlier one", () => {
    const list = deriveList("2027-05-01", [
      buildPrescription("2027-03-01", LOSARTAN_50),
      { ...buildPrescription("2027-04-01", LOSARTAN_100), isCancelled: true },
    ]);
    expect(list.current).toMatchObject([{ courses: [LOSARTAN_50], earlierCourses: [] }]);
  });
});

describe("a stop", () => {
  test("ends every dose of the medicine by default", () => {
    const prescription = buildPrescription("2027-03-01", LOSARTAN_50, LOSARTAN_100);
    const list = deriveList("2027-03-03", [prescription, buildAction("2027-03-03", prescription)]);
    expect(list.current).toEqual([]);
  });

  test("of one course leaves the other dose current", () => {
    const prescription = buildPrescription("2027-03-01", LOSARTAN_50, LOSARTAN_100);
    const stop = buildAction("2027-03-03", prescription, { scope: "course" });
    expect(deriveList("2027-03-03", [prescription, stop]).current).toMatchObject([
      { courses: [LOSARTAN_100] },
    ]);
  });

  test.each(["medicine", "course"] as const)(
    "with the scope %s holds after the stopped renewal is cancelled",
    (scope) => {
      const first = buildPrescription("2027-03-01", LOSARTAN_50);
      const renewal = { ...buildPrescription("2027-04-01", LOSARTAN_50), isCancelled: true };
      const list = deriveList("2027-05-01", [
        first,
        renewal,
        buildAction("2027-04-03", renewal, { scope }),
      ]);
      expect(list).toMatchObject({
        current: [],
        past: [{ status: "stopped", endDate: "2027-04-03" }],
      });
    },
  );

  test("does not affect a prescription issued later that day", () => {
    const first = buildPrescription("2027-03-01", LOSARTAN_50);
    const stop = buildAction("2027-03-03", first);
    const list = deriveList("2027-03-03", [
      first,
      stop,
      buildPrescription("2027-03-03", LOSARTAN_100),
    ]);
    expect(list.current).toMatchObject([
      { strength: "100 mg", earlierCourses: [{ status: "stopped" }] },
    ]);
  });
});

test("a current medicine that matches an allergy is flagged", () => {
  const prescription = buildPrescription("2027-03-01", AMOXICILLIN, LOSARTAN_50);
  expect(deriveList("2027-03-02", [prescription], ["penicillin"]).current).toMatchObject([
    { drugName: "Amoxicillin", allergyAlerts: [{ severity: "major" }] },
    { drugName: "Losartan", allergyAlerts: [] },
  ]);
});
