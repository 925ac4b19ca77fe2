import type { Localized } from "../common";
import type { Condition } from "../conditions";
import { getAgeDate, listPatientNames } from "../patients";
import type { PrintoutContext } from "../printouts";
import { listConditionTerms, requireAbbreviation } from "./conditionTerms";
import { createAgePattern, createBirthDatePattern, DATE_PATTERN } from "./datePatterns";
import { getDetailType, type DetailType } from "./detailTypes";
import { createAllergyPattern, createMedicinePattern } from "./drugPatterns";
import {
  createLongerNamePattern,
  createNamePartsPattern,
  hasSeveralNameParts,
  isCommonWord,
  LEADING_NAME,
  RELATIVE_INTRODUCTION_PATTERN,
} from "./names";
import { createIdentifierPattern, createLiteralPattern, createPhonePattern } from "./textPatterns";
import { createToothPattern } from "./toothPatterns";

/** What is known of the patient whom a text was written for. */
export type DetailSource = PrintoutContext & {
  /** The names on an issued document, which may have changed since. */
  formerNames?: readonly string[];
  /** Of every current and past medicine. */
  drugNames: readonly string[];
  /** With the resolved and the private ones. */
  conditions: readonly Condition[];
  /** The guardian or companion whom the document's fields name. */
  relativeNames: readonly string[];
  /** The document's other one-line values about the patient, such as the diagnosis. */
  patientValues: readonly { path: string; label: Localized; value: string }[];
};

export type DetailRule = {
  /** Matched against folded text. */
  expression: RegExp;
  /** Null for the professional's own details, which are only hidden from later rules. */
  type: DetailType | null;
  /** The leading part of a match, as typed, that is the detail. Empty rejects the match. */
  narrowMatch?: (typedText: string) => string;
};

const EMAIL_PATTERN = "[\\w.+-]{1,64}@[a-z\\d-]{1,63}(?:\\.[a-z\\d-]{1,63}){1,5}";
const ADDRESS_PATTERN = [
  "(?:rua|av\\.|avenida|travessa|alameda) [a-z\\d' ]{1,60}?,? (?:n[o°]\\.? ?)?\\d{1,5}",
  "\\d{1,4} (?:[a-z']{1,20} ){1,2}(?:road|street|avenue|lane)",
].join("|");
/** A CPF, then a phone or card number, then a record number. */
const NUMBER_PATTERN = [
  "\\d{3}\\.\\d{3}\\.\\d{3}-\\d\\d",
  "(?:\\+|\\((?=\\d{2,5}\\)))?\\d(?:[ ()-]{0,2}\\d){7,19}",
  "(?<=\\b(?:prontuario|registro|matricula|rg|mrn|number|no)[.:]? )\\d[\\d.-]{3,20}[\\dx]",
].join("|");

/** Matches whole words only. An empty `pattern`, from a value that is not on record, gives no rule. */
function createRules(
  pattern: string,
  type: DetailType | null,
  narrowMatch?: DetailRule["narrowMatch"],
): DetailRule[] {
  if (!pattern) return [];
  const expression = new RegExp(`(?<![a-z\\d])(?:${pattern})(?![a-z\\d])`, "g");
  return [{ expression, type, narrowMatch }];
}

function rejectCommonWord(typedText: string): string {
  return isCommonWord(typedText) ? "" : typedText;
}

function requireCapitalizedLastWord(typedText: string): string {
  return /\s\p{Lu}\p{Ll}+$/u.test(typedText) ? typedText : "";
}

function getLeadingName(typedText: string): string {
  return LEADING_NAME.exec(typedText)?.[0] ?? "";
}

function listIdentifierRules({ patient, professional }: DetailSource): DetailRule[] {
  return [
    createRules(createLiteralPattern([patient.email ?? ""]), getDetailType("email")),
    createRules(EMAIL_PATTERN, getDetailType("otherEmail")),
    createRules(createBirthDatePattern(patient.birthDate), getDetailType("birthDate")),
    createRules(createIdentifierPattern(patient.taxId ?? ""), getDetailType("taxId")),
    createRules(createPhonePattern(patient.phone ?? ""), getDetailType("phone")),
    createRules(createPhonePattern(professional.phone ?? ""), null),
  ].flat();
}

function listNameRules(source: DetailSource): DetailRule[] {
  const { patient, professional, formerNames = [] } = source;
  const relativeNames = [...source.relativeNames, patient.guardianName ?? ""];
  const relative = getDetailType("relative");
  const patientNames = listPatientNames(patient);
  // A name of one word cannot be told from a namesake's.
  const fullNames = patientNames.filter(hasSeveralNameParts);
  return [
    createRules(createLiteralPattern(relativeNames.filter(hasSeveralNameParts)), relative),
    // A street is often named after a person, and a father or son may differ by one last word.
    createRules(ADDRESS_PATTERN, getDetailType("address")),
    // Longest first, because one of the patient's names may begin with the other.
    ...fullNames
      .sort((first, second) => second.length - first.length)
      .flatMap((fullName) => [
        createRules(
          createLongerNamePattern(fullName),
          getDetailType("namePart"),
          requireCapitalizedLastWord,
        ),
        createRules(createLiteralPattern([fullName]), getDetailType("fullName")),
      ]),
    createRules(createLiteralPattern([professional.name]), null),
    createRules(
      `(?<=\\b${RELATIVE_INTRODUCTION_PATTERN})[a-z][a-z.' -]{1,80}`,
      relative,
      getLeadingName,
    ),
    createRules(
      createNamePartsPattern([...patientNames, ...formerNames].join(" ")),
      getDetailType("namePart"),
      rejectCommonWord,
    ),
    createRules(createNamePartsPattern(relativeNames.join(" ")), relative, rejectCommonWord),
  ].flat();
}

function listClinicalRules(source: DetailSource): DetailRule[] {
  const { patient, professional, today, drugNames, patientValues } = source;
  const { words, abbreviations } = listConditionTerms(source.conditions);
  // An age may run into its unit, as in "58yo", so its match need not end a word.
  const ageExpression = new RegExp(
    `(?<![a-z\\d])(?:${createAgePattern(patient.birthDate, getAgeDate(patient, today))})`,
    "g",
  );
  return [
    ...patientValues.map(({ path, label, value }) =>
      createRules(createLiteralPattern([value]), {
        category: "fieldValue",
        fieldPath: path,
        label,
        blankName: label,
      }),
    ),
    createRules(createLiteralPattern(words), getDetailType("condition")),
    createRules(
      createLiteralPattern(abbreviations),
      getDetailType("condition"),
      requireAbbreviation,
    ),
    createRules(createAllergyPattern(patient.allergies), getDetailType("allergy")),
    createRules(createMedicinePattern(drugNames), getDetailType("medicine")),
    createRules(DATE_PATTERN, getDetailType("date")),
    createRules(NUMBER_PATTERN, getDetailType("number")),
    { expression: ageExpression, type: getDetailType("age") },
    createRules(createToothPattern(professional.profession), getDetailType("tooth")),
  ].flat();
}

/** In order of precedence. */
export function listDetailRules(source: DetailSource): DetailRule[] {
  return [...listIdentifierRules(source), ...listNameRules(source), ...listClinicalRules(source)];
}
