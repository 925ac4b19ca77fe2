import type { Profession } from "../../accounts";
import type { Localized } from "../../common";
import { createEmptyContent, type DocumentKind, type GeneralContent } from "../content";

/** Model-written wording that no clinician has reviewed. The app marks it as wording to review. */
type StarterTemplate = {
  id: string;
  name: Localized;
  professions: readonly Profession[];
  content: Localized<GeneralContent>;
};

type StarterSource = Omit<StarterTemplate, "content"> & {
  kind: DocumentKind;
  wording: Localized<Partial<Pick<GeneralContent, "title" | "bodyText" | "fields">>>;
};

export function defineStarter({ kind, wording, ...template }: StarterSource): StarterTemplate {
  const content = createEmptyContent(kind);
  return {
    ...template,
    content: { en: { ...content, ...wording.en }, "pt-BR": { ...content, ...wording["pt-BR"] } },
  };
}

export function joinLines(...lines: string[]): string {
  return lines.join("\n");
}
