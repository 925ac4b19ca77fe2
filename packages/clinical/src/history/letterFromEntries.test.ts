import { expect, test } from "vitest";
import { createLetterContext } from "../../../../test/support/generalDocuments";
import { ASTHMA } from "../../../../test/support/letterHistory";
import { deriveList } from "../../../../test/support/medicineHistory";
import { buildEventEntry } from "./entry";
import { createLetterFromEntries } from "./letterFromEntries";
import { buildConditionFacts } from "./types/condition";

const context = createLetterContext();
const medicines = deriveList(context.today, []);
const entry = buildEventEntry(ASTHMA.id, context.today, buildConditionFacts(ASTHMA, null), "en");

test("a referral quotes a condition's entry", () => {
  const { fields } = createLetterFromEntries("referral", [entry], medicines, context);
  expect(fields.treatments).toContain("Asthma");
});

test.each(["report", "insurer-letter"] as const)("a %s ticks the condition instead", (kind) => {
  const { fields } = createLetterFromEntries(kind, [entry], medicines, context);
  expect(fields).toEqual({ treatments: "", conditions: [ASTHMA.id] });
});
