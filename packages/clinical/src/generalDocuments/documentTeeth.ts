import { isToothBlank } from "./blankDefinition";
import { listBlanks } from "./blanks";
import type { GeneralContent } from "./content";
import { readText } from "./fieldValues";
import { createPlaceholderResolver, formatBlank, replacePlaceholders } from "./mergeFields";
import { readPlanRows } from "./rows";
import { listNamedTeeth } from "./toothLists";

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
