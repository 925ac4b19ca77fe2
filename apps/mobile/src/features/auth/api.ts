import type {
  Challenge,
  ChallengeAnswer,
  PasswordResetRequest,
  SignInRequest,
  SignInResult,
  SignUpRequest,
} from "@rubrica/clinical/accounts";
import { modelName } from "expo-device";
import type { WithIdempotencyKey } from "../../api/useIdempotencyKey";
import { baseApi } from "../../store/baseApi";

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Challenge, SignUpRequest>({
      query: (body) => ({ url: "/auth/signup", method: "POST", body }),
    }),
    signIn: build.mutation<Challenge, SignInRequest>({
      query: (body) => ({ url: "/auth/signin", method: "POST", body }),
    }),
    verifyEmailCode: build.mutation<SignInResult, WithIdempotencyKey<ChallengeAnswer>>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/auth/verify",
        method: "POST",
        body: { ...body, deviceName: modelName },
        idempotencyKey,
      }),
    }),
    resendEmailCode: build.mutation<void, Challenge>({
      query: (body) => ({ url: "/auth/resend", method: "POST", body }),
    }),
    startPasswordRecovery: build.mutation<Challenge, { email: string }>({
      query: (body) => ({ url: "/auth/password-recovery", method: "POST", body }),
    }),
    resetPassword: build.mutation<SignInResult, WithIdempotencyKey<PasswordResetRequest>>({
      query: ({ idempotencyKey, ...body }) => ({
        url: "/auth/password-reset",
        method: "POST",
        body: { ...body, deviceName: modelName },
        idempotencyKey,
      }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useVerifyEmailCodeMutation,
  useResendEmailCodeMutation,
  useStartPasswordRecoveryMutation,
  useResetPasswordMutation,
} = authApi;
