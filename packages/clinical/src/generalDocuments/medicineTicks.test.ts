import { describe, expect, it } from "vitest";
import firstReleaseTicks from "../../../../test/fixtures/firstRelease/travelLetterTicks.json";
import {
  createCompleteContent,
  createLetterContext,
  printContent,
} from "../../../../test/support/generalDocuments";
import {
  buildAction,
  buildItem,
  buildPrescription,
  deriveList,
  type MedicineEvent,
} from "../../../../test/support/medicineHistory";
import { localizeFieldErrors, type Language } from "../common";
import { addDraftMedicines, listLetterMedicines } from "../medicines";
import type { LetterMedicine } from "../printouts";
import type { GeneralContent } from "./content";
import { findMedicinesField } from "./historyFields";
import { createMedicineValues } from "./medicineTicks";
import { validateGeneralDocument } from "./validate";

const TODAY = "2027-01-07";
const LOSARTAN = {
  drugName: "Losartan",
  strength: "50 mg",
  continuousUse: true,
  instructions: "With breakfast",
};
const HIGHER_LOSARTAN = { ...LOSARTAN, strength: "100 mg", relationToCurrent: "replaces" } as const;
const SERTRALINE = { drugName: "Sertraline", strength: "50 mg", durationDays: 60 };
const OMEPRAZOLE = { drugName: "Omeprazole", strength: "20 mg" };
const WARFARIN = { drugName: "Warfarin", strength: "5 mg", continuousUse: true };

const prescription = buildPrescription("2027-01-02", LOSARTAN, SERTRALINE, OMEPRAZOLE);

function listMedicines(laterEvents: MedicineEvent[] = [], language: Language = "en") {
  return listLetterMedicines(deriveList(TODAY, [prescription, ...laterEvents]), language);
}

/** A travel letter with a tick, and an amount, for each name in `amountsByName`. */
function tickMedicines(amountsByName: Record<string, string>, medicines = listMedicines()) {
  const field = findMedicinesField(createCompleteContent("travel-letter"))!;
  const ticked = medicines
    .filter(({ name }) => name in amountsByName)
    .map((medicine) => ({ medicine, amount: amountsByName[medicine.name]! }));
  return createCompleteContent("travel-letter", createMedicineValues(field, ticked, medicines));
}

function readLetter(content: GeneralContent, medicines: LetterMedicine[]) {
  const context = createLetterContext({ medicines });
  return {
    lines: printContent(content, context).match(/^.* mg.*$/gm) ?? [],
    problem: localizeFieldErrors(validateGeneralDocument(content, context), "en")[
      "fields.medicines"
    ],
  };
}

describe("a tick with an amount", () => {
  const letter = tickMedicines({ "Losartan 50 mg": "30 tablets" });
  const correction = {
    ...buildPrescription(TODAY, LOSARTAN, SERTRALINE),
    replacesId: prescription.id,
  };

  it.each([
    ["a change of language", listMedicines([], "pt-BR")],
    ["a renewal", listMedicines([buildPrescription(TODAY, LOSARTAN, SERTRALINE)])],
    ["a correction of the prescription", listMedicines([correction])],
    [
      "a dose change of an unticked medicine",
      listMedicines([buildPrescription(TODAY, { ...SERTRALINE, strength: "100 mg" })]),
    ],
  ])("survives %s", (_description, medicines) => {
    expect(readLetter(letter, medicines)).toEqual({
      lines: [expect.stringMatching(/^Losartan 50 mg.*Amount carried: 30 tablets$/)],
    });
  });

  it("blocks issue once its dose has changed", () => {
    const medicines = listMedicines([buildPrescription(TODAY, HIGHER_LOSARTAN)]);
    expect(readLetter(letter, medicines).problem).toBe(
      "The dose has changed, so check the amount carried: Losartan 100 mg.",
    );
  });
});

describe("a letter with only losartan ticked", () => {
  const letter = tickMedicines({ "Losartan 50 mg": "" });

  it("does not name an unticked medicine in its stored fields", () => {
    expect(JSON.stringify(letter)).not.toMatch(/sertraline/i);
  });

  it("follows a change of dose", () => {
    const medicines = listMedicines([buildPrescription(TODAY, HIGHER_LOSARTAN)]);
    expect(readLetter(letter, medicines)).toEqual({
      lines: [expect.stringMatching(/^Losartan 100 mg/)],
    });
  });

  it("blocks issue, by name, once losartan is stopped", () => {
    const medicines = listMedicines([buildAction(TODAY, prescription)]);
    expect(readLetter(letter, medicines).problem).toBe(
      "No longer among the patient's current medicines: losartan.",
    );
  });

  it("blocks issue, by name, once a medicine is added", () => {
    const medicines = listMedicines([buildPrescription(TODAY, WARFARIN)]);
    expect(readLetter(letter, medicines).problem).toMatch(/have changed.*Warfarin 5 mg/);
  });
});

it("one of two doses of a medicine can be left out", () => {
  const addedDose = { ...LOSARTAN, strength: "25 mg", relationToCurrent: "adds" } as const;
  const medicines = listMedicines([buildPrescription(TODAY, addedDose)]);
  expect(readLetter(tickMedicines({ "Losartan 25 mg": "" }, medicines), medicines)).toEqual({
    lines: [expect.stringMatching(/^Losartan 25 mg/)],
  });
});

describe("ticks on the items of a draft prescription", () => {
  const draftItems = [HIGHER_LOSARTAN, WARFARIN].map(buildItem);
  const letter = tickMedicines(
    { "Losartan 50 mg": "60 tablets", "Losartan 100 mg": "30 tablets", "Warfarin 5 mg": "1 box" },
    addDraftMedicines(listMedicines(), draftItems, "en"),
  );

  it("print nothing while it is unsigned", () => {
    expect(readLetter(letter, listMedicines())).toEqual({
      lines: [expect.stringMatching(/^Losartan 50 mg.*60 tablets$/)],
    });
  });

  it("print once it is signed", () => {
    expect(readLetter(letter, listMedicines([buildPrescription(TODAY, ...draftItems)]))).toEqual({
      lines: [
        expect.stringMatching(/^Losartan 100 mg.*30 tablets$/),
        expect.stringMatching(/^Warfarin 5 mg.*1 box$/),
      ],
    });
  });
});

it.each([
  ["its printed line", listMedicines()[0]!.line],
  ["its line in the other language", listMedicines([], "pt-BR")[0]!.line],
  ["its course's id", prescription.items[0]!.id],
])("an API caller ticks a medicine by %s", (_description, tick) => {
  const letter = createCompleteContent("referral", { medicines: [tick] });
  expect(readLetter(letter, listMedicines())).toEqual({
    lines: [expect.stringMatching(/^Losartan 50 mg/)],
  });
});

describe("ticks that the first release stored, in Portuguese", () => {
  const letter = createCompleteContent("travel-letter", firstReleaseTicks);

  it("open whole, and print the whole regimen", () => {
    expect(readLetter(letter, listMedicines())).toEqual({
      lines: [
        expect.stringMatching(/^Losartan 50 mg.*With breakfast.*30 tablets$/),
        expect.stringMatching(/^Omeprazole 20 mg/),
      ],
    });
  });

  it("still reveal a medicine that was added afterwards", () => {
    const medicines = listMedicines([buildPrescription(TODAY, WARFARIN)]);
    expect(readLetter(letter, medicines).problem).toMatch(/have changed.*Warfarin 5 mg/);
  });
});
