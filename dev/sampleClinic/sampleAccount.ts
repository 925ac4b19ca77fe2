import { createHash } from "node:crypto";
import type { Professional } from "@rubrica/clinical/accounts";
import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import { getZonedDate } from "../../apps/server/src/common/timeZones";
import type { SampleLogin } from "./logins";
import type { SeedRequest, SeedServer } from "./seedServer";

const TIME_ZONE = "America/Sao_Paulo";
const OPENING_TIME = "T09:00:00-03:00";
const REQUEST_INTERVAL_MS = 60_000;

export type SampleProfile = Pick<
  Professional,
  "name" | "councilNumber" | "councilState" | "specialty"
>;

export type SampleAccount = {
  server: SeedServer;
  pin: string;
  /** The sequence is the same on every run, so a repeated create returns the existing record. */
  createId(): string;
  /** Counted back from the day of sign-up, so a resumed run keeps its dates. */
  getDate(daysAgo: number): CalendarDate;
  /** Moves the server's clock to the morning of that day, and returns the day. */
  setDay(daysAgo: number): CalendarDate;
  /** The day on the server's clock. */
  getToday(): CalendarDate;
  /** Sends a signed-in request a minute after the previous one. */
  sendRequest<Body>(method: SeedRequest["method"], url: string, body?: object): Promise<Body>;
};

type Session = { token: string; professional: Professional };

/** A version 8 UUID from the hash of `name`. */
function deriveUuid(name: string): string {
  const digest = createHash("sha256").update(name).digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

async function openSession(server: SeedServer, url: string, body: SampleLogin): Promise<Session> {
  const [mailText, { challengeId }] = await Promise.all([
    server.waitForMail(body.email),
    server.sendRequest<{ challengeId: string }>({ method: "POST", url, body }),
  ]);
  const code = /\b\d{6}\b/.exec(mailText)?.[0];
  return server.sendRequest({ method: "POST", url: "/auth/verify", body: { challengeId, code } });
}

/** Signs up, or signs in when an interrupted run has already created the account. */
export async function openSampleAccount(
  server: SeedServer,
  details: SampleLogin & SampleProfile,
  isRegistered: boolean,
): Promise<SampleAccount> {
  server.setTime(null);
  const signUpBody = { ...details, timeZone: TIME_ZONE };
  const url = isRegistered ? "/auth/signin" : "/auth/signup";
  const { token, professional } = await openSession(server, url, signUpBody);

  const signUpDate = getZonedDate(new Date(professional.createdAt), TIME_ZONE);
  let idCount = 0;
  let epochMs = Date.now();
  const account: SampleAccount = {
    server,
    pin: details.pin,
    createId: () => deriveUuid(`${professional.id} ${(idCount += 1)}`),
    getDate: (daysAgo) => addCalendarDays(signUpDate, -daysAgo),
    setDay(daysAgo) {
      const date = account.getDate(daysAgo);
      epochMs = Date.parse(date + OPENING_TIME);
      return date;
    },
    getToday: () => getZonedDate(new Date(epochMs), TIME_ZONE),
    sendRequest(method, requestUrl, body) {
      server.setTime(new Date((epochMs += REQUEST_INTERVAL_MS)));
      const headers = { authorization: `Bearer ${token}` };
      return server.sendRequest({ method, url: requestUrl, body, headers });
    },
  };

  if (!professional.hasPin) {
    await account.sendRequest("PUT", "/me/pin", { pin: details.pin, password: details.password });
  }
  return account;
}
