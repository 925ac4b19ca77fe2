import { formatShortDate, type Language } from "@rubrica/clinical/common";
import {
  buildEventEntry,
  buildNoteFacts,
  noteCategorySchema,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { getFixedT } from "i18next";
import { z } from "zod";
import { listEntryTags } from "../../../api/cacheTags";
import { isUsedIdError } from "../../../api/errors";
import { UNTRACKED } from "../../../store/baseApi";
import { recordEntryWrite } from "../../../store/entryWrites";
import { getItemPatient, type OutboxItem } from "../../../store/outboxItems";
import { syncEndpoints } from "../api";
import { addConflictNotice } from "./conflictNotice";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";
import { openVisitEditor } from "./visit";

const contentSchema = patientReferenceSchema.extend({
  note: z.object({
    category: noteCategorySchema,
    date: z.iso.date(),
    text: z.string(),
    teeth: z.array(z.string()),
    answersId: z.uuid().optional(),
  }),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    note: z.output<typeof contentSchema>;
  }
}

function buildNote(
  { id, content, writtenAt }: OutboxItem<"note">,
  language: Language,
  recordedDate = content.note.date,
): NoteHistoryEntry {
  const facts = buildNoteFacts({ ...content.note, writtenAt }, recordedDate);
  const { date, answersId } = content.note;
  return buildEventEntry(id, date, { ...facts, answersId }, language);
}

export const noteKind: OutboxKindDefinition<"note"> = {
  contentSchema,
  isAppendOnly: true,

  describeItem(item, language) {
    const t = getFixedT(language, "sync");
    const { label, date, summary } = buildNote(item, language);
    const titleKey = item.isHeld ? "itemTitle.unfinishedNote" : "itemTitle.note";
    return { title: t(titleKey, { label, date: formatShortDate(date, language) }), text: summary };
  },

  uploadItem:
    ({ id, content: { patientId, note }, writtenAt }) =>
    async (dispatch) => {
      const request = { patientId, note: { ...note, id, writtenAt } };
      const row = await dispatch(syncEndpoints.uploadNote.initiate(request, UNTRACKED)).unwrap();
      dispatch(recordEntryWrite(patientId, row));
      return FIRST_REVISION;
    },

  resolveConflict: (item, error) => async (dispatch) => {
    if (!isUsedIdError(error)) throw error;
    dispatch(addConflictNotice(getItemPatient(item), { type: "duplicateNote" }));
    return { type: "copy", changes: {} };
  },

  listTags: ({ content }) => listEntryTags(content.patientId, content.note.answersId),

  buildRow: (item, writtenDate, language) => ({
    ...buildNote(item, language, writtenDate),
    patientId: item.content.patientId,
  }),

  getMoveChanges: ({ note }) => ({ note: { ...note, answersId: undefined } }),

  openEditor: (item, navigation) => openVisitEditor(item, item.content.note.answersId, navigation),
};
