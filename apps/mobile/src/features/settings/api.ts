import type { Dispatch } from "@reduxjs/toolkit";
import type {
  Challenge,
  ChallengeAnswer,
  EmailChange,
  PasswordChange,
  Professional,
  ProfileChanges,
  ProfileImageKind,
  SessionSummary,
} from "@rubrica/clinical/accounts";
import type { Page } from "@rubrica/clinical/common";
import type { WithIdempotencyKey } from "../../api/useIdempotencyKey";
import { baseApi, cursorPagination } from "../../store/baseApi";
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
    changePassword: build.mutation<void, PasswordChange>({
      query: (body) => ({ url: "/me/password", method: "PUT", body }),
      invalidatesTags: ["Profile"],
    }),
    startEmailChange: build.mutation<Challenge, EmailChange>({
      query: (body) => ({ url: "/me/email-change", method: "POST", body }),
    }),
    confirmEmailChange: build.mutation<Professional, WithIdempotencyKey<ChallengeAnswer>>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/me/email-confirmation",
        method: "POST",
        body,
        idempotencyKey,
      }),
      onQueryStarted: storeReturnedProfile,
    }),
    listSessions: build.infiniteQuery<Page<SessionSummary>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: "/me/sessions",
        params: { cursor: pageParam || undefined },
        skipOfflineCache: true,
      }),
      providesTags: ["Profile"],
    }),
    revokeSession: build.mutation<void, string>({
      query: (id) => ({ url: `/me/sessions/${id}`, method: "DELETE" }),
      invalidatesTags: ["Profile"],
    }),
    listTimeZones: build.query<{ timeZones: string[] }, void>({
      query: () => ({ url: "/time-zones", skipOfflineCache: true }),
    }),
  }),
});

export const {
  useUpdateProfileMutation,
  useReplaceProfileImageMutation,
  useChangePasswordMutation,
  useStartEmailChangeMutation,
  useConfirmEmailChangeMutation,
  useListSessionsInfiniteQuery,
  useRevokeSessionMutation,
  useListTimeZonesQuery,
} = settingsApi;
