import { EventEmitter, once } from "node:events";
import { createServer } from "../../apps/server/src/app";
import { createPool } from "../../apps/server/src/db/pool";
import { SendError } from "../../apps/server/src/messaging/sendError";
import type { Settings } from "../../apps/server/src/settings";
import { recordedDrugFacts } from "../recordedDrugFacts";

const MAIL_TIMEOUT_MS = 20_000;

export type SeedRequest = {
  method: "GET" | "POST" | "PUT" | "PATCH";
  url: string;
  body?: object | string;
  headers?: Record<string, string>;
};

export type SeedServer = {
  /** Resolves to the parsed JSON or the text of the response. Throws on a 4xx or 5xx. */
  sendRequest<Body>(request: SeedRequest): Promise<Body>;
  /** Resolves to the text of the next message to `address`. Call it before the request. */
  waitForMail(address: string): Promise<string>;
  /** Null returns the clock to the real time. */
  setTime(time: Date | null): void;
  close(): Promise<void>;
};

/**
 * The real API in this process, with a movable clock and a mailer that sends nothing. It refuses
 * an address that ends in `.invalid`.
 */
export async function startSeedServer(settings: Settings): Promise<SeedServer> {
  const mailbox = new EventEmitter();
  let fixedTime: Date | null = null;
  const { app } = await createServer({
    settings,
    pool: createPool(settings.databaseUrl),
    mailer: {
      async send({ to, text }) {
        mailbox.emit(to, text);
        if (to.endsWith(".invalid")) {
          throw new SendError("550 5.1.2 Domain not found", { reason: "refused" });
        }
      },
    },
    sms: null,
    drugFacts: recordedDrugFacts,
    clock: { now: () => fixedTime ?? new Date() },
    logging: { level: "warn" },
  });

  return {
    async sendRequest<Body>(request: SeedRequest) {
      const { statusCode, headers, body } = await app.inject(request);
      if (statusCode >= 400) {
        throw new Error(`${request.method} ${request.url} returned ${statusCode}: ${body}`);
      }
      return (String(headers["content-type"]).includes("json") ? JSON.parse(body) : body) as Body;
    },
    async waitForMail(address) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const [text] = (await once(mailbox, address, { signal })) as [string];
      return text;
    },
    setTime(time) {
      fixedTime = time;
    },
    close: () => app.close(),
  };
}
