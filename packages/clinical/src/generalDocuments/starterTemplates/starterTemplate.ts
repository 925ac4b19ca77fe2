import type { Profession } from "../../accounts";
import type { Language, Localized } from "../../common";
import type { BlankDefinition } from "../blankDefinition";
import { createEmptyContent, type DocumentKind, type GeneralContent } from "../content";

/** Model-written wording that no clinician has reviewed. The app marks it as wording to review. */
type StarterTemplate = {
  id: string;
  name: Localized;
  professions: readonly Profession[];
  content: Localized<GeneralContent>;
};

export type StarterBlank = Omit<BlankDefinition, "name" | "options"> & {
  name: Localized;
  options?: readonly Localized[];
};

type StarterSource = Omit<StarterTemplate, "content"> & {
  kind: DocumentKind;
  blanks?: readonly StarterBlank[];
  wording: Localized<Partial<Pick<GeneralContent, "title" | "bodyText" | "fields">>>;
};

function localizeBlank(
  { name, options, ...blank }: StarterBlank,
  language: Language,
): BlankDefinition {
  return {
    name: name[language],
    ...blank,
    ...(options && { options: options.map((option) => option[language]) }),
  };
}

export function defineStarter({
  kind,
  blanks,
  wording,
  ...template
}: StarterSource): StarterTemplate {
  function createContent(language: Language): GeneralContent {
    return {
      ...createEmptyContent(kind),
      ...wording[language],
      ...(blanks && { blanks: blanks.map((blank) => localizeBlank(blank, language)) }),
    };
  }

  return { ...template, content: { en: createContent("en"), "pt-BR": createContent("pt-BR") } };
}

export function joinLines(...lines: string[]): string {
  return lines.join("\n");
}
