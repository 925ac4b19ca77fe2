import type { Professional, ProfileChanges, ProfileImageKind } from "@rubrica/clinical/accounts";
import type { Dispatch } from "@reduxjs/toolkit";
import { baseApi } from "../../api/baseApi";
import { setProfessional } from "../../store/sessionSlice";

async function storeReturnedProfile(
  _argument: unknown,
  lifecycle: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Professional }> },
): Promise<void> {
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (result) lifecycle.dispatch(setProfessional(result.data));
}

const settingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<Professional, ProfileChanges>({
      query: (body) => ({ url: "/me", method: "PATCH", body }),
      onQueryStarted: storeReturnedProfile,
    }),
    /** A null `content` removes the image. */
    replaceProfileImage: build.mutation<
      Professional,
      { kind: ProfileImageKind; content: ArrayBuffer | null }
    >({
      query: ({ kind, content }) =>
        content
          ? {
              url: `/me/${kind}`,
              method: "PUT",
              body: content,
              contentType: "application/octet-stream",
            }
          : { url: `/me/${kind}`, method: "DELETE" },
      onQueryStarted: storeReturnedProfile,
    }),
    listTimeZones: build.query<{ timeZones: string[] }, void>({
      query: () => ({ url: "/time-zones", skipOfflineCache: true }),
    }),
  }),
});

export const { useUpdateProfileMutation, useReplaceProfileImageMutation, useListTimeZonesQuery } =
  settingsApi;
