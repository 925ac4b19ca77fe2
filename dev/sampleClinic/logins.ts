import type { Profession } from "@rubrica/clinical/accounts";

export type SampleLogin = { profession: Profession; email: string; password: string; pin: string };

export const DOCTOR_LOGIN: SampleLogin = {
  profession: "doctor",
  email: "helena.prado@example.test",
  password: "sample-doctor-password",
  pin: "481926",
};

export const DENTIST_LOGIN: SampleLogin = {
  profession: "dentist",
  email: "rafael.nogueira@example.test",
  password: "sample-dentist-password",
  pin: "735184",
};
