import { foldText } from "@rubrica/clinical/common";
import {
  documentKindSchema,
  listKindFields,
  readPlanRows,
  readText,
  type FieldDefinition,
  type SuggestionGroup,
  type Suggestions,
} from "@rubrica/clinical/generalDocuments";
import { containsPatientName, excludeToothTexts } from "@rubrica/clinical/patientDetails";
import { getProfessionalRow } from "../account/professionals";
import type { Tenant } from "../db/tenantScope";
import { listRecentExamRequests } from "./examRequests";
import { listRecentGeneralDocuments, type RecentGeneralDocument } from "./queries";

const MAX_VALUES_PER_GROUP = 30;
const MAX_EXAM_NAME_COUNT = 200;

function getSuggestionGroup(field: FieldDefinition): SuggestionGroup | undefined {
  if (field.type === "planRows") return "procedures";
  return field.type === "line" ? field.suggestionGroup : undefined;
}

const SUGGESTED_FIELD_KEYS = documentKindSchema.options
  .flatMap(listKindFields)
  .filter(getSuggestionGroup)
  .map((field) => field.key);

/** Distinct values, most frequent first. Ties keep their order, and the first spelling is kept. */
function rankByFrequency<Value extends string>(values: Value[]): Value[] {
  const entriesByKey = new Map<string, { value: Value; count: number }>();
  for (const value of values) {
    const key = foldText(value);
    const entry = entriesByKey.get(key) ?? { value, count: 0 };
    entriesByKey.set(key, { ...entry, count: entry.count + 1 });
  }
  return [...entriesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ value }) => value);
}

/** A number is likely a tooth, a date or a policy, and brackets are a merge field or a blank. */
function isPatientSpecific(text: string, patientNames: string): boolean {
  return /[\d{[]/.test(text) || containsPatientName(text, patientNames);
}

function listReusableValues(document: RecentGeneralDocument, group: SuggestionGroup): string[] {
  return listKindFields(document.kind)
    .filter((field) => getSuggestionGroup(field) === group)
    .flatMap(({ type, key }) =>
      type === "planRows"
        ? readPlanRows(document.fields[key]).map((row) => row.procedure)
        : readText(document.fields[key]),
    )
    .map((text) => text.replace(/\s+/g, " ").trim())
    .filter((text) => text !== "" && !isPatientSpecific(text, document.patientNames));
}

/** Digits are part of many names, such as "HbA1c", so only a tooth or the patient's name rules one out. */
async function rankExamNames(tenant: Tenant): Promise<string[]> {
  const [requests, { profession }] = await Promise.all([
    listRecentExamRequests(tenant),
    getProfessionalRow(tenant),
  ]);
  const names = requests.flatMap(({ examNames, patientNames }) =>
    // One check of the whole request is much faster than one for each exam.
    containsPatientName(examNames.join(" "), patientNames)
      ? examNames.filter((name) => !containsPatientName(name, patientNames))
      : examNames,
  );
  return excludeToothTexts(rankByFrequency(names), profession).slice(0, MAX_EXAM_NAME_COUNT);
}

export async function getSuggestions(tenant: Tenant): Promise<Suggestions> {
  const documents = await listRecentGeneralDocuments(tenant, SUGGESTED_FIELD_KEYS);

  function rankGroup(group: SuggestionGroup): string[] {
    const values = documents.flatMap((document) => listReusableValues(document, group));
    return rankByFrequency(values).slice(0, MAX_VALUES_PER_GROUP);
  }

  return {
    kinds: rankByFrequency(documents.map((document) => document.kind)),
    values: {
      specialties: rankGroup("specialties"),
      colleagues: rankGroup("colleagues"),
      insurers: rankGroup("insurers"),
      procedures: rankGroup("procedures"),
    },
    examNames: await rankExamNames(tenant),
  };
}
