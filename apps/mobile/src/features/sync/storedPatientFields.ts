import { sexSchema } from "@rubrica/clinical/patients";
import { z } from "zod";

/** A patient's fields as the outbox holds them. Unlike `patientFieldsSchema`, it changes no text. */
export const storedPatientFieldsSchema = z.object({
  name: z.string(),
  socialName: z.string().nullable(),
  birthDate: z.iso.date(),
  sex: sexSchema,
  taxId: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  guardianName: z.string().nullable(),
  guardianRelationship: z.string().nullable(),
  allergies: z.array(z.string()),
  noKnownAllergies: z.boolean(),
  notes: z.string().nullable(),
  archived: z.boolean(),
});
