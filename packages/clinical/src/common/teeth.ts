import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";
import type { Language, Localized } from "./language";

/** FDI notation: quadrants 1–4 with teeth 1–8 (permanent), quadrants 5–8 with teeth 1–5 (primary). */
export const toothSchema = z
  .string()
  .trim()
  .regex(
    /^([1-4][1-8]|[5-8][1-5])$/,
    defineSchemaMessage({
      en: "Use an FDI tooth number, such as 36 or 75.",
      "pt-BR": "Use a numeração FDI do dente, como 36 ou 75.",
    }),
  );

/** Sorted, with no tooth twice. */
export const toothSetSchema = z.array(toothSchema).overwrite((teeth) => [...new Set(teeth)].sort());

const FIRST_PRIMARY_TOOTH = "51";

export function isPrimaryTooth(tooth: string): boolean {
  return tooth >= FIRST_PRIMARY_TOOTH;
}

const TOOTH_LABELS: Localized<Record<"one" | "other", string>> = {
  en: { one: "tooth", other: "teeth" },
  "pt-BR": { one: "dente", other: "dentes" },
};

/** "tooth 36" or "teeth 36, 37". Empty when `teeth` is. */
export function formatToothList(teeth: string[], language: Language): string {
  if (teeth.length === 0) return "";
  return `${TOOTH_LABELS[language][teeth.length === 1 ? "one" : "other"]} ${teeth.join(", ")}`;
}
