import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";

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
