import { expect, test } from "vitest";
import {
  buildAction,
  buildPrescription,
  deriveList,
} from "../../../../test/support/medicineHistory";
import type { PrescriptionItem } from "../documents";
import type { MedicineRecord } from "./records";

const AMOXICILLIN = { drugName: "Amoxicillin", strength: "500 mg", durationDays: 7 };
const IBUPROFEN = { drugName: "Ibuprofen", strength: "400 mg", durationDays: 7 };

function buildReplacement(
  original: MedicineRecord,
  date: string,
  ...items: Partial<PrescriptionItem>[]
): MedicineRecord {
  return { ...buildPrescription(date, ...items), replacesId: original.id };
}

test("a replacement keeps the original's start date", () => {
  const original = buildPrescription("2027-03-01", AMOXICILLIN);
  const replacement = buildReplacement(original, "2027-03-04", {
    ...AMOXICILLIN,
    strength: "875 mg",
  });
  expect(deriveList("2027-03-04", [original, replacement]).current).toMatchObject([
    { strength: "875 mg", startDate: "2027-03-01", endDate: "2027-03-07", earlierCourses: [] },
  ]);
});

test.each([
  ["is still to come", "2027-04-01", "2027-03-10"],
  ["has passed", "2027-03-08", "2027-03-08"],
])(
  "without a later start that %s (%s), a replacement of 10 March starts on %s",
  (_description, startDate, expected) => {
    const original = buildPrescription("2027-03-01", { ...AMOXICILLIN, startDate });
    const replacement = buildReplacement(original, "2027-03-10", AMOXICILLIN);
    expect(deriveList("2027-03-10", [original, replacement]).current).toMatchObject([
      { startDate: expected },
    ]);
  },
);

test("a replacement's delay counts from its own day, as it is printed", () => {
  const delayedItem = { ...AMOXICILLIN, startDelayDays: 10 };
  const original = buildPrescription("2027-03-01", delayedItem);
  const replacement = buildReplacement(original, "2027-03-05", delayedItem);
  expect(deriveList("2027-03-05", [original, replacement]).upcoming).toMatchObject([
    { startDate: "2027-03-15" },
  ]);
});

test("a medicine that a replacement adds starts on the replacement's day", () => {
  const original = buildPrescription("2027-03-01", AMOXICILLIN);
  const replacement = buildReplacement(original, "2027-03-04", IBUPROFEN, AMOXICILLIN);
  expect(deriveList("2027-03-04", [original, replacement]).current).toMatchObject([
    { drugName: "Amoxicillin", startDate: "2027-03-01" },
    { drugName: "Ibuprofen", startDate: "2027-03-04" },
  ]);
});

test("a stop survives a chain of replacements that reorder the items", () => {
  const original = buildPrescription("2027-03-01", IBUPROFEN, AMOXICILLIN);
  const stop = buildAction("2027-03-03", original);
  const second = buildReplacement(original, "2027-03-04", AMOXICILLIN, IBUPROFEN);
  const third = buildReplacement(second, "2027-03-05", AMOXICILLIN, IBUPROFEN);
  expect(deriveList("2027-03-05", [third, second, original, stop]).past).toMatchObject([
    { drugName: "Ibuprofen", documentId: third.id, status: "stopped", endDate: "2027-03-03" },
  ]);
});

test.each([{ drugName: "Ibpfn" }, { route: "Topical" }])(
  "a stop survives the correction of %o",
  (mistake) => {
    const original = buildPrescription("2027-03-01", { ...IBUPROFEN, ...mistake });
    const stop = buildAction("2027-03-03", original);
    const replacement = buildReplacement(original, "2027-03-04", IBUPROFEN);
    expect(deriveList("2027-03-04", [original, stop, replacement])).toMatchObject({
      current: [],
      past: [{ drugName: "Ibuprofen", route: "Oral", status: "stopped" }],
    });
  },
);

test("correcting an old prescription does not bring its dose back", () => {
  const losartan = { drugName: "Losartan", strength: "50 mg", continuousUse: true };
  const original = buildPrescription("2027-03-01", losartan);
  const doseChange = buildPrescription("2027-04-01", { ...losartan, strength: "100 mg" });
  const replacement = buildReplacement(original, "2027-05-01", losartan);
  expect(deriveList("2027-05-01", [original, doseChange, replacement]).current).toMatchObject([
    { courses: [{ strength: "100 mg" }] },
  ]);
});

test("a stop stays with its item when the strengths of two doses are corrected", () => {
  const drops = { drugName: "Paracetamol", strength: "500 mg", form: "Drops", continuousUse: true };
  const tablets = { ...drops, form: "Tablet" };
  const original = buildPrescription("2027-03-01", tablets, {
    ...drops,
    strength: "500 mg + codeine 30 mg",
  });
  const stop = { ...buildAction("2027-03-03", original), scope: "course" as const };
  const replacement = buildReplacement(
    original,
    "2027-03-04",
    { ...tablets, strength: "500 mg + codeine 30 mg" },
    drops,
  );
  expect(deriveList("2027-03-04", [original, stop, replacement]).current).toMatchObject([
    { form: "Drops" },
  ]);
});
