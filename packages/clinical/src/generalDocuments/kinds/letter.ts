import type { LocalizedFieldErrors } from "../../common";
import { createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import { hasValue } from "../fieldValues";
import { readSections } from "../rows";

export const letter = defineKind({
  label: "Letter",
  description: "A title and your own text",
  professions: ["doctor", "dentist"],
  title: { en: "Letter", "pt-BR": "Carta" },
  cards: [
    {
      title: "Sections and lists",
      subtitle: "Optional. They print after the text, in this order.",
      fields: [{ key: "sections", type: "sections", label: "Sections", scope: "reusable" }],
    },
  ],
  validate({ title, bodyText, fields }) {
    const errors: LocalizedFieldErrors = {};
    const hasSection = readSections(fields.sections).some(({ text }) => hasValue(text));
    if (!hasValue(title)) errors.title = "Give the letter a title.";
    if (!hasValue(bodyText) && !hasSection) errors.bodyText = "Write the text of the letter.";
    return errors;
  },
  describe: ({ printed, content, mergeText }) => ({
    summary: printed.bodyText || mergeText(readSections(content.fields.sections)[0]?.text ?? ""),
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
