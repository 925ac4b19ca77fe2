import type { Challenge, SignInResult } from "@rubrica/clinical/accounts";
import { createApiClient, type TestAccount, type Transport } from "./apiClient";
import { generateCredentials } from "./credentials";

/** Signs up a doctor in São Paulo through the API. The returned PIN is not set yet. */
export async function signUpThroughApi(
  transport: Transport,
  readEmailedCode: (email: string) => Promise<string>,
  signUpFields: object = {},
): Promise<TestAccount> {
  const { email, password, pin } = generateCredentials();
  const guest = createApiClient(transport);
  const { challengeId } = await guest.post<Challenge>("/auth/signup", {
    email,
    password,
    name: "Marta Lima",
    profession: "doctor",
    councilNumber: "123456",
    councilState: "SP",
    specialty: "Family medicine",
    timeZone: "America/Sao_Paulo",
    ...signUpFields,
  });
  const code = await readEmailedCode(email);
  const { token, professional } = await guest.post<SignInResult>("/auth/verify", {
    challengeId,
    code,
  });

  const client = createApiClient(transport, token);
  return { ...client, id: professional.id, name: professional.name, email, password, pin, token };
}

export async function setAccountPin(account: TestAccount): Promise<TestAccount> {
  await account.put("/me/pin", { pin: account.pin, password: account.password });
  return account;
}
