import { foldText, proseSchema, type Localized } from "../common";
import {
  DEFAULT_CONDITION_FIELDS,
  findCatalogEntries,
  isUsuallyPrivate,
  MAX_CONDITION_COUNT,
  parseIcdCode,
  typedConditionSchema,
  type ConditionFields,
} from "../conditions";
import { isBlankCell, isYesValue } from "./cells";
import { formatCellWarning, readText, type OptionalReading } from "./readings";

type Diagnosis = Pick<ConditionFields, "name" | "icdCode">;
type ConditionsReading = OptionalReading<ConditionFields[]>;

// Not inside parentheses, nor in "E11,9" or "Diabetes, type 2".
const STATEMENT_SEPARATOR = /[\r\n]+|[;|](?![^()]{0,200}\))/;
const ITEM_SEPARATOR = /,(?!\d| ?(?:type|tipo|stage|est[aá]gio|grade|grau)\b)(?![^()]{0,200}\))/i;
/** Folded text that only describes the name before its comma: "Fracture, left wrist". */
const QUALIFIER =
  /^(?:(?:left|right)(?: [a-z]+)?|(?:[a-z]+ )?(?:esquerd|direit)[oa]|bilateral|mild|moderate|severe|leve|moderad[oa]|grave|(?:un)?controlled|controlad[oa]|unspecified|nao especificad[oa]|(?:without|sem) complica[a-z]+)(?: \([^()]+\))?$/;
const CONJUNCTION = /[/+]| e | and /i;
const LIST_BULLET = /^[-•*] +/;

const NEGATION =
  /(?:^|\. )(?:nega|negou|sem|denies|no|not|nao(?![ -]hodgkin))\b|, (?:nega|negou|denies)\b|^(?:hiv|hbsag|hcv|vdrl|sifilis|syphilis|hepatit.*) (?:negativ[eoa]|nao reagente)$/;
const NO_CONDITIONS =
  /^(?:(?:nega|sem|denies|no|nao|none|nil|nenhuma?)(?: (?:known|tem|possui|conditions|comorbidities|comorbidades?|doencas?|conhecidas?))*|healthy|saudavel|higid[oa]|nada|ndn)\.?$/;

const CODE_AFTER_NAME = /^(?<name>.+?) ?(?:\((?<code>[^()]+)\)| [-–] (?<dashedCode>[^ ]+))$/;
const CODE_BEFORE_NAME = /^(?<code>[^ ]+?)(?: [-–] |: )(?<name>.+)$/;
/** A vitamin and three vertebrae. */
const FALSE_CODE = /^(?:B12|T1[0-2])$/;

const NOT_A_DIAGNOSIS_CAUSE: Localized = {
  en: "It does not name a condition that the patient has.",
  "pt-BR": "Não indica uma condição que o paciente tenha.",
};
const TOO_MANY_CAUSE: Localized = {
  en: `A record holds at most ${MAX_CONDITION_COUNT} conditions.`,
  "pt-BR": `O prontuário guarda no máximo ${MAX_CONDITION_COUNT} condições.`,
};

function isInCatalog(name: string): boolean {
  return findCatalogEntries(name).length > 0;
}

/** "HAS e DM" is two conditions, and "Dor de cabeça e pescoço" one. */
function splitKnownNames(item: string): string[] {
  const names = item.split(CONJUNCTION).map((name) => name.trim());
  return names.length > 1 && names.every(isInCatalog) && !isInCatalog(item) ? names : [item];
}

/** Reads "Asthma (J45)", "J45 - Asthma", "J45" or "Asthma". A code is never inferred. */
function parseDiagnosis(item: string): Diagnosis {
  for (const pattern of [CODE_AFTER_NAME, CODE_BEFORE_NAME]) {
    const { name, code, dashedCode } = pattern.exec(item)?.groups ?? {};
    const icdCode = parseIcdCode(code ?? dashedCode ?? "");
    if (name && icdCode && !FALSE_CODE.test(icdCode)) return { name, icdCode };
  }
  const icdCode = parseIcdCode(item);
  return { name: item, icdCode: icdCode && FALSE_CODE.test(icdCode) ? null : icdCode };
}

function toCondition(diagnosis: Diagnosis, isPrivateColumn: boolean): ConditionFields {
  const entries = findCatalogEntries(diagnosis.name);
  const isProcedure = entries.length > 0 && entries.every(({ kind }) => kind === "procedure");
  return {
    ...DEFAULT_CONDITION_FIELDS,
    ...diagnosis,
    kind: isProcedure ? "procedure" : "condition",
    isPrivate: isPrivateColumn || isUsuallyPrivate(diagnosis),
  };
}

