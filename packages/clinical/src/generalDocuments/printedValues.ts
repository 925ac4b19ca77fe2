import type { Language } from "../common";
import { formatIcdCodeList } from "../conditions";
import type { DocumentContext } from "../printouts";
import { listKindFields } from "./catalog";
import { formatFieldCode, readFieldCode } from "./codedFields";
import { formatStatedCondition } from "./conditionTicks";
import type { GeneralContent } from "./content";
import type { FieldDefinition, PrintedValues } from "./definition";
import { isFieldApplicable, readText } from "./fieldValues";
import { createMergeContext, formatTickedAllergies } from "./historyFields";
import { formatTickedMedicines, listTickedMedicines } from "./medicineTicks";
import { createPlaceholderResolver, replacePlaceholders } from "./mergeFields";
import { toPrintedContent } from "./printedContent";
import { formatLatestValues, listTickedValues } from "./valueTicks";

/** Without `context`, merge fields stay as typed, history fields are empty and blanks get no words. */
export function createPrintedValues(
  typedContent: GeneralContent,
  context: DocumentContext | null,
  language: Language,
): PrintedValues {
  const content = toPrintedContent(typedContent, context && language);
  const { fields } = content;
  const mergeContext = context && createMergeContext(typedContent, context);
  const resolve = createPlaceholderResolver(content.blankValues, mergeContext);
  const tickedConditions = mergeContext?.tickedConditions ?? [];

  function mergeText(text: string): string {
    return replacePlaceholders(text, resolve).trimEnd();
  }

  /** A paragraph's value may hold line breaks. */
  function mergeLine(text: string): string {
    return replacePlaceholders(
      text.trim(),
      (placeholder) => resolve(placeholder)?.replace(/\s+/g, " ") ?? null,
    ).trimEnd();
  }

  function formatField(field: FieldDefinition): string {
    const text = readText(fields[field.key]);
    switch (field.type) {
      case "prose":
      case "list":
        return mergeText(text);
      case "line":
        return mergeLine(text);
      case "diagnosis":
        return content.diagnosisConsent ? formatIcdCodeList(mergeText(text.trim())) : "";
      case "date":
      case "time":
      case "choice":
      case "multiChoice":
        return formatFieldCode(field, readFieldCode(field, fields[field.key]), language);
      case "conditions":
        return tickedConditions
          .map((condition) => formatStatedCondition(condition, language))
          .join("\n");
      case "latestValues": {
        const tickedValues = listTickedValues(fields.latestValues, context?.latestValues ?? []);
        return formatLatestValues(tickedValues, language);
      }
      case "medicines": {
        const tickedMedicines = listTickedMedicines(field, fields, context?.medicines ?? []);
        return formatTickedMedicines(
          tickedMedicines.map((row) => ({ ...row, amount: mergeText(row.amount) })),
          language,
        );
      }
      case "allergies":
        return context ? formatTickedAllergies(field, fields, context, language) : "";
      // Rows have no single printed form: their kinds read them from `content`.
      case "sections":
      case "planRows":
        return "";
    }
  }

  const printed: Record<string, string> = {
    title: mergeLine(content.title),
    bodyText: mergeText(content.bodyText),
  };
  for (const field of listKindFields(content.kind))
    printed[field.key] = isFieldApplicable(field, fields) ? formatField(field) : "";
  return { printed, tickedConditions, content, language, mergeText };
}
