import type { EventEmitter } from "node:events";
import type { FastifyBaseLogger } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type pg from "pg";
import type { Capacity } from "./capacity/capacity";
import type { Clock } from "./common/clock";
import type { Db } from "./db/database";
import type { Mailer } from "./messaging/mailer";
import type { SmsSender } from "./messaging/smsSender";
import type { DrugFactsSource } from "./pubChem/drugFactsSource";
import type { Settings } from "./settings";

/** Everything that touches the outside world. Each entry point passes its own implementations. */
export type ServerDependencies = {
  settings: Settings;
  pool: pg.Pool;
  mailer: Mailer;
  sms: SmsSender | null;
  drugFacts: DrugFactsSource;
  clock: Clock;
  logging: { level: "info" | "warn"; stream?: { write(line: string): void } };
};

export type ServerContext = ServerDependencies & {
  /** Bypasses row-level security. Only for sign-in, public pages, jobs and shared tables. */
  ownerDb: Db;
  logger: FastifyBaseLogger;
  capacity: Capacity;
  /** Wakes this process's worker before its next poll. */
  events: EventEmitter<{ deliveryQueued: [] }>;
};

export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;
