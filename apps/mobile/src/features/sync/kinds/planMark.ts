import { buildEventEntry, describeHistoryEntry, planFactsSchema } from "@rubrica/clinical/history";
import type { z } from "zod";
import { UNTRACKED } from "../../../store/baseApi";
import { recordEntryWrite } from "../../../store/entryWrites";
import { syncEndpoints } from "../api";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({ facts: planFactsSchema });

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    planMark: z.output<typeof contentSchema>;
  }
}

/** A treatment plan that was archived or restored. */
export const planMarkKind: OutboxKindDefinition<"planMark"> = {
  contentSchema,

  describeItem({ content }, language) {
    const { label, summary } = describeHistoryEntry(content.facts, language);
    return { title: label, text: summary };
  },

  uploadItem:
    ({ id, content: { patientId, facts }, writtenAt }) =>
    async (dispatch) => {
      const mark = { id, planId: facts.planId, isArchived: facts.isArchived, writtenAt };
      const row = await dispatch(
        syncEndpoints.uploadPlanMark.initiate({ patientId, mark }, UNTRACKED),
      ).unwrap();
      dispatch(recordEntryWrite(patientId, row));
      return FIRST_REVISION;
    },

  listTags: ({ content }) => [{ type: "History", id: content.patientId }],

  buildRow: ({ id, content: { patientId, facts } }, writtenDate, language) => ({
    ...buildEventEntry(id, writtenDate, facts, language),
    patientId,
  }),
};
