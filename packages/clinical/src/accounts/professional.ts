import { z } from "zod";
import { defineSchemaMessage, languageSchema, timestampSchema } from "../common";

export const professionSchema = z.enum(["doctor", "dentist"], {
  error: defineSchemaMessage({ en: "Choose a profession.", "pt-BR": "Escolha a profissão." }),
});
export type Profession = z.infer<typeof professionSchema>;

export const professionalSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  name: z.string(),
  profession: professionSchema,
  councilNumber: z.string(),
  councilState: z.string(),
  specialty: z.string().nullable(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  documentLanguage: languageSchema,
  letterheadName: z.string().nullable(),
  letterheadLine: z.string().nullable(),
  /** API paths of the form `/images/<id>`; they require the bearer token. */
  logoUrl: z.string().nullable(),
  signatureImageUrl: z.string().nullable(),
  hasPin: z.boolean(),
  notificationsEnabled: z.boolean(),
  createdAt: timestampSchema,
  /** Current offset of `timeZone`, so that the app derives "today" without zone data. */
  utcOffsetMinutes: z.int(),
  /** Server settings that the app's forms depend on. */
  phoneRegion: z.string(),
  smsAvailable: z.boolean(),
});
export type Professional = z.infer<typeof professionalSchema>;
