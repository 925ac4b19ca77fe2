import type {
  Challenge,
  ChallengeAnswer,
  SessionSummary,
  SignInResult,
} from "@rubrica/clinical/accounts";
import type { Page } from "@rubrica/clinical/common";
import type { ApiClient } from "./apiClient";
import { createClient } from "./testAccounts";
import type { TestServer } from "./testServer";

type Credentials = { email: string; password: string };

/** The code in the latest message to `email`, or undefined when that message has none. */
export function findEmailedCode(
  server: Pick<TestServer, "smtp">,
  email: string,
): string | undefined {
  const message = server.smtp.messages.findLast(({ to }) => to === email);
  return message?.text.match(/\b\d{6}\b/)?.[0];
}

/** Posts `body` to a public route that e-mails a code, and returns the right answer. */
export async function startChallenge<Body extends { email: string }>(
  server: TestServer,
  url: string,
  body: Body,
): Promise<ChallengeAnswer> {
  const { challengeId } = await createClient(server).post<Challenge>(url, body);
  return { challengeId, code: findEmailedCode(server, body.email)! };
}

export function startSignIn(server: TestServer, { email, password }: Credentials) {
  return startChallenge(server, "/auth/signin", { email, password });
}

/** A client with a new session, as on another phone. */
export async function signIn(
  server: TestServer,
  credentials: Credentials,
  deviceName?: string,
): Promise<ApiClient> {
  const answer = await startSignIn(server, credentials);
  const { token } = await createClient(server).post<SignInResult>("/auth/verify", {
    ...answer,
    deviceName,
  });
  return createClient(server, token);
}

export async function getSessionId(client: ApiClient): Promise<string> {
  const { items } = await client.get<Page<SessionSummary>>("/me/sessions");
  return items.find(({ isCurrent }) => isCurrent)!.id;
}

export async function isSignedIn(client: ApiClient): Promise<boolean> {
  return (await client.request("GET", "/me")).status === 200;
}

/** Sends `requestCount` requests at once and counts the responses by status. */
export async function countParallelStatuses(
  requestCount: number,
  sendRequest: () => Promise<{ status: number }>,
): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, sendRequest))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
