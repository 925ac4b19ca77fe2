import { findUnprintableExcerpt, listNestedTexts, type LocalizedFieldErrors } from "../common";
import type { Printout } from "../printouts";
import type { DocumentBody } from "./body";

function listUnprintableExcerpts(value: unknown): { path: string; excerpt: string }[] {
  return listNestedTexts(value).flatMap(({ path, text }) => {
    const excerpt = findUnprintableExcerpt(text);
    return excerpt === null ? [] : [{ path, excerpt }];
  });
}

/** `printout` decides, so that unprinted text blocks nothing. `body` only locates the field. */
export function findUnprintableCharacterErrors(
  printout: Printout,
  body: DocumentBody,
): LocalizedFieldErrors {
  const [printedExcerpt] = listUnprintableExcerpts(printout);
  if (!printedExcerpt) return {};

  const typedExcerpts = listUnprintableExcerpts(body);
  if (typedExcerpts.length === 0) {
    return {
      printout: {
        en: `A character cannot be printed: “${printedExcerpt.excerpt}”. Retype it in the patient's record or in your profile.`,
        "pt-BR": `Um caractere não pode ser impresso: “${printedExcerpt.excerpt}”. Digite-o de novo no prontuário do paciente ou no seu perfil.`,
      },
    };
  }
  return Object.fromEntries(
    typedExcerpts.map(({ path, excerpt }) => [
      path,
      {
        en: `A character cannot be printed: “${excerpt}”. Retype the part marked ▯.`,
        "pt-BR": `Um caractere não pode ser impresso: “${excerpt}”. Digite de novo o trecho marcado com ▯.`,
      },
    ]),
  );
}
