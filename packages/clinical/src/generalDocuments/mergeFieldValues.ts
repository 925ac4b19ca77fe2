import {
  formatAge,
  formatLongDate,
  formatPhone,
  isolateDirection,
  removeDirectionIsolates,
  type Language,
  type Localized,
} from "../common";
import type { Condition } from "../conditions";
import {
  formatDatedValue,
  formatDerivation,
  formatMeasurementName,
  isMeasurementCode,
} from "../measurements";
import { formatAllergies, getAgeDate, getDisplayName } from "../patients";
import { formatRegistration, formatTaxId, type DocumentContext } from "../printouts";
import { formatStatedCondition, isStatedByDefault } from "./conditionTicks";
import type { Leave } from "./leave";
import { MERGE_FIELD_LABELS, VALUE_FIELD_PREFIX, type MergeFieldName } from "./mergeFieldLabels";
import { findLatestValue } from "./valueTicks";

/** The flags say that the professional unticked that part of the history. */
export type MergeContext = DocumentContext & {
  areAllergiesOmitted?: boolean;
  areMedicinesOmitted?: boolean;
  /** Undefined for a document that has no boxes for them. */
  tickedConditions?: Condition[];
  /** Undefined for a document that has no blanks for it, and null until they are filled. */
  leave?: Leave | null;
};

type MergeField = {
  /** Null when there is nothing to print. */
  getValue: (context: MergeContext, language: Language) => string | null;
  /** Says why `getValue` gave null, unless another field's error does. */
  describeAbsence: (placeholder: string, context: MergeContext) => Localized | null;
};

type FixedField = Pick<MergeField, "getValue"> & Partial<MergeField> & { name: MergeFieldName };

/** The key of a custom measurement ends in its unit, as in "waist [cm]". */
const CUSTOM_KEY_PATTERN = /\S \[[^[\]]*\]$/;

const NO_MEDICINES: Localized = { en: "none listed", "pt-BR": "nenhum listado" };
const NOT_INCLUDED: Localized = {
  en: "not included in this letter",
  "pt-BR": "informação não incluída neste documento",
};

function formatNotLoadedMessage(placeholder: string): Localized {
  return {
    en: `${placeholder} cannot be filled until the patient's history has loaded.`,
    "pt-BR": `${placeholder} só pode ser preenchido depois que o histórico do paciente carregar.`,
  };
}

// It never prints "none": that could be false, and any other wording would hint at a private one.
const CONDITIONS_FIELD: FixedField = {
  name: "patient.conditions",
  getValue({ conditions = [], tickedConditions = conditions.filter(isStatedByDefault) }, language) {
    const lines = tickedConditions
      .filter(({ isPrivate }) => !isPrivate)
      .map((condition) => formatStatedCondition(condition, language));
    return lines.join("; ") || null;
  },
  describeAbsence(placeholder, { conditions }) {
    if (!conditions) return formatNotLoadedMessage(placeholder);
    return {
      en: `${placeholder} has no condition to print. It leaves out private and unticked ones.`,
      "pt-BR": `${placeholder} não tem condição a imprimir. As sigilosas e as desmarcadas ficam de fora.`,
    };
  },
};

const LEAVE_LAST_DAY_FIELD: MergeField = {
  getValue: ({ leave }, language) => (leave ? formatLongDate(leave.lastDay, language) : null),
  describeAbsence(placeholder, { leave }) {
    if (leave !== undefined) return null;
    return {
      en: `${placeholder} needs the blanks for the first day and the days of leave.`,
      "pt-BR": `${placeholder} precisa das lacunas do primeiro dia e dos dias de afastamento.`,
    };
  },
};

const FIXED_FIELDS: readonly FixedField[] = [
  { name: "patient.name", getValue: ({ patient }) => getDisplayName(patient) },
  {
    name: "patient.age",
    getValue: ({ patient, today }, language) =>
      formatAge(patient.birthDate, getAgeDate(patient, today), language),
  },
  {
    name: "patient.firstName",
    getValue: ({ patient }) =>
      isolateDirection(removeDirectionIsolates(getDisplayName(patient)).split(" ")[0] ?? ""),
  },
  {
    name: "patient.birthDate",
    getValue: ({ patient }, language) => formatLongDate(patient.birthDate, language),
  },
  {
    name: "patient.taxId",
    getValue: ({ patient }, language) => patient.taxId && formatTaxId(patient.taxId, language),
  },
  {
    name: "patient.allergies",
    getValue: ({ patient, areAllergiesOmitted }, language) =>
      areAllergiesOmitted ? NOT_INCLUDED[language] : formatAllergies(patient, language),
  },
  CONDITIONS_FIELD,
  {
    name: "patient.medicines",
    getValue: ({ medicines, areMedicinesOmitted }, language) => {
      if (areMedicinesOmitted) return NOT_INCLUDED[language];
      return medicines.map(({ line }) => line).join("; ") || NO_MEDICINES[language];
    },
  },
  { name: "patient.phone", getValue: ({ patient }) => patient.phone && formatPhone(patient.phone) },
  { name: "patient.email", getValue: ({ patient }) => patient.email },
  { name: "patient.civilName", getValue: ({ patient }) => patient.name },
  { name: "today", getValue: ({ today }, language) => formatLongDate(today, language) },
  { name: "professional.name", getValue: ({ professional }) => professional.name },
  {
    name: "professional.registration",
    getValue: ({ professional }) => formatRegistration(professional),
  },
  {
    name: "professional.phone",
    getValue: ({ professional }) => professional.phone && formatPhone(professional.phone),
  },
];

function findFixedField(lowerCaseName: string): MergeField | undefined {
  const field = FIXED_FIELDS.find(({ name }) => name.toLowerCase() === lowerCaseName);
  if (!field) return undefined;
  return {
    // The stored name is English, so the Portuguese adds the field's label.
    describeAbsence: (placeholder) => ({
      en: `Nothing is on record for ${placeholder}.`,
      "pt-BR": `Não há dado cadastrado para ${placeholder} (${MERGE_FIELD_LABELS[field.name]["pt-BR"]}).`,
    }),
    ...field,
  };
}

function findValueField(key: string): MergeField | undefined {
  if (!isMeasurementCode(key) && !CUSTOM_KEY_PATTERN.test(key)) return undefined;
  return {
    getValue({ latestValues = [] }, language) {
      const value = findLatestValue(latestValues, key);
      if (!value) return null;
      const datedValue = formatDatedValue(value, value.latest, language, "long");
      const derivation = formatDerivation(value.latest, language, "long");
      return derivation ? `${datedValue} [${derivation}]` : datedValue;
    },
    describeAbsence(placeholder, { latestValues }) {
      if (!latestValues) return formatNotLoadedMessage(placeholder);
      return {
        en: `${formatMeasurementName({ code: key }, "en")} has no value on record. Add one, or remove ${placeholder}.`,
        "pt-BR": `${formatMeasurementName({ code: key }, "pt-BR")} não tem valor registrado. Registre um ou remova ${placeholder}.`,
      };
    },
  };
}

/** `name` may be in any letter case. */
export function findMergeField(name: string): MergeField | undefined {
  const lowerCaseName = name.toLowerCase();
  if (lowerCaseName === "leave.lastday") return LEAVE_LAST_DAY_FIELD;
  return lowerCaseName.startsWith(VALUE_FIELD_PREFIX)
    ? findValueField(lowerCaseName.slice(VALUE_FIELD_PREFIX.length))
    : findFixedField(lowerCaseName);
}
