import { expect, test } from "vitest";
import { buildHistory, buildPrescription } from "../../../../test/support/medicineHistory";
import { listMedicineChanges } from "./medicineChanges";

const ITEM = { drugName: "Prednisone", strength: "20 mg", relationToCurrent: "replaces" } as const;
const PLAIN_COURSE = [{ ...ITEM, durationDays: 20 }];

function buildEqualSteps(durationDays: number) {
  return [
    { ...ITEM, durationDays },
    { ...ITEM, durationDays, followsPrevious: true },
  ];
}

test.each([
  ["a plain course by steps", PLAIN_COURSE, buildEqualSteps(10)],
  ["steps by a plain course", buildEqualSteps(10), PLAIN_COURSE],
  ["steps by longer steps", buildEqualSteps(5), buildEqualSteps(10)],
])("replacing %s of the same dose is a renewal", (_name, earlierItems, laterItems) => {
  const earlier = buildPrescription("2027-03-01", ...earlierItems);
  const later = buildPrescription("2027-03-03", ...laterItems);

  const changes = listMedicineChanges(
    buildHistory([earlier]),
    buildHistory([earlier, later]),
    later.date,
  );

  expect(changes.en).toMatchObject([{ type: "renewed", regimenChange: "", endDate: "2027-03-22" }]);
});
