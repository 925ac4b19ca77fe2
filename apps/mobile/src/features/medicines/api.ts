import type { TypedMutationOnQueryStarted } from "@reduxjs/toolkit/query/react";
import type {
  CreateMedicineActionRequest,
  CreateOutsideMedicineRequest,
  CreatePastMedicineRequest,
  MedicineList,
  ReactionGrade,
} from "@rubrica/clinical/medicines";
import { listMedicineTags } from "../../api/cacheTags";
import type { HttpRequest } from "../../api/httpClient";
import { baseApi } from "../../store/baseApi";
import type { sendApiRequest } from "../../store/baseQuery";

type ForPatient<Request = unknown> = Request & { patientId: string };

type WriteListener = TypedMutationOnQueryStarted<MedicineList, ForPatient, typeof sendApiRequest>;

function getMedicinesUrl(patientId: string): string {
  return `/patients/${patientId}/medications`;
}

const medicineListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMedicines: build.query<MedicineList, string>({
      query: (patientId) => ({ url: getMedicinesUrl(patientId) }),
      providesTags: (_list, _error, id) => [{ type: "Medicines", id }],
    }),
    getCompleteMedicines: build.query<MedicineList, string>({
      // Megabytes for a very long history, which would crowd out the offline cache.
      query: (patientId) => ({
        url: getMedicinesUrl(patientId),
        params: { complete: true },
        skipOfflineCache: true,
      }),
      providesTags: (_list, _error, id) => [{ type: "Medicines", id }],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetMedicinesQuery, useLazyGetMedicinesQuery, useGetCompleteMedicinesQuery } =
  medicineListApi;

// Each write replies with the new list. It goes into both caches, so that a stopped medicine is
// not left as current when the refetch fails.
function buildWriteRequest(
  patientId: string,
  request: HttpRequest,
): HttpRequest & { cacheAs: string } {
  const listUrl = getMedicinesUrl(patientId);
  return { ...request, url: listUrl + request.url, cacheAs: listUrl };
}

const storeUpdatedList: WriteListener = async ({ patientId }, { dispatch, queryFulfilled }) => {
  // The calling component shows the error.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(medicineListApi.util.updateQueryData("getMedicines", patientId, () => result.data));
};

const WRITE_OPTIONS = {
  onQueryStarted: storeUpdatedList,
  invalidatesTags: (_list: unknown, _error: unknown, { patientId }: ForPatient) =>
    listMedicineTags(patientId),
} as const;

export const {
  useRecordMedicineActionMutation,
  useGradeReactionMutation,
  useUndoMedicineActionMutation,
  useRecordOutsideMedicineMutation,
  useRecordPastMedicineMutation,
  useRemoveOutsideMedicineMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recordMedicineAction: build.mutation<
      MedicineList,
      ForPatient<{ action: CreateMedicineActionRequest }>
    >({
      ...WRITE_OPTIONS,
      query: ({ patientId, action }) =>
        buildWriteRequest(patientId, { url: "/actions", method: "POST", body: action }),
    }),
    gradeReaction: build.mutation<
      MedicineList,
      ForPatient<{ actionId: string; reactionGrade: ReactionGrade }>
    >({
      ...WRITE_OPTIONS,
      query: ({ patientId, actionId, ...body }) =>
        buildWriteRequest(patientId, { url: `/actions/${actionId}`, method: "PATCH", body }),
    }),
    undoMedicineAction: build.mutation<MedicineList, ForPatient<{ actionId: string }>>({
      ...WRITE_OPTIONS,
      query: ({ patientId, actionId }) =>
        buildWriteRequest(patientId, { url: `/actions/${actionId}`, method: "DELETE" }),
    }),
    recordOutsideMedicine: build.mutation<
      MedicineList,
      ForPatient<{ medicine: CreateOutsideMedicineRequest }>
    >({
      ...WRITE_OPTIONS,
      query: ({ patientId, medicine }) =>
        buildWriteRequest(patientId, { url: "/outside", method: "POST", body: medicine }),
    }),
    recordPastMedicine: build.mutation<
      MedicineList,
      ForPatient<{ medicine: CreatePastMedicineRequest }>
    >({
      ...WRITE_OPTIONS,
      query: ({ patientId, medicine }) =>
        buildWriteRequest(patientId, { url: "/past", method: "POST", body: medicine }),
    }),
    removeOutsideMedicine: build.mutation<MedicineList, ForPatient<{ medicineId: string }>>({
      ...WRITE_OPTIONS,
      query: ({ patientId, medicineId }) =>
        buildWriteRequest(patientId, { url: `/outside/${medicineId}`, method: "DELETE" }),
    }),
  }),
});
