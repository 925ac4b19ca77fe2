import { addSchemaIssue, formatPhone, lineSchema, normalizePhone } from "@rubrica/clinical/common";
import {
  addTypedAllergies,
  patientFieldsSchema,
  validatePatientFields,
  type PatientFields,
  type PatientValidationContext,
} from "@rubrica/clinical/patients";
import type { DefaultValues } from "react-hook-form";
import type { z } from "zod";

export type PatientFormValues = z.input<typeof patientFieldsSchema> & {
  /** Text in the allergy field that has not been added as a tag. Saving adds it. */
  typedAllergy: string;
};

export function createPatientFormSchema(
  context: PatientValidationContext,
): z.ZodType<PatientFields, PatientFormValues> {
  // An object-level check would be skipped while any other field is invalid.
  function createFieldCheck(name: "birthDate" | "phone") {
    return (value: string | null, issues: z.RefinementCtx): void => {
      const message = validatePatientFields({ [name]: value }, context)[name];
      if (message) addSchemaIssue(issues, message);
    };
  }

  const { birthDate, phone } = patientFieldsSchema.shape;
  return patientFieldsSchema
    .extend({
      birthDate: birthDate.superRefine(createFieldCheck("birthDate")),
      phone: phone.superRefine(createFieldCheck("phone")),
      typedAllergy: lineSchema,
    })
    .superRefine((fields, issues) => {
      const message = validatePatientFields(fields, context).guardianName;
      if (message) addSchemaIssue(issues, message, ["guardianName"]);
    })
    .transform(({ typedAllergy, ...fields }) => ({
      ...fields,
      ...addTypedAllergies(fields, typedAllergy),
      phone: fields.phone && normalizePhone(fields.phone, context.phoneRegion),
    }));
}

export function toFormValues(patient: PatientFields | null): DefaultValues<PatientFormValues> {
  return {
    name: patient?.name ?? "",
    socialName: patient?.socialName ?? "",
    birthDate: patient?.birthDate,
    sex: patient?.sex,
    taxId: patient?.taxId ?? "",
    email: patient?.email ?? "",
    phone: patient?.phone ? formatPhone(patient.phone) : "",
    guardianName: patient?.guardianName ?? "",
    guardianRelationship: patient?.guardianRelationship ?? "",
    allergies: patient?.allergies ?? [],
    noKnownAllergies: patient?.noKnownAllergies ?? false,
    typedAllergy: "",
    notes: patient?.notes ?? "",
    archived: patient?.archived ?? false,
  };
}
