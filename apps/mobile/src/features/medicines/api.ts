import type {
  CreateMedicineActionRequest,
  CreateOutsideMedicineRequest,
  MedicineList,
} from "@rubrica/clinical/medicines";
import { baseApi } from "../../api/baseApi";
import type { HttpRequest } from "../../api/httpClient";

type ForPatient<Request> = Request & { patientId: string };

function getMedicinesUrl(patientId: string): string {
  return `/patients/${patientId}/medications`;
}

const medicineListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMedicines: build.query<MedicineList, string>({
      query: (patientId) => ({ url: getMedicinesUrl(patientId) }),
      providesTags: ["Medicines"],
    }),
  }),
});

const medicineChangeApi = baseApi.injectEndpoints({
  endpoints: (build) => {
    /** Each write replies with the new list, so a stopped medicine is never left in a cache. */
    function defineWrite<Request>(buildRequest: (request: Request) => HttpRequest) {
      return build.mutation<MedicineList, ForPatient<Request>>({
        query: (request) => {
          const listUrl = getMedicinesUrl(request.patientId);
          const httpRequest = buildRequest(request);
          return { ...httpRequest, url: listUrl + httpRequest.url, cacheAs: listUrl };
        },
        async onQueryStarted({ patientId }, { dispatch, queryFulfilled }) {
          // The calling component shows the error.
          const result = await queryFulfilled.catch(() => null);
          if (!result) return;
          dispatch(
            medicineListApi.util.updateQueryData("getMedicines", patientId, () => result.data),
          );
        },
        invalidatesTags: ["History", "Medicines"],
      });
    }

    return {
      recordMedicineAction: defineWrite<{ action: CreateMedicineActionRequest }>(({ action }) => ({
        url: "/actions",
        method: "POST",
        body: action,
      })),
      undoMedicineAction: defineWrite<{ actionId: string }>(({ actionId }) => ({
        url: `/actions/${actionId}`,
        method: "DELETE",
      })),
      recordOutsideMedicine: defineWrite<{ medicine: CreateOutsideMedicineRequest }>(
        ({ medicine }) => ({ url: "/outside", method: "POST", body: medicine }),
      ),
      removeOutsideMedicine: defineWrite<{ medicineId: string }>(({ medicineId }) => ({
        url: `/outside/${medicineId}`,
        method: "DELETE",
      })),
    };
  },
});

export const { useGetMedicinesQuery } = medicineListApi;

export const {
  useRecordMedicineActionMutation,
  useUndoMedicineActionMutation,
  useRecordOutsideMedicineMutation,
  useRemoveOutsideMedicineMutation,
} = medicineChangeApi;
