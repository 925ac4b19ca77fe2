import { buildEventEntry, describeHistoryEntry } from "@rubrica/clinical/history";
import { z } from "zod";
import { UNTRACKED } from "../../../store/baseApi";
import { recordEntryWrite } from "../../../store/entryWrites";
import { syncEndpoints } from "../api";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({
  mark: z.object({ teeth: z.array(z.string()), isMissing: z.boolean() }),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    toothMark: z.output<typeof contentSchema>;
  }
}

/** Teeth marked as missing, or as no longer missing. */
export const toothMarkKind: OutboxKindDefinition<"toothMark"> = {
  contentSchema,

  describeItem: ({ content }, language) => ({
    title: describeHistoryEntry({ type: "tooth", ...content.mark }, language).label,
    text: "",
  }),

  uploadItem:
    ({ id, content: { patientId, mark }, writtenAt }) =>
    async (dispatch) => {
      const request = { patientId, mark: { ...mark, id, writtenAt } };
      const row = await dispatch(
        syncEndpoints.uploadToothMark.initiate(request, UNTRACKED),
      ).unwrap();
      dispatch(recordEntryWrite(patientId, row));
      return FIRST_REVISION;
    },

  listTags: ({ content }) => [{ type: "History", id: content.patientId }],

  buildRow: ({ id, content: { patientId, mark } }, writtenDate, language) => ({
    ...buildEventEntry(id, writtenDate, { type: "tooth", ...mark }, language),
    patientId,
  }),

  getMoveChanges: () => ({}),
};
