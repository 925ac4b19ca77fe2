import { foldText } from "../common";
import {
  formatBlank,
  listBlankNames,
  listBlankNamesInTexts,
  mapTypedTexts,
  PLACEHOLDER_PATTERN,
  STARTER_BLANK_NAMES,
} from "../generalDocuments";
import { isStarterTemplateId, type TemplateChoice } from "../templates";

/**
 * A starter's blank has a name in each language. This gives it the one among `answeredNames`, or
 * else the one that an own template has, so that one answer fills both.
 */
export function alignStarterBlanks(
  templates: TemplateChoice[],
  answeredNames: string[] = [],
): TemplateChoice[] {
  const ownNames = templates
    .filter(({ id }) => !isStarterTemplateId(id))
    .flatMap(({ body }) => listBlankNames(body));
  const ownKeys = new Set(ownNames.map(foldText));
  const answeredKeys = new Set(answeredNames.map(foldText));

  function alignName(starterName: string): string {
    const translations = STARTER_BLANK_NAMES.map((name) => Object.values(name)).find((names) =>
      names.includes(starterName),
    );
    return (
      translations?.find((name) => answeredKeys.has(foldText(name))) ??
      translations?.find((name) => ownKeys.has(foldText(name))) ??
      starterName
    );
  }

  function renameBlank(placeholder: string): string {
    const [name] = listBlankNamesInTexts([placeholder]);
    return name ? formatBlank(alignName(name)) : placeholder;
  }

  return templates.map((template) => {
    const { id, body } = template;
    if (!isStarterTemplateId(id)) return template;
    const content = mapTypedTexts(body, (text) => text.replace(PLACEHOLDER_PATTERN, renameBlank));
    const blanks = body.blanks?.map((blank) => ({ ...blank, name: alignName(blank.name) }));
    return { ...template, body: { ...body, ...content, ...(blanks && { blanks }) } };
  });
}
