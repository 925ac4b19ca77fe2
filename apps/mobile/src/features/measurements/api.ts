import type { Page } from "@rubrica/clinical/common";
import type { MeasurementHistoryEntry } from "@rubrica/clinical/history";
import type { MeasurementSeries } from "@rubrica/clinical/measurements";
import { addLoadTime, baseApi, type WithLoadTime } from "../../store/baseApi";
import type { AppThunk } from "../../store/createStore";
import { listEntryWriteTags, listHistoryTags, onEntryWrite } from "../../store/entryWrites";

type EntryReference = { patientId: string; entryId: string };

function getEntryUrl({ patientId, entryId }: EntryReference): string {
  return `/patients/${patientId}/measurements/${entryId}`;
}

const measurementsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // One page holds every series that a patient can have.
    listSeries: build.query<WithLoadTime<Page<MeasurementSeries>>, { patientId: string }>({
      query: ({ patientId }) => ({ url: `/patients/${patientId}/measurements` }),
      transformResponse: addLoadTime<Page<MeasurementSeries>>,
      providesTags: listHistoryTags,
    }),
    getValuesEntry: build.query<MeasurementHistoryEntry, EntryReference>({
      query: (reference) => ({ url: getEntryUrl(reference), skipOfflineCache: true }),
      providesTags: listHistoryTags,
    }),
    strikeValue: build.mutation<MeasurementHistoryEntry, EntryReference & { valueIndex: number }>({
      query: ({ valueIndex, ...reference }) => ({
        url: `${getEntryUrl(reference)}/strikes`,
        method: "POST",
        body: { valueIndex },
      }),
      onQueryStarted: onEntryWrite,
      invalidatesTags: listEntryWriteTags,
    }),
  }),
});

export const { useListSeriesQuery, useGetValuesEntryQuery, useStrikeValueMutation } =
  measurementsApi;

/** A timeline entry holds all its values, so its screen opens at once, offline too. */
export function cacheValuesEntry(
  patientId: string,
  entry: MeasurementHistoryEntry,
): AppThunk<void> {
  const arg = { patientId, entryId: entry.id };
  return (dispatch) => {
    dispatch(
      measurementsApi.util.upsertQueryEntries([
        { endpointName: "getValuesEntry", arg, value: entry },
      ]),
    );
  };
}
