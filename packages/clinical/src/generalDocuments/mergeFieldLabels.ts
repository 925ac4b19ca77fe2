import type { Localized } from "../common";

/** Keyed by the name that a text stores, which is the same in every language. The editor offers them in this order. */
export const MERGE_FIELD_LABELS = {
  "patient.name": { en: "Patient's name", "pt-BR": "Nome do paciente" },
  "patient.age": { en: "Age", "pt-BR": "Idade" },
  "patient.firstName": { en: "First name", "pt-BR": "Primeiro nome" },
  "patient.birthDate": { en: "Birth date", "pt-BR": "Data de nascimento" },
  "patient.taxId": { en: "Tax ID", "pt-BR": "CPF" },
  "patient.allergies": { en: "Allergies", "pt-BR": "Alergias" },
  "patient.conditions": { en: "Conditions", "pt-BR": "Condições" },
  "patient.medicines": { en: "Current medicines", "pt-BR": "Medicamentos em uso" },
  "patient.phone": { en: "Patient's phone", "pt-BR": "Telefone do paciente" },
  "patient.email": { en: "Patient's e-mail", "pt-BR": "E-mail do paciente" },
  "patient.civilName": { en: "Civil name", "pt-BR": "Nome civil" },
  today: { en: "Today", "pt-BR": "Data de hoje" },
  "professional.name": { en: "My name", "pt-BR": "Meu nome" },
  "professional.registration": { en: "My council number", "pt-BR": "Meu número no conselho" },
  "professional.phone": { en: "My phone", "pt-BR": "Meu telefone" },
} satisfies Record<string, Localized>;

export type MergeFieldName = keyof typeof MERGE_FIELD_LABELS;

/** A latest value's merge field is this and the key of its series, as in "latest.hba1c". */
export const VALUE_FIELD_PREFIX = "latest.";
