import { z } from "zod";
import type { Localized } from "../common";

/** What a column can hold. */
export const importFieldSchema = z.enum([
  "name",
  "firstName",
  "middleName",
  "lastName",
  "socialName",
  "birthDate",
  "sex",
  "taxId",
  "email",
  "phone",
  "phoneAreaCode",
  "guardianName",
  "guardianRelationship",
  "allergies",
  "conditions",
  "privateConditions",
  "notes",
  "archived",
  "deathDate",
]);
export type ImportField = z.infer<typeof importFieldSchema>;

/** Each label is also recognised as a heading. */
export const IMPORT_FIELD_LABELS: Record<ImportField, Localized> = {
  name: { en: "Full name", "pt-BR": "Nome completo" },
  firstName: { en: "First name", "pt-BR": "Primeiro nome" },
  middleName: { en: "Middle name", "pt-BR": "Nome do meio" },
  lastName: { en: "Last name", "pt-BR": "Sobrenome" },
  socialName: { en: "Social name", "pt-BR": "Nome social" },
  birthDate: { en: "Birth date", "pt-BR": "Data de nascimento" },
  sex: { en: "Sex", "pt-BR": "Sexo" },
  taxId: { en: "Tax ID", "pt-BR": "CPF" },
  email: { en: "E-mail", "pt-BR": "E-mail" },
  phone: { en: "Phone", "pt-BR": "Telefone" },
  phoneAreaCode: { en: "Area code", "pt-BR": "DDD" },
  guardianName: { en: "Guardian", "pt-BR": "Responsável" },
  guardianRelationship: { en: "Guardian's relationship", "pt-BR": "Parentesco do responsável" },
  allergies: { en: "Allergies", "pt-BR": "Alergias" },
  conditions: { en: "Conditions", "pt-BR": "Condições" },
  privateConditions: { en: "Private conditions", "pt-BR": "Condições sigilosas" },
  notes: { en: "Notes", "pt-BR": "Observações" },
  archived: { en: "Archived", "pt-BR": "Arquivado" },
  deathDate: { en: "Date of death", "pt-BR": "Data do óbito" },
};

/** The fields that several columns can fill. Any other field takes one column. */
export const REPEATABLE_IMPORT_FIELDS: readonly ImportField[] = [
  "email",
  "phone",
  "allergies",
  "conditions",
  "privateConditions",
  "notes",
];
