import { expect, test } from "vitest";
import { parseBody } from "../../../../test/support/templateReviews";
import type { DocumentType } from "../documents";
import { listBodyValues } from "./bodyValues";
import { listDifferences } from "./differences";

function compareBodies(saved: object, edited: object, type?: DocumentType): string[][] {
  return listDifferences(
    listBodyValues(parseBody(saved, type), "en"),
    listBodyValues(parseBody(edited, type), "en"),
  ).map(({ label, savedText, editedText }) => [label, savedText, editedText]);
}

test("only the values that differ are listed, whichever side has them", () => {
  const saved = { drugName: "Methotrexate", frequency: "Once a week", instructions: "On Mondays" };
  const edited = { drugName: "Methotrexate", frequency: "Once a day", quantity: "4" };
  expect(
    compareBodies({ prescriptionItems: [saved] }, { prescriptionItems: [edited] }, "prescription"),
  ).toEqual([
    ["Medicine 1 · Frequency", "Once a week", "Once a day"],
    ["Medicine 1 · Instructions", "On Mondays", ""],
    ["Medicine 1 · Quantity", "", "4"],
  ]);
});

test("a long text shows only its changed lines", () => {
  expect(compareBodies({ bodyText: "A\nB\nweekly\nC" }, { bodyText: "A\nB\ndaily\nC" })).toEqual([
    ["Text", "…\nweekly\n…", "…\ndaily\n…"],
  ]);
});
