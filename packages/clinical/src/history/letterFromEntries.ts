import { createHistoryLetterContent, type GeneralContent } from "../generalDocuments";
import type { MedicineList } from "../medicines";
import type { DocumentContext } from "../printouts";
import type { HistoryEntry } from "./entry";
import { buildTreatmentLines } from "./treatmentLines";

/**
 * A letter that quotes the ticked `entries`. Unless it is for a colleague, a condition's entry ticks
 * that condition, because as quoted text it would print without the patient's agreement.
 */
export function createLetterFromEntries(
  kind: "referral" | "report" | "insurer-letter",
  entries: HistoryEntry[],
  medicines: MedicineList,
  context: DocumentContext,
): GeneralContent {
  const quotedEntries: HistoryEntry[] = [];
  const conditionIds = new Set<string>();
  for (const entry of entries) {
    if (entry.type === "condition" && kind !== "referral") conditionIds.add(entry.conditionId);
    else quotedEntries.push(entry);
  }

  const lines = buildTreatmentLines(
    quotedEntries,
    medicines,
    context.professional.documentLanguage,
  );
  const content = createHistoryLetterContent(kind, lines, context);
  if (conditionIds.size > 0) content.fields.conditions = [...conditionIds];
  return content;
}
