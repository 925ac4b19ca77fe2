import { expect, type Page } from "@playwright/test";
import type { Professional } from "@rubrica/clinical/accounts";
import { createApiClient, createFetchTransport, type TestAccount } from "../../support/apiClient";
import { generateClientAddress, generateCredentials } from "../../support/credentials";
import { takeEmailedCode } from "./inbox";

/** Signs up a doctor in São Paulo through the API, and sets a PIN. */
export async function signUpAccount(signUpFields: object = {}): Promise<TestAccount> {
  const { email, password, pin } = generateCredentials();
  const transport = createFetchTransport(process.env.APP_URL!, {
    "x-forwarded-for": generateClientAddress(),
  });
  const guest = createApiClient(transport);
  const { challengeId } = await guest.post<{ challengeId: string }>("/auth/signup", {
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
  const { token, professional } = await guest.post<{ token: string; professional: Professional }>(
    "/auth/verify",
    {
      challengeId,
      code: await takeEmailedCode(email),
    },
  );

  const client = createApiClient(transport, token);
  await client.put("/me/pin", { pin, password });
  return { ...client, id: professional.id, name: professional.name, email, password, pin, token };
}

/** Opens the app and signs in through its screens, ending on Home. */
export async function signIn(
  page: Page,
  account: Pick<TestAccount, "email" | "password">,
): Promise<void> {
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail" }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(account.password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(await takeEmailedCode(account.email));
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Presses the digits on the PIN pad, which submits on the sixth. */
export async function enterPin(page: Page, pin: string): Promise<void> {
  const pinPad = page.getByRole("group", { name: "PIN pad" });
  for (const digit of pin) await pinPad.getByRole("button", { name: digit, exact: true }).click();
}
