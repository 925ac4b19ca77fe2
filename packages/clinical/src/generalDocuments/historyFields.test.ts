import { describe, expect, it } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
  LOSARTAN_LINE,
  OMEPRAZOLE_LINE,
  printContent,
  SERTRALINE_LINE,
} from "../../../../test/support/generalDocuments";
import { listKindFields } from "./catalog";
import type { DocumentKind } from "./content";
import { createMedicineValues } from "./historyFields";
import { validateGeneralDocument } from "./validate";

const context = createLetterContext();
const WARFARIN_LINE = "Warfarin 5 mg: 1 tablet at night";

function tickMedicine(kind: DocumentKind, medicine: string, amount = "") {
  const field = listKindFields(kind).find((candidate) => candidate.type === "medicines")!;
  return createCompleteContent(kind, createMedicineValues(field, [{ medicine, amount }], context));
}

describe("medicines", () => {
  it.each(["referral", "travel-letter"] as const)("a %s starts with the history ticked", (kind) => {
    const text = printContent(createCompleteContent(kind));
    expect(text.split("\n")).toEqual(
      expect.arrayContaining([LOSARTAN_LINE, SERTRALINE_LINE, "penicillin"]),
    );
  });

  it.each(["report", "insurer-letter"] as const)("a %s starts with it unticked", (kind) => {
    expect(printContent(createCompleteContent(kind))).not.toMatch(/Losartan|penicillin|Allergies/);
  });

  it("leaves out a medicine of unstated duration by default", () => {
    expect(printContent(createCompleteContent("referral"))).not.toContain("Omeprazole");
  });

  it("prints a medicine of unstated duration once it is ticked", () => {
    expect(printContent(tickMedicine("referral", OMEPRAZOLE_LINE))).toContain(OMEPRAZOLE_LINE);
  });

  it("neither stores nor prints an unticked medicine", () => {
    const content = tickMedicine("referral", LOSARTAN_LINE);
    expect(JSON.stringify(content) + printContent(content)).not.toMatch(/sertraline/i);
  });

  it("keeps an unticked medicine out of the medicines merge field", () => {
    const content = {
      ...tickMedicine("referral", LOSARTAN_LINE),
      bodyText: "Takes {{patient.medicines}}.",
    };
    expect(printContent(content)).toContain(`Takes ${LOSARTAN_LINE}.`);
  });

  it("prints the amount carried on a travel letter", () => {
    expect(printContent(tickMedicine("travel-letter", LOSARTAN_LINE, "30 tablets"))).toContain(
      `${LOSARTAN_LINE}. Amount carried: 30 tablets`,
    );
  });
});

describe("after the history changes", () => {
  it("an untouched list follows the history", () => {
    const laterContext = createLetterContext({ currentMedicines: [WARFARIN_LINE] });
    const text = printContent(createCompleteContent("referral", { medicines: true }), laterContext);
    expect(text.match(/Warfarin|Losartan|Sertraline/g)).toEqual(["Warfarin"]);
  });

  it("a ticked medicine that was stopped blocks issue, by name", () => {
    const laterContext = createLetterContext({ currentMedicines: [SERTRALINE_LINE] });
    expect(validateGeneralDocument(tickMedicine("referral", LOSARTAN_LINE), laterContext)).toEqual({
      "fields.medicines": expect.stringContaining(LOSARTAN_LINE),
    });
  });

  it("a medicine added after the ticks were made blocks issue", () => {
    const laterContext = createLetterContext({
      currentMedicines: [LOSARTAN_LINE, SERTRALINE_LINE, WARFARIN_LINE],
    });
    expect(validateGeneralDocument(tickMedicine("referral", LOSARTAN_LINE), laterContext)).toEqual({
      "fields.medicines": "The patient's medicines have changed since these were ticked.",
    });
  });
});

describe("allergies", () => {
  const unrecordedContext = createLetterContext({ patient: { allergies: [] } });

  it.each(["referral", "referral-reply", "consultation-request"] as const)(
    "a %s says when they are not recorded",
    (kind) => {
      expect(printContent(createCompleteContent(kind), unrecordedContext)).toContain(
        "Allergies\nNot recorded",
      );
    },
  );

  it("a travel letter leaves them out when they are not recorded", () => {
    expect(printContent(createCompleteContent("travel-letter"), unrecordedContext)).not.toContain(
      "Allergies",
    );
  });

  it("a referral with allergies unticked says so, and not that there are none", () => {
    const text = printContent(createCompleteContent("referral", { allergies: false }));
    expect(text).toContain("Allergies\nNot included in this letter.");
    expect(text).not.toMatch(/penicillin|no known/i);
  });
});
