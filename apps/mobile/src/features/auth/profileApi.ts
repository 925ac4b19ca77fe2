import type { Professional } from "@rubrica/clinical/accounts";
import { baseApi } from "../../store/baseApi";
import { setProfessional } from "../../store/sessionSlice";

const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Professional, void>({
      query: () => ({ url: "/me", skipOfflineCache: true }),
      providesTags: ["Profile"],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(setProfessional(result.data));
      },
    }),
  }),
});

export const { useGetProfileQuery } = sessionApi;
