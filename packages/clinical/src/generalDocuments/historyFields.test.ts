import { describe, expect, it } from "vitest";
import {
  buildLetterMedicine,
  createCompleteContent,
  createLetterContext,
  LOSARTAN_LINE,
  printContent,
  SERTRALINE_LINE,
} from "../../../../test/support/generalDocuments";
import type { DocumentKind, FieldValues } from "./content";
import { createInitialContent } from "./copyContent";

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

  it("an untouched list follows the history", () => {
    const laterContext = createLetterContext({ medicines: [buildLetterMedicine("Warfarin 5 mg")] });
    const text = printContent(createCompleteContent("referral", { medicines: true }), laterContext);
    expect(text.match(/Warfarin|Losartan|Sertraline/g)).toEqual(["Warfarin"]);
  });
});

describe("the merge fields of the history", () => {
  function printLetter(kind: DocumentKind, fields: FieldValues): string {
    const bodyText = "Takes: {{patient.medicines}}. Allergic to: {{patient.allergies}}.";
    return printContent({ ...createCompleteContent(kind, fields), bodyText });
  }

  it("leave out an unticked medicine", () => {
    expect(printLetter("referral", { medicines: [LOSARTAN_LINE] })).toContain(
      `Takes: ${LOSARTAN_LINE}.`,
    );
  });

  describe.each(["referral", "travel-letter", "report"] as const)("in a %s", (kind) => {
    it("do not print unticked allergies", () => {
      const text = printLetter(kind, { allergies: false });
      expect(text).toContain("Allergic to: not included in this letter.");
      expect(text).not.toContain("penicillin");
    });

    it.each([{ medicines: false }, { medicines: [] }])(
      "do not say that none are taken with %j",
      (fields) => {
        const text = printLetter(kind, fields);
        expect(text).toContain("Takes: not included in this letter.");
        expect(text).not.toContain("Losartan");
      },
    );
  });

  it.each(["report", "insurer-letter"] as const)(
    "print nothing of the record in a new %s, which starts unticked",
    (kind) => {
      const { fields } = createInitialContent(kind, createLetterContext());
      expect(printLetter(kind, fields)).toContain(
        "Takes: not included in this letter. Allergic to: not included in this letter.",
      );
    },
  );

  it("print the whole record in a report with everything ticked", () => {
    expect(printLetter("report", { medicines: true, allergies: true })).toContain(
      `Takes: ${LOSARTAN_LINE}; ${SERTRALINE_LINE}. Allergic to: penicillin.`,
    );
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
