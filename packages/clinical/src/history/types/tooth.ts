import { z } from "zod";
import { formatToothList, type Language, type Localized } from "../../common";
import { defineEvent } from "../definition";

const WORDING: Localized<Record<"missing" | "present", Record<"one" | "other", string>>> = {
  en: {
    missing: { one: "Marked as missing", other: "Marked as missing" },
    present: { one: "No longer marked as missing", other: "No longer marked as missing" },
  },
  "pt-BR": {
    missing: { one: "Marcado como ausente", other: "Marcados como ausentes" },
    present: { one: "Desmarcado como ausente", other: "Desmarcados como ausentes" },
  },
};

const factsSchema = z.object({
  type: z.literal("tooth"),
  teeth: z.array(z.string()),
  isMissing: z.boolean(),
});

function formatTitle(
  { teeth, isMissing }: z.output<typeof factsSchema>,
  language: Language,
): string {
  const { one, other } = WORDING[language][isMissing ? "missing" : "present"];
  return `${teeth.length === 1 ? one : other}: ${formatToothList(teeth, language)}`;
}

export const toothDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "Missing tooth", "pt-BR": "Dente ausente" },
  section: "notes",
  describe: (mark, language) => ({ label: formatTitle(mark, language), summary: "" }),
  buildLines: (mark, language) => ({ title: formatTitle(mark, language), details: [] }),
});

export const toothEntrySchema = toothDefinition.entrySchema;
export type ToothHistoryEntry = z.output<typeof toothEntrySchema>;
