import type { NativeStackScreenProps } from "@react-navigation/native-stack";

type ChallengeParams = { challengeId: string; email: string };

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  EmailCode: ChallengeParams;
  PasswordRecovery: { email: string };
  PasswordReset: ChallengeParams;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type AccountRoutes = {
  Settings: undefined;
  Profile: undefined;
  TimeZone: undefined;
  Letterhead: undefined;
  Pin: undefined;
  PinRecovery: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: ChallengeParams;
  SignedInPhones: undefined;
  Archive: undefined;
  DataDeletion: undefined;
};
