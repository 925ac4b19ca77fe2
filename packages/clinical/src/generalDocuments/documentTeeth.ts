import type { BlankDefinition } from "./blankDefinition";
import { listBlanks } from "./blanks";
import type { GeneralContent } from "./content";
import { readText } from "./fieldValues";
import { createPlaceholderResolver, formatBlank, replacePlaceholders } from "./mergeFields";
import { readPlanRows } from "./rows";
import { listNamedTeeth } from "./toothLists";

const TOOTH_BLANK_PATTERN = /^(tooth|teeth|dentes?)( \d+)?$/i;

export function isToothBlank({ name, type }: BlankDefinition): boolean {
  return type === "teeth" || (type === "text" && TOOTH_BLANK_PATTERN.test(name));
}

/** The sorted teeth of the plan's rows, the procedure, the site and the tooth blanks, never prose. */
export function listDocumentTeeth(content: GeneralContent): string[] {
  const resolve = createPlaceholderResolver(content.blankValues, null);
  const toothBlanks = listBlanks(content).filter(isToothBlank);
  return listNamedTeeth([
    ...readPlanRows(content.fields.rows).map(({ teeth }) => teeth),
    replacePlaceholders(readText(content.fields.procedure), resolve),
    replacePlaceholders(readText(content.fields.site), resolve),
    ...toothBlanks.map(({ name }) => resolve(formatBlank(name)) ?? ""),
  ]);
}
