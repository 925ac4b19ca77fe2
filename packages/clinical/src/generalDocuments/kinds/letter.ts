import type { LocalizedFieldErrors } from "../../common";
import { createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import { readSections } from "../rows";

const MESSAGES = {
  missingTitle: { en: "Give the letter a title.", "pt-BR": "Dê um título à carta." },
  missingText: { en: "Write the text of the letter.", "pt-BR": "Escreva o texto da carta." },
};

export const letter = defineKind({
  label: { en: "Letter", "pt-BR": "Carta" },
  description: { en: "A title and your own text", "pt-BR": "Um título e texto livre" },
  professions: ["doctor", "dentist"],
  // With typed blanks it is a form, such as one for a school.
  getThirdPartyLabel: ({ blanks }) => (blanks?.length ? "letter" : null),
  cards: [
    {
      title: { en: "Sections and lists", "pt-BR": "Seções e listas" },
      subtitle: {
        en: "Optional. They print after the text, in this order.",
        "pt-BR": "Opcional. São impressas após o texto, nesta ordem.",
      },
      fields: [
        {
          key: "sections",
          type: "sections",
          label: { en: "Sections", "pt-BR": "Seções" },
          scope: "reusable",
        },
      ],
    },
  ],
  validate({ title, bodyText, fields }) {
    const errors: LocalizedFieldErrors = {};
    const hasSection = readSections(fields.sections).some(({ text }) => hasValue(text));
    if (!hasValue(title)) errors.title = MESSAGES.missingTitle;
    if (!hasValue(bodyText) && !hasSection) errors.bodyText = MESSAGES.missingText;
    return errors;
  },
  extractFacts: ({ printed, content, mergeText }) => ({
    subject: printed.title,
    text: printed.bodyText || mergeText(readSections(content.fields.sections)[0]?.text ?? ""),
  }),
  buildBlocks: ({ printed, content, mergeText }) => [
    createTextBlock(null, printed.bodyText),
    ...readSections(content.fields.sections).map(({ heading, style, text }) => {
      const title = mergeText(heading.trim()) || null;
      return style === "text"
        ? createTextBlock(title, mergeText(text))
        : createListBlock(title, mergeText(text), { ordered: style === "numbers" });
    }),
  ],
});
