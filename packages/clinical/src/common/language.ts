import { z } from "zod";

export const languageSchema = z.enum(["en", "pt-BR"]);
export type Language = z.infer<typeof languageSchema>;

/** One value for each document language. */
export type Localized<Value = string> = Record<Language, Value>;
