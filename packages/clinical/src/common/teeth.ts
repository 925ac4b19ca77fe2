import { z } from "zod";

/** FDI notation: quadrants 1–4 with teeth 1–8 (permanent), quadrants 5–8 with teeth 1–5 (primary). */
export const toothSchema = z
  .string()
  .trim()
  .regex(/^([1-4][1-8]|[5-8][1-5])$/, "Use an FDI tooth number, such as 36 or 75.");
