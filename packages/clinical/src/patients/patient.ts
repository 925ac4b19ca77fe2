import { z } from "zod";
import {
  calendarDateSchema,
  createListSchema,
  defineSchemaMessage,
  emailSchema,
  hasVisibleText,
  idSchema,
  isNoValue,
  isUnknownValue,
  lineSchema,
  mapBlankToNull,
  proseSchema,
  revisionSchema,
  timestampSchema,
} from "../common";

export const sexSchema = z.enum(["female", "male", "other"], {
  error: defineSchemaMessage({ en: "Choose the sex.", "pt-BR": "Escolha o sexo." }),
});
export type Sex = z.infer<typeof sexSchema>;

function isName(text: string): boolean {
  // "Na", "Ni" and "Nan" mean unknown in a spreadsheet, but are also nicknames.
  const isPlaceholder = isNoValue(text) || (isUnknownValue(text) && text.length > 3);
  return /\p{L}/u.test(text) && !isPlaceholder;
}

const socialNameSchema = lineSchema.refine(
  isName,
  defineSchemaMessage({
    en: "Enter a name, or leave this blank.",
    "pt-BR": "Informe um nome ou deixe em branco.",
  }),
);

export const patientFieldsSchema = z.object({
  /** The civil name. Show `getDisplayName(patient)` instead. */
  name: lineSchema.refine(
    hasVisibleText,
    defineSchemaMessage({
      en: "Enter the patient's name.",
      "pt-BR": "Informe o nome do paciente.",
    }),
  ),
  socialName: mapBlankToNull(socialNameSchema),
  birthDate: calendarDateSchema,
  sex: sexSchema,
  taxId: mapBlankToNull(lineSchema),
  email: mapBlankToNull(emailSchema),
  phone: mapBlankToNull(lineSchema),
  guardianName: mapBlankToNull(lineSchema),
  /** Null unless there is a `guardianName`. */
  guardianRelationship: mapBlankToNull(lineSchema),
  allergies: createListSchema(lineSchema),
  /** With an empty `allergies` array, true means "none known" and false "not recorded". */
  noKnownAllergies: z.boolean(),
  notes: mapBlankToNull(proseSchema),
  archived: z.boolean(),
});
export type PatientFields = z.output<typeof patientFieldsSchema>;

const { name, birthDate, sex } = patientFieldsSchema.shape;

export const createPatientSchema = patientFieldsSchema
  .partial()
  .extend({ id: idSchema, name, birthDate, sex });
export type CreatePatientRequest = z.output<typeof createPatientSchema>;

export const updatePatientSchema = patientFieldsSchema
  .partial()
  .extend({ revision: revisionSchema });
export type UpdatePatientRequest = z.output<typeof updatePatientSchema>;

export const patientSchema = patientFieldsSchema.extend({
  id: z.uuid(),
  professionalId: z.uuid(),
  // The defaults are for a patient that an earlier release cached.
  socialName: z.string().nullable().default(null),
  guardianName: z.string().nullable().default(null),
  guardianRelationship: z.string().nullable().default(null),
  /** No edit changes it: it has its own routes. A deceased patient is always archived. */
  deathDate: z.iso.date().nullable().default(null),
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Patient = z.output<typeof patientSchema>;
