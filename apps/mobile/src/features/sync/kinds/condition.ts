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
import { z } from "zod";
import { isNotFoundError } from "../../../api/errors";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import { getItemPatient, type OutboxItem } from "../../../store/outboxItems";
import { conditionEndpoints, recordConditionWrite } from "../conditionRequests";
import { addConflictNotice } from "./conflictNotice";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const { deleteCondition, loadLatestConditions, uploadConditionEdit, uploadNewCondition } =
  conditionEndpoints;

const contentSchema = patientReferenceSchema.extend({
  fields: conditionFieldsSchema,
  /** Of the visit that added the condition. */
  date: z.iso.date().optional(),
  /** True when the upload removes the condition. */
  isRemoved: z.boolean().optional(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    condition: z.output<typeof contentSchema>;
  }
}

type ConditionItem = OutboxItem<"condition">;

function buildItemFacts({ id, content, baseContent, baseRevision }: ConditionItem): ConditionFacts {
  const { patientId, fields } = content;
  const condition = { id, patientId, revision: baseRevision ?? FIRST_REVISION, ...fields };
  if (content.isRemoved) return buildConditionFacts(condition, null, "removed");
  return buildConditionFacts(condition, baseContent?.fields ?? null);
}

/** Replaces the fields of `base`, a revision that the server must still have. */
function sendEdit(
  { id, content: { patientId } }: ConditionItem,
  base: ConditionFields & Pick<Condition, "revision">,
  changes: ConditionFields & { writtenAt?: string },
): AppThunk<Promise<Condition>> {
  return async (dispatch) => {
    const request = { ...changes, id, patientId, revision: base.revision };
    const stored = await dispatch(uploadConditionEdit.initiate(request, UNTRACKED)).unwrap();
    dispatch(recordConditionWrite(patientId, buildConditionFacts(stored, base)));
    return stored;
  };
}

function sendRemoval(item: ConditionItem): AppThunk {
  const { patientId } = item.content;
  return async (dispatch) => {
    const { error } = await dispatch(
      deleteCondition.initiate({ id: item.id, patientId }, UNTRACKED),
    );
    // Its create may have been refused, or its patient deleted.
    if (error && !isNotFoundError(error)) throw error;
    dispatch(recordConditionWrite(patientId, buildItemFacts(item)));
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
    const { patientId, fields, date, isRemoved } = item.content;
    if (isRemoved) {
      await dispatch(sendRemoval(item));
      return FIRST_REVISION;
    }
    if (baseContent !== null && baseRevision !== null) {
      const base = { ...baseContent.fields, revision: baseRevision };
      return (await dispatch(sendEdit(item, base, { ...fields, writtenAt }))).revision;
    }
    const request = { ...fields, id, patientId, writtenAt, date };
    const stored = await dispatch(uploadNewCondition.initiate(request, UNTRACKED)).unwrap();
    dispatch(recordConditionWrite(patientId, buildConditionFacts(stored, null), date));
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
    // Without `writtenAt`: the entry holds the other device's changes, so it must follow them.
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

  listTags: ({ content }) => [{ type: "History", id: content.patientId }],

  buildRow(item, writtenDate, language) {
    const { patientId, date: visitDate = writtenDate } = item.content;
    const facts = buildItemFacts(item);
    const date = facts.action === "added" ? visitDate : writtenDate;
    return { ...buildEventEntry(item.id, date, facts, language), patientId };
  },

  getMoveChanges: () => ({}),

  openEditor: ({ id, content }, navigation) =>
    navigation.navigate("ConditionForm", { patientId: content.patientId, conditionId: id }),
};
