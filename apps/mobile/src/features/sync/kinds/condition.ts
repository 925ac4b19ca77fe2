import {
  conditionFieldsSchema,
  listChangedFieldNames,
  mergeConditionEdits,
  type Condition,
  type ConditionFields,
} from "@rubrica/clinical/conditions";
import {
  buildConditionFacts,
  buildEventEntry,
  describeHistoryEntry,
  type ConditionFacts,
} from "@rubrica/clinical/history";
import type { z } from "zod";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import { getItemPatient, type OutboxItem } from "../../../store/outboxItems";
import { conditionEndpoints, listConditionTags, recordConditionWrite } from "../conditionRequests";
import { addConflictNotice } from "./conflictNotice";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const { loadLatestConditions, uploadConditionEdit, uploadNewCondition } = conditionEndpoints;

const contentSchema = patientReferenceSchema.extend({ fields: conditionFieldsSchema });

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    condition: z.output<typeof contentSchema>;
  }
}

type ConditionItem = OutboxItem<"condition">;

function buildItemFacts({ id, content, baseContent, baseRevision }: ConditionItem): ConditionFacts {
  const { patientId, fields } = content;
  const condition = { id, patientId, revision: baseRevision ?? FIRST_REVISION, ...fields };
  return buildConditionFacts(condition, baseContent?.fields ?? null);
}

/** Replaces the fields of `base`, a revision that the server must still have. */
function sendEdit(
  { id, content: { patientId }, writtenAt }: ConditionItem,
  base: ConditionFields & Pick<Condition, "revision">,
  fields: ConditionFields,
): AppThunk<Promise<Condition>> {
  return async (dispatch) => {
    const request = { ...fields, id, patientId, revision: base.revision, writtenAt };
    const stored = await dispatch(uploadConditionEdit.initiate(request, UNTRACKED)).unwrap();
    dispatch(recordConditionWrite(patientId, buildConditionFacts(stored, base)));
    return stored;
  };
}

export const conditionKind: OutboxKindDefinition<"condition"> = {
  contentSchema,
  keepsBaseContent: true,

  describeItem(item, language) {
    const { label, summary } = describeHistoryEntry(buildItemFacts(item), language);
    return { title: label, text: summary };
  },

  uploadItem: (item) => async (dispatch) => {
    const { id, baseContent, baseRevision, writtenAt } = item;
    const { patientId, fields } = item.content;
    if (baseContent !== null && baseRevision !== null) {
      const base = { ...baseContent.fields, revision: baseRevision };
      return (await dispatch(sendEdit(item, base, fields))).revision;
    }
    const request = { ...fields, id, patientId, writtenAt };
    const stored = await dispatch(uploadNewCondition.initiate(request, UNTRACKED)).unwrap();
    dispatch(recordConditionWrite(patientId, buildConditionFacts(stored, null)));
    return FIRST_REVISION;
  },

  resolveConflict: (item, error) => async (dispatch) => {
    const { id, content, baseContent, baseRevision } = item;
    if (error.code !== "stale_revision" || baseContent === null || baseRevision === null)
      throw error;

    const page = await dispatch(
      loadLatestConditions.initiate(content.patientId, UNTRACKED),
    ).unwrap();
    const latest = page.items.find((condition) => condition.id === id);
    if (!latest) throw error;

    const { fields, hasConflict } = mergeConditionEdits(baseContent.fields, content.fields, latest);
    const stored = await dispatch(sendEdit(item, latest, fields));
    if (hasConflict) {
      const conflict = {
        type: "unappliedCondition",
        edited: content.fields,
        stored: fields,
      } as const;
      dispatch(addConflictNotice(getItemPatient(item), conflict));
    }
    // While the local fields lack the other device's changes, a further edit must merge too.
    const isUpToDate = listChangedFieldNames(content.fields, stored).length === 0;
    return { type: "stored", revision: isUpToDate ? stored.revision : baseRevision };
  },

  listTags: ({ content }) => listConditionTags(content.patientId),

  buildRow: (item, writtenDate, language) => ({
    ...buildEventEntry(item.id, writtenDate, buildItemFacts(item), language),
    patientId: item.content.patientId,
  }),

  getMoveChanges: () => ({}),

  openEditor: ({ id, content }, navigation) =>
    navigation.navigate("ConditionForm", { patientId: content.patientId, conditionId: id }),
};
