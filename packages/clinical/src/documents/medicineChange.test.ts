import { expect, test } from "vitest";
import { storedMedicineChangesSchema } from "./medicineChange";

test("changes that were stored only in English open in either language", () => {
  const changes = [
    {
      type: "renewed",
      label: "Renewed",
      medicineName: "Losartan 50 mg",
      detail: "1 tablet, oral, once a day · continuous use",
      regimenChange: "",
      startDate: "2027-01-04",
      endDate: null,
    },
  ];

  expect(storedMedicineChangesSchema.parse(changes)).toEqual({ en: changes, "pt-BR": changes });
});

test("a document of the first release has no changes", () => {
  expect(storedMedicineChangesSchema.parse(null)).toEqual({ en: [], "pt-BR": [] });
});