function splitItems(statement: string): string[] {
  const items: string[] = [];
  for (const part of statement.split(ITEM_SEPARATOR)) {
    const isQualifier = items.length > 0 && QUALIFIER.test(foldText(part)) && !isInCatalog(part);
    items.push(isQualifier ? `${items.pop()},${part}` : part);
  }
  return items;
}

/** The items before the first denial, and the rest: in "nega HAS, DM" both are denied. */
function splitStatement(
  statement: string,
  isOwnLine: boolean,
): { items: string[]; deniedText: string } {
  const parts = splitItems(statement);
  // In a list of one condition a line, a comma is usually part of the name.
  const items = (isOwnLine && !parts.every(isInCatalog) ? [statement] : parts)
    .map((item) => item.trim().replace(LIST_BULLET, ""))
    .filter((item) => !isBlankCell(item));
  const denialIndex = items.findIndex((item) => {
    const key = foldText(item);
    return NEGATION.test(key) || NO_CONDITIONS.test(key);
  });
  if (denialIndex === -1) return { items, deniedText: "" };
  return { items: items.slice(0, denialIndex), deniedText: items.slice(denialIndex).join(", ") };
}

function readConditionCell(text: string, isPrivateColumn: boolean): ConditionsReading {
  const reading: ConditionsReading = { value: [], warnings: [] };
  function leaveOut(leftOutText: string, cause: Localized): ConditionsReading {
    const field = isPrivateColumn ? "privateConditions" : "conditions";
    reading.warnings.push(formatCellWarning(field, leftOutText, cause));
    return reading;
  }

  const cell = readText(text, proseSchema);
  if (cell.cause) return leaveOut(text, cell.cause);
  if (text.split(/[,;|\n]/).length > MAX_CONDITION_COUNT * 2) return leaveOut(text, TOO_MANY_CAUSE);
  if (isYesValue(text)) return leaveOut(text, NOT_A_DIAGNOSIS_CAUSE);
  const hasLines = cell.value.includes("\n") || LIST_BULLET.test(cell.value);
  const statements = cell.value
    .split(STATEMENT_SEPARATOR)
    .map((statement) => splitStatement(statement, hasLines));
  const items = statements.flatMap((statement) => statement.items);

  for (const item of new Set(items)) {
    const name = readText(item, typedConditionSchema.shape.name);
    if (name.cause) {
      leaveOut(item, name.cause);
      continue;
    }
    const diagnoses = splitKnownNames(name.value).map(parseDiagnosis);
    reading.value.push(...diagnoses.map((diagnosis) => toCondition(diagnosis, isPrivateColumn)));
  }
  const deniedTexts = statements
    .map(({ deniedText }) => deniedText)
    .filter((deniedText) => deniedText !== "" && !NO_CONDITIONS.test(foldText(deniedText)));
  if (deniedTexts.length > 0) leaveOut(deniedTexts.join("; "), NOT_A_DIAGNOSIS_CAUSE);
  return reading;
}

/** Keeps the first of each name. It is private when any repeat is. */
function removeRepeats(conditions: ConditionFields[]): ConditionFields[] {
  const conditionsByKey = new Map<string, ConditionFields>();
  for (const condition of conditions) {
    const key = foldText(condition.name);
    const first = conditionsByKey.get(key) ?? condition;
    conditionsByKey.set(key, {
      ...first,
      icdCode: first.icdCode ?? condition.icdCode,
      isPrivate: first.isPrivate || condition.isPrivate,
    });
  }
  return [...conditionsByKey.values()];
}

/** Every condition is active. One that the form would suggest as private is private. */
export function readConditions(texts: string[], privateTexts: string[]): ConditionsReading {
  const readings = [
    ...texts.map((text) => readConditionCell(text, false)),
    ...privateTexts.map((text) => readConditionCell(text, true)),
  ];
  const conditions = removeRepeats(readings.flatMap(({ value }) => value));
  const warnings = readings.flatMap((reading) => reading.warnings);
  const excessNames = conditions.slice(MAX_CONDITION_COUNT).map(({ name }) => name);
  if (excessNames.length > 0) {
    warnings.push(formatCellWarning("conditions", excessNames.join(", "), TOO_MANY_CAUSE));
  }
  return { value: conditions.slice(0, MAX_CONDITION_COUNT), warnings };
}
