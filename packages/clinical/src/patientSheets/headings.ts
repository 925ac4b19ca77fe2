import { foldText, languageSchema } from "../common";
import { IMPORT_FIELD_LABELS, importFieldSchema, type ImportField } from "../patientImport";
import { findAllergyScope, isAllergySeverityHeading } from "./allergyHeadings";
import { getCellText, type Cell } from "./cells";

/** Of two columns for one field, the lower `rank` is chosen. */
export type HeadingMatch = { field: ImportField; rank: number };

export const MAX_HEADING_LENGTH = 160;

/** Besides each field's labels, in order of preference. `findAllergyScope` knows those of allergies. */
// prettier-ignore
const SYNONYMS: Partial<Record<ImportField, string>> = {
  name: "nome civil, civil name, legal name, nome de registro, nome e sobrenome, name and surname, first and last name, nome, name, nomes, names, nm, nome da criança, child name, nome do beneficiário",
  firstName: "given name, given names, forename, forenames, prenome, first, fname",
  middleName: "middle names, middle initial, middle, segundo nome",
  lastName: "surname, family name, último nome, sobrenomes, last, lname",
  socialName: "chosen name, preferred name",
  birthDate: "date of birth, dob, birthday, born, born on, birth, birth dt, nascimento, data nasc, dt nasc, dt nascimento, dt nascto, data nascto, nascto, nasc, d nasc, dn, nascido em, data de aniversário, aniversário",
  sex: "sexo biológico, biological sex, sex at birth, sex assigned at birth, birth sex, sexo ao nascer, legal sex, gender, gênero",
  taxId: "cpf cnpj, nr cpf, num cpf, n cpf, no cpf, taxpayer id, tax, tin, ssn, nif",
  email: "e-mail address, e-mails, mail, endereço de e-mail, correio eletrônico, e-mail de contato, contact e-mail",
  phone: "telephone, phones, mobile, mobile phone, cell, cell phone, home phone, work phone, contact phone, contact, tel, telefones, fone, celular, cel, telefone celular, tel celular, tel cel, fone celular, telefone fixo, tel fixo, fixo, telefone residencial, tel residencial, tel res, telefone comercial, telefone de contato, contato, whatsapp, whats, celular whatsapp, telefone whatsapp, ddd telefone, ddd celular",
  phoneAreaCode: "código de área",
  guardianName: "guardian name, name of guardian, legal guardian, parent guardian, parent or guardian, nome do responsável, responsável legal, nome do responsável legal, responsável nome",
  guardianRelationship: "relationship to the patient, relationship, parentesco, grau de parentesco, parentesco ou vínculo, vínculo do responsável",
  conditions: "condition, medical conditions, health conditions, chronic conditions, diagnosis, diagnoses, problems, problem list, comorbidities, condição, condições de saúde, condições clínicas, condições médicas, diagnóstico, diagnósticos, doença, doenças, doenças crônicas, doenças preexistentes, comorbidade, comorbidades, patologias, problemas de saúde, cid, icd",
  privateConditions: "condições privadas",
  notes: "note, comments, comment, remarks, observations, observação, observações gerais, obs, anotações, notas, comentários, alerts, medical alerts, alertas",
  archived: "arquivada, inactive, inativo",
  deathDate: "death date, deceased, died, died on, óbito, dt óbito, data de falecimento, falecimento, falecido",
};

const PATIENT_WORDS = new Set("paciente patient cliente client".split(" "));
/** Articles, and hints such as "(dd/mm/aaaa)", "(M/F)" and "(optional)". */
const IGNORED_WORDS = new Set([
  ...PATIENT_WORDS,
  ...`de do da of the s number numero principal primary main dd mm aa aaaa yy yyyy
    opcional optional obrigatorio required`.split(/\s+/),
]);

export function splitCamelCase(heading: string): string {
  return heading.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
}

/** Folded, without digits and punctuation. */
export function listHeadingWords(heading: string): string[] {
  return foldText(splitCamelCase(heading))
    .replace(/com ddd|\b(?:m ?\/ ?f|f ?\/ ?m)\b/, "")
    .split(/[^\p{L}]+/u)
    .filter(Boolean);
}

/** "Data de nascimento do paciente" and "data_nascimento" have the same key. */
function toHeadingKey(words: string[]): string {
  return words.filter((word) => !IGNORED_WORDS.has(word)).join("");
}

function listFieldMatches(field: ImportField): [string, HeadingMatch][] {
  const labels = languageSchema.options.map((language) => IMPORT_FIELD_LABELS[field][language]);
  return [...labels, ...(SYNONYMS[field]?.split(", ") ?? [])].flatMap((heading, rank) => {
    const words = listHeadingWords(heading);
    const keys = [toHeadingKey(words), words.join("")];
    return keys.map((key): [string, HeadingMatch] => [key, { field, rank }]);
  });
}

const MATCHES_BY_KEY = new Map(importFieldSchema.options.flatMap(listFieldMatches));
const LAST_RANK = Number.MAX_SAFE_INTEGER;

/** Only a whole heading matches, so "Nome da mãe" is not the name. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const words = listHeadingWords(heading);
  if (words.length === 1 && words.every((word) => PATIENT_WORDS.has(word))) {
    return { field: "name", rank: LAST_RANK };
  }
  // "(leve/grave)" only lists a severity's values.
  const label = heading.replace(/\(.*/, "");
  if (isAllergySeverityHeading(label, listHeadingWords(label))) return undefined;
  if (findAllergyScope(words)) return { field: "allergies", rank: LAST_RANK };
  return MATCHES_BY_KEY.get(toHeadingKey(words));
}

/** True for "Nome" or "Name", which beside a surname is the first name. */
export function isBareNameHeading(heading: string): boolean {
  return /^n[ao]me$/.test(toHeadingKey(listHeadingWords(heading)));
}

/** The number of different fields that `cells` would name as a header. */
export function countHeadings(cells: Cell[]): number {
  return new Set(cells.flatMap((cell) => matchHeading(getCellText(cell))?.field ?? [])).size;
}
