import { formatAge, formatLongDate, formatShortDate, languageSchema } from "../common";
import type { DocumentContext, LabelledValue } from "../printouts";
import { listOfferedMedicines } from "./historyFields";
import { formatBlank, formatMergeField, PLACEHOLDER_PATTERN } from "./mergeFields";
import {
  createIdentifierPattern,
  createListPattern,
  createLiteralPattern,
  createPhonePattern,
  DATE_PATTERN,
  foldCharacters,
} from "./textPatterns";

type DetailRule = {
  /** Regular expression source without capture groups, matched against folded text. */
  pattern: string;
  /** A lone name may also be a word ("Dias", "Rose"), so it must start with a capital. */
  needsCapital?: boolean;
} & ({ mergeFieldName: string } | { blankName: string });

const NAME_PARTICLES = ["da", "das", "de", "do", "dos", "e", "van", "von"];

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
    { pattern: createLiteralPattern([name]), mergeFieldName: "patient.name" },
    {
      pattern: anyPart && `(?:${anyPart})(?:\\s+${particle}(?:${anyPart}))+`,
      mergeFieldName: "patient.name",
    },
    {
      pattern: createLiteralPattern(nameParts.slice(0, 1)),
      mergeFieldName: "patient.firstName",
      needsCapital: true,
    },
    // A lone surname may belong to a relative or a colleague, so it is asked for, not merged.
    {
      pattern: createLiteralPattern(nameParts.slice(1)),
      blankName: "Surname",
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
      blankName: "Age in years",
    },
    {
      pattern: createListPattern(drug && `(?:${drug})(?:\\s+\\d[\\d.,]*\\s*(?:mcg|mg|g|ml))?`),
      blankName: "Medicine",
    },
    {
      pattern: `(?<=(?:tooth|teeth|dentes?) )${createListPattern("[1-8][1-8]")}`,
      blankName: "Tooth",
    },
    { pattern: DATE_PATTERN, blankName: "Date" },
  ];
}

function listDetailRules(
  context: DocumentContext,
  patientValues: readonly LabelledValue[],
): DetailRule[] {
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
    mergeFieldName: name,
  }));
  const valueRules = patientValues.map(({ label, value }) => ({
    pattern: createLiteralPattern([value.trim()]),
    blankName: label,
  }));
  return [
    ...fieldRules,
    ...valueRules,
    ...listNameRules(patient.name),
    ...listBlankRules(context),
  ].filter((rule) => rule.pattern !== "");
}

function applyRules(
  text: string,
  rules: readonly DetailRule[],
  getPlaceholder: (rule: DetailRule, matchedText: string) => string,
): string {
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
    result += text.slice(endIndex, match.index) + getPlaceholder(rule, match[0]);
    endIndex = match.index + match[0].length;
  }
  return result + text.slice(endIndex);
}

/**
 * Returns a function that turns the patient's details in one document's texts into merge fields and
 * blanks, ignoring case and accents. Each of `patientValues` becomes a blank named by its label.
 */
export function createDetailReplacer(
  context: DocumentContext,
  patientValues: readonly LabelledValue[],
): (text: string) => string {
  const rules = listDetailRules(context, patientValues);
  const matchesByBlankName = new Map<string, string[]>();

  // Different values get numbered blanks, or one answer would fill in for two teeth or medicines.
  function getPlaceholder(rule: DetailRule, matchedText: string): string {
    if ("mergeFieldName" in rule) return formatMergeField(rule.mergeFieldName);
    const matches = [...new Set([...(matchesByBlankName.get(rule.blankName) ?? []), matchedText])];
    matchesByBlankName.set(rule.blankName, matches);
    const index = matches.indexOf(matchedText);
    return formatBlank(index === 0 ? rule.blankName : `${rule.blankName} ${index + 1}`);
  }

  return (text) => text && applyRules(text.normalize("NFC"), rules, getPlaceholder);
}

export function replacePatientDetails(text: string, context: DocumentContext): string {
  return createDetailReplacer(context, [])(text);
}

export function containsPatientName(text: string, patientName: string): boolean {
  const words = foldCharacters(text).split(/[\s,.;:()]+|'s\b/);
  return listNameParts(patientName).some((part) => words.includes(part));
}
