import { expect, test } from "vitest";
import {
  buildAction,
  buildItem,
  buildOutsideMedicine,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import { createDoseChangeBody, createRenewalBody, listRenewableCourses } from "./renewal";

const TODAY = "2027-03-01";
const LOSARTAN = buildItem({
  drugName: "Losartan",
  strength: "50 mg",
  durationDays: 90,
  quantity: "90 tablets",
  instructions: "In the morning.\nWith water.",
  continuousUse: true,
});
const SHORT_COURSE = { ...LOSARTAN, strength: "100 mg", continuousUse: false };

test("a renewal carries every field except the earlier relation", () => {
  const list = deriveList(TODAY, [
    buildPrescription(TODAY, { ...LOSARTAN, relationToCurrent: "replaces" }),
  ]);
  expect(createRenewalBody(listRenewableCourses(list)).prescriptionItems).toEqual([LOSARTAN]);
});

test("a dose change continues a taper from today's step", () => {
  const steps = ["60 mg", "40 mg", "20 mg"].map((strength, index) => ({
    drugName: "Prednisone",
    strength,
    durationDays: 5,
    followsPrevious: index > 0,
  }));
  const [course] = deriveList(TODAY, [buildPrescription("2027-02-22", ...steps)]).current;
  expect(createDoseChangeBody(course!, TODAY).prescriptionItems).toMatchObject([
    { strength: "40 mg", followsPrevious: false, startDate: null },
    { strength: "20 mg", followsPrevious: true },
  ]);
});

test.each([
  ["with no stated duration", buildPrescription(TODAY, { drugName: "Omeprazole" })],
  ["prescribed elsewhere", buildOutsideMedicine(TODAY, LOSARTAN)],
  [
    "that matches an allergy",
    buildPrescription(TODAY, { drugName: "Amoxicillin", durationDays: 7 }),
  ],
])("renewing all leaves out a medicine %s", (_description, record) => {
  expect(listRenewableCourses(deriveList(TODAY, [record], ["penicillin"]))).toEqual([]);
});

test("renewing all leaves out a dose that a later prescription may have replaced", () => {
  const list = deriveList(TODAY, [
    buildPrescription(TODAY, LOSARTAN),
    buildPrescription(TODAY, SHORT_COURSE),
  ]);
  expect(listRenewableCourses(list)).toEqual([]);
});

test("renewing all includes a dose once it is confirmed as still taken", () => {
  const first = buildPrescription(TODAY, LOSARTAN);
  const events = [
    first,
    buildPrescription(TODAY, SHORT_COURSE),
    buildAction(TODAY, first, { type: "continue" }),
  ];
  expect(listRenewableCourses(deriveList(TODAY, events))).toMatchObject([{ strength: "50 mg" }]);
});
