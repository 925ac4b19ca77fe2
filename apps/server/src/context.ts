import type { EventEmitter } from "node:events";
import type { PatientImportQuery } from "@rubrica/clinical/patientImport";
import type { FastifyBaseLogger } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type pg from "pg";
import type { Capacity } from "./capacity/capacity";
import type { Clock } from "./common/clock";
import type { Db } from "./db/database";
import type { SessionCaller } from "./db/tenantScope";
import type { Mailer } from "./messaging/mailer";
import type { SmsSender } from "./messaging/smsSender";
import type { DrugFactsSource } from "./pubChem/drugFactsSource";
import type { Settings } from "./settings";

/** An import of patients, as plain data that another process can take. */
export type ImportJob = Pick<Settings, "databaseUrl" | "phoneRegion"> & {
  caller: SessionCaller;
  now: Date;
  /** In the file store. */
  upload: { id: string; byteCount: number; hash: Buffer };
  query: PatientImportQuery;
  idempotencyKey: string | undefined;
};

/** Resolves to the report's JSON. */
export type ImportRunner = (job: ImportJob) => Promise<Buffer>;

/** Everything that touches the outside world. Each entry point passes its own implementations. */
export type ServerDependencies = {
  settings: Settings;
  pool: pg.Pool;
  mailer: Mailer;
  sms: SmsSender | null;
  drugFacts: DrugFactsSource;
  runImport: ImportRunner;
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
