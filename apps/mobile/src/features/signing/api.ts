import type {
  Challenge,
  PasswordConfirmation,
  PinResetRequest,
  SetPinRequest,
} from "@rubrica/clinical/accounts";
import type { WithIdempotencyKey } from "../../api/useIdempotencyKey";
import { baseApi } from "../../store/baseApi";

const signingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setPin: build.mutation<void, SetPinRequest>({
      query: (body) => ({ url: "/me/pin", method: "PUT", body }),
      invalidatesTags: ["Profile"],
    }),
    startPinRecovery: build.mutation<Challenge, PasswordConfirmation>({
      query: (body) => ({ url: "/me/pin-recovery", method: "POST", body }),
    }),
    resetPin: build.mutation<void, WithIdempotencyKey<PinResetRequest>>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/me/pin-reset",
        method: "POST",
        body,
        idempotencyKey,
      }),
    }),
    unlockWithPin: build.mutation<void, string>({
      query: (pin) => ({ url: "/me/unlock", method: "POST", body: { pin } }),
    }),
    createSigningSecret: build.mutation<{ signingSecret: string }, string>({
      query: (pin) => ({ url: "/me/signing-secret", method: "POST", body: { pin } }),
    }),
  }),
});

export const { createSigningSecret, unlockWithPin } = signingApi.endpoints;

export const {
  useSetPinMutation,
  useStartPinRecoveryMutation,
  useResetPinMutation,
  useUnlockWithPinMutation,
} = signingApi;
