import { formatShortDate, type CalendarDate, type Language } from "@rubrica/clinical/common";
import { buildEventEntry, type MeasurementHistoryEntry } from "@rubrica/clinical/history";
import {
  buildMeasurementFacts,
  formatTypedValues,
  parseTypedValues,
  typedValuesSchema,
} from "@rubrica/clinical/measurements";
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

const contentSchema = patientReferenceSchema.extend({
  date: z.iso.date(),
  values: typedValuesSchema,
  answersId: z.uuid().optional(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    measurement: z.output<typeof contentSchema>;
  }
}

export function buildValuesEntry(
  { id, content: { patientId, date, values, answersId }, writtenAt }: OutboxItem<"measurement">,
  recordedDate: CalendarDate,
  language: Language,
): MeasurementHistoryEntry & { patientId: string } {
  const facts = buildMeasurementFacts(parseTypedValues(values).values, recordedDate, writtenAt);
  return { ...buildEventEntry(id, date, facts, language), patientId, answersId };
}

/** Values that were saved together, as they were typed. */
export const measurementKind: OutboxKindDefinition<"measurement"> = {
  contentSchema,
  isAppendOnly: true,

  describeItem: ({ content: { date, values } }, language) => ({
    title: getFixedT(language, "sync")("itemTitle.values", {
      date: formatShortDate(date, language),
    }),
    text: formatTypedValues(values, language),
  }),

  uploadItem:
    ({ id, content: { patientId, date, values, answersId }, writtenAt }) =>
    async (dispatch) => {
      const request = { patientId, id, date, values, writtenAt, answersId };
      const row = await dispatch(syncEndpoints.uploadValues.initiate(request, UNTRACKED)).unwrap();
      dispatch(recordEntryWrite(patientId, row));
      return FIRST_REVISION;
    },

  resolveConflict: (item, error) => async (dispatch) => {
    if (!isUsedIdError(error)) throw error;
    dispatch(addConflictNotice(getItemPatient(item), { type: "duplicateValues" }));
    return { type: "copy", changes: {} };
  },

  listTags: ({ content }) => listEntryTags(content.patientId, content.answersId),

  buildRow: buildValuesEntry,

  getMoveChanges: () => ({ answersId: undefined }),

  openEditor: ({ id, content }, navigation) =>
    navigation.navigate("ValuesForm", { patientId: content.patientId, refusedItemId: id }),
};
