import { formatShortDate, type CalendarDate, type Language } from "@rubrica/clinical/common";
import { planRowReferenceSchema } from "@rubrica/clinical/dentistry";
import {
  buildEventEntry,
  buildNoteFacts,
  buildUntickAmendment,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { getFixedT } from "i18next";
import { z } from "zod";
import { isNotFoundError } from "../../../api/errors";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import { recordEntryWrite } from "../../../store/entryWrites";
import type { OutboxItem } from "../../../store/outboxItems";
import { syncEndpoints } from "../api";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({
  tick: z.object({
    planId: z.uuid(),
    rowIndex: z.int(),
    date: z.iso.date(),
    isExtraction: z.boolean(),
  }),
  /** What the server will write from the plan's row, to show until it has. */
  note: z.object({ text: z.string(), teeth: z.array(z.string()), planRow: planRowReferenceSchema }),
  isUndone: z.boolean(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    planTick: z.output<typeof contentSchema>;
  }
}

type PlanTickItem = OutboxItem<"planTick">;

function buildNote(
  { id, content: { tick, note, isUndone }, writtenAt }: PlanTickItem,
  writtenDate: CalendarDate,
  language: Language,
): NoteHistoryEntry {
  const { date, isExtraction } = tick;
  const facts = buildNoteFacts(
    { ...note, category: "procedure", isExtraction, writtenAt },
    writtenDate,
  );
  const amendments = isUndone ? [{ ...buildUntickAmendment(id), date: writtenDate }] : [];
  return buildEventEntry(id, date, { ...facts, amendments }, language);
}

/** Resolves to the id of the row's note, which is another tick's when that one came first. */
function sendTick({ id, content, writtenAt }: PlanTickItem): AppThunk<Promise<string>> {
  const { patientId, tick, isUndone } = content;
  const { uploadPlanTick, uploadPlanUntick } = syncEndpoints;
  return async (dispatch) => {
    const request = isUndone
      ? dispatch(uploadPlanUntick.initiate({ patientId, noteId: id }, UNTRACKED))
      : dispatch(
          uploadPlanTick.initiate({ patientId, tick: { ...tick, id, writtenAt } }, UNTRACKED),
        );
    const note = await request.unwrap();
    dispatch(recordEntryWrite(patientId, note));
    return note.id;
  };
}

/** A tick of a treatment plan's row, or its undoing. The item has the id of the procedure note. */
export const planTickKind: OutboxKindDefinition<"planTick"> = {
  contentSchema,

  describeItem(item, language) {
    const t = getFixedT(language, "sync");
    const { label, date, summary } = buildNote(item, item.content.tick.date, language);
    const titleKey = item.content.isUndone ? "itemTitle.planUntick" : "itemTitle.note";
    return { title: t(titleKey, { label, date: formatShortDate(date, language) }), text: summary };
  },

  uploadItem: (item) => async (dispatch, getState) => {
    const noteId = await dispatch(sendTick(item));
    // When the row's earlier tick still awaits its undoing, that must not erase this one.
    const earlierItem = noteId === item.id ? undefined : getState().outbox.items[noteId];
    if (earlierItem?.kind === "planTick" && earlierItem.content.isUndone) {
      await dispatch(sendTick(earlierItem));
      await dispatch(sendTick(item));
    }
    return FIRST_REVISION;
  },

  // A tick that another phone preceded was never stored, so there is nothing to undo.
  resolveConflict: (item, error) => async () => {
    if (!item.content.isUndone || !isNotFoundError(error)) throw error;
    return { type: "stored", revision: FIRST_REVISION };
  },

  listTags: ({ content }) => [{ type: "History", id: content.patientId }],

  buildRow: (item, writtenDate, language) => ({
    ...buildNote(item, writtenDate, language),
    patientId: item.content.patientId,
  }),
};
