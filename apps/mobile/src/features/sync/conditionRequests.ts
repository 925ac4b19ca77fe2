import type { CalendarDate, Page } from "@rubrica/clinical/common";
import {
  MAX_CONDITION_COUNT,
  type Condition,
  type CreateConditionRequest,
  type UpdateConditionRequest,
} from "@rubrica/clinical/conditions";
import { buildEventEntry, type ConditionFacts } from "@rubrica/clinical/history";
import { getLanguage } from "../../i18n/language";
import { baseApi } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { recordEntryWrite } from "../../store/entryWrites";
import { getZonedDate } from "../../utils/zonedTime";

type ConditionReference = Pick<Condition, "id" | "patientId">;

export const { endpoints: conditionEndpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    loadLatestConditions: build.mutation<Page<Condition>, string>({
      query: (patientId) => ({
        url: `/patients/${patientId}/conditions`,
        params: { limit: MAX_CONDITION_COUNT },
        skipOfflineCache: true,
      }),
    }),
    uploadNewCondition: build.mutation<Condition, ConditionReference & CreateConditionRequest>({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/conditions`,
        method: "POST",
        body,
      }),
    }),
    uploadConditionEdit: build.mutation<Condition, ConditionReference & UpdateConditionRequest>({
      query: ({ id, patientId, ...body }) => ({
        url: `/patients/${patientId}/conditions/${id}`,
        method: "PATCH",
        body,
      }),
    }),
    deleteCondition: build.mutation<unknown, ConditionReference>({
      query: ({ id, patientId }) => ({
        url: `/patients/${patientId}/conditions/${id}`,
        method: "DELETE",
      }),
    }),
  }),
});

/** Keeps a change that the server has stored, for the timeline and overview cached before it. */
export function recordConditionWrite(
  patientId: string,
  facts: ConditionFacts,
  date?: CalendarDate,
): AppThunk<void> {
  return (dispatch, getState) => {
    const { professional } = getState().session;
    if (!professional) return;
    const id = facts.conditionId;
    const today = getZonedDate(new Date().toISOString(), professional.utcOffsetMinutes);
    const entry = buildEventEntry(id, date ?? today, facts, getLanguage());
    dispatch(recordEntryWrite(patientId, entry));
  };
}
