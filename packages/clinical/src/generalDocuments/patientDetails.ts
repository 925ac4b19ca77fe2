import { formatAge, formatLongDate, formatShortDate, languageSchema } from "../common";
import type { DocumentContext } from "../printouts";
import { listOfferedMedicines } from "./historyFields";
import { formatBlank, formatMergeField, PLACEHOLDER_PATTERN } from "./mergeFields";

type DetailRule = {
  /** Regular expression source without capture groups, matched against folded text. */
  pattern: string;
  replacement: string;
  /** A lone name may also be a word ("Dias", "Rose"), so it must start with a capital. */
  needsCapital?: boolean;
};

const NAME_PARTICLES = ["da", "das", "de", "do", "dos", "e", "van", "von"];
const LIST_SEPARATOR = "(?:[,;]\\s*|,?\\s+(?:and|e)\\s+|\\n)";
const MIN_IDENTIFIER_LENGTH = 5;

/** Lower case without accents. Unlike `foldText` it keeps every character's index. */
function foldCharacters(text: string): string {
  return text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[^\s\da-z]/g, (character) => character.normalize("NFD").toLowerCase().charAt(0));
}

function createLiteralPattern(texts: readonly string[]): string {
  return texts
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map((text) =>
      foldCharacters(text)
        .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
        .replace(/\s+/g, "\\s+"),
    )
    .join("|");
}

function createListPattern(itemPattern: string): string {
  return itemPattern && `(?:${itemPattern})(?:${LIST_SEPARATOR}(?:${itemPattern}))*`;
}

/** Matches the letters and digits of `identifier` with any punctuation between them. */
function createIdentifierPattern(identifier: string): string {
  const characters = foldCharacters(identifier).match(/[a-z\d]/g) ?? [];
  return characters.length < MIN_IDENTIFIER_LENGTH ? "" : characters.join("[ ()./-]{0,2}");
}

/** Matches an E.164 number with or without its country and area codes. */
function createPhonePattern(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  const suffixes = [0, 1, 2, 3, 4].map((start) => createIdentifierPattern(digits.slice(start)));
  return suffixes
    .filter(Boolean)
    .map((suffix) => `[+(]?${suffix}`)
    .join("|");
}

function listNameParts(name: string): string[] {
  return foldCharacters(name)
    .split(" ")
    .filter((part) => part.length > 1 && !NAME_PARTICLES.includes(part));
}

function listNameRules(name: string): DetailRule[] {
  const nameParts = listNameParts(name);
  const anyPart = createLiteralPattern(nameParts);
  const particle = `(?:(?:${NAME_PARTICLES.join("|")})\\s+)?`;
  return [
    { pattern: createLiteralPattern([name]), replacement: formatMergeField("patient.name") },
    {
      pattern: anyPart && `(?:${anyPart})(?:\\s+${particle}(?:${anyPart}))+`,
      replacement: formatMergeField("patient.name"),
    },
    {
      pattern: createLiteralPattern(nameParts.slice(0, 1)),
      replacement: formatMergeField("patient.firstName"),
      needsCapital: true,
    },
    // A lone surname may belong to a relative or a colleague, so it is asked for, not merged.
    {
      pattern: createLiteralPattern(nameParts.slice(1)),
      replacement: formatBlank("Surname"),
      needsCapital: true,
    },
  ];
}

/** Details that no merge field can supply for the next patient, so a blank asks for them. */
function listBlankRules(context: DocumentContext): DetailRule[] {
  const years = parseInt(formatAge(context.patient.birthDate, context.today), 10);
  // A medicine line starts with the drug's name, which ends at its strength or at punctuation.
  const drugNames = listOfferedMedicines(context).map((line) =>
    line.replace(/(\s[\d(·–—]|[:,]).*/s, ""),
  );
  const drug = createLiteralPattern(drugNames);
  return [
    {
      pattern: `${years}(?=[ -]year[ -]old)|(?<=aged? )${years}`,
      replacement: formatBlank("Age in years"),
    },
    {
      pattern: createListPattern(drug && `(?:${drug})(?:\\s+\\d[\\d.,]*\\s*(?:mcg|mg|g|ml))?`),
      replacement: formatBlank("Medicine"),
    },
    {
      pattern: `(?<=(?:tooth|teeth|dentes?) )${createListPattern("[1-8][1-8]")}`,
      replacement: formatBlank("Tooth"),
    },
  ];
}

function listDetailRules(context: DocumentContext): DetailRule[] {
  const { patient, professional, today } = context;
  const { birthDate } = patient;
  const languages = languageSchema.options;
  const [year, month, day] = birthDate.split("-").map(Number);
  const writtenBirthDates = createLiteralPattern([
    birthDate,
    formatShortDate(birthDate),
    ...languages.map((language) => formatLongDate(birthDate, language)),
  ]);
  const patternsByField = {
    "professional.name": createLiteralPattern([professional.name]),
    "patient.email": createLiteralPattern([patient.email ?? ""]),
    "patient.medicines": createListPattern(createLiteralPattern(listOfferedMedicines(context))),
    "patient.allergies": createListPattern(createLiteralPattern(patient.allergies)),
    "patient.birthDate": `${writtenBirthDates}|0?${day}[./-]0?${month}[./-]${year}`,
    "patient.age": createLiteralPattern(
      languages.map((language) => formatAge(birthDate, today, language)),
    ),
    "patient.taxId": createIdentifierPattern(patient.taxId ?? ""),
    "patient.phone": createPhonePattern(patient.phone ?? ""),
  };
  const fieldRules = Object.entries(patternsByField).map(([name, pattern]) => ({
    pattern,
    replacement: formatMergeField(name),
  }));
  return [...fieldRules, ...listNameRules(patient.name), ...listBlankRules(context)];
}

function applyRules(text: string, candidateRules: readonly DetailRule[]): string {
  const rules = candidateRules.filter((rule) => rule.pattern !== "");
  const ruleGroups = rules.map((rule) => `(${rule.pattern})`).join("|");
  // Existing placeholders match first and in no group, which leaves them unchanged.
  const pattern = new RegExp(
    `${PLACEHOLDER_PATTERN.source}|(?<![a-z\\d])(?:${ruleGroups})(?![a-z\\d])`,
    "g",
  );

  let result = "";
  let endIndex = 0;
  for (const match of foldCharacters(text).matchAll(pattern)) {
    const rule = rules.find((_rule, ruleIndex) => match[ruleIndex + 1] !== undefined);
    const initial = text.charAt(match.index);
    if (!rule || (rule.needsCapital && initial !== initial.toUpperCase())) continue;
    result += text.slice(endIndex, match.index) + rule.replacement;
    endIndex = match.index + match[0].length;
  }
  return result + text.slice(endIndex);
}

/** Turns the patient's details in `text` back into merge fields, ignoring case and accents. */
export function replacePatientDetails(text: string, context: DocumentContext): string {
  return text && applyRules(text.normalize("NFC"), listDetailRules(context));
}

export function containsPatientName(text: string, patientName: string): boolean {
  const words = foldCharacters(text).split(/[\s,.;:()]+|'s\b/);
  return listNameParts(patientName).some((part) => words.includes(part));
}
