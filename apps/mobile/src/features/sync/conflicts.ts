import { joinParts, type Language } from "@rubrica/clinical/common";
import {
  CONDITION_STATUS_LABELS,
  conditionFieldsSchema,
  formatConditionLine,
  type ConditionFields,
} from "@rubrica/clinical/conditions";
import type { PatientFields } from "@rubrica/clinical/patients";
import { getFixedT } from "i18next";
import { z } from "zod";
import type { ItemDescription } from "./kinds/kindDefinition";
import type { MergeConflicts } from "./patientChanges";
import { listPatientDetails } from "./patientDetails";
import { storedPatientFieldsSchema } from "./storedPatientFields";

export const conflictSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("duplicateNote") }),
  z.object({ type: z.literal("duplicateValues") }),
  z.object({ type: z.literal("mergedNotes") }),
  z.object({ type: z.literal("notArchived") }),
  z.object({
    type: z.literal("unappliedCondition"),
    edited: conditionFieldsSchema,
    stored: conditionFieldsSchema,
  }),
  z.object({ type: z.literal("keptAllergies"), allergies: z.array(z.string()) }),
  z.object({ type: z.literal("unappliedFields"), fields: storedPatientFieldsSchema.partial() }),
]);
export type Conflict = z.output<typeof conflictSchema>;

/** One conflict for each way in which the merged record differs from `edited`. */
export function listPatientConflicts(
  { keptAllergies, keptFieldNames, hasMergedNotes }: MergeConflicts,
  edited: PatientFields,
): Conflict[] {
  const conflicts: Conflict[] = [];
  if (keptAllergies.length > 0) conflicts.push({ type: "keptAllergies", allergies: keptAllergies });
  if (keptFieldNames.length > 0) {
    const fields = Object.fromEntries(keptFieldNames.map((name) => [name, edited[name]]));
    conflicts.push({ type: "unappliedFields", fields });
  }
  if (hasMergedNotes) conflicts.push({ type: "mergedNotes" });
  return conflicts;
}

function describeUnappliedFields(
  fields: Partial<PatientFields>,
  language: Language,
): ItemDescription {
  const t = getFixedT(language, "sync");
  const details = listPatientDetails(fields, language).filter(({ name }) => name in fields);
  const lines = details.map(({ label, text }) => `${label}: ${text || t("notices.emptyValue")}`);
  return {
    title: t("conflictTitle.unappliedFields", {
      labels: details.map(({ label }) => label).join(", "),
    }),
    text: [t("conflictText.unappliedFields"), ...lines].join("\n"),
  };
}

function formatConditionState(condition: ConditionFields, language: Language): string {
  return joinParts([
    formatConditionLine(condition, language),
    CONDITION_STATUS_LABELS[condition.kind][condition.status][language],
    condition.isPrivate && getFixedT(language, "conditions")("fields.private"),
  ]);
}

export function describeConflict(conflict: Conflict, language: Language): ItemDescription {
  const t = getFixedT(language, "sync");
  switch (conflict.type) {
    case "duplicateNote":
    case "duplicateValues":
    case "mergedNotes":
    case "notArchived":
      return {
        title: t(`conflictTitle.${conflict.type}`),
        text: t(`conflictText.${conflict.type}`),
      };
    case "keptAllergies":
      return {
        title: t("conflictTitle.keptAllergies", { allergies: conflict.allergies.join(", ") }),
        text: t("conflictText.keptAllergies"),
      };
    case "unappliedCondition":
      return {
        title: t("conflictTitle.unappliedCondition"),
        text: t("conflictText.unappliedCondition", {
          stored: formatConditionState(conflict.stored, language),
          edited: formatConditionState(conflict.edited, language),
        }),
      };
    case "unappliedFields":
      return describeUnappliedFields(conflict.fields, language);
  }
}
