import { Kysely, PostgresDialect, type PostgresPool } from "kysely";
import type { AccountTables } from "../account/tables";
import type { DecisionSupportTables } from "../decisionSupport/tables";
import type { DeliveryTables } from "../delivery/tables";
import type { DocumentTables } from "../documents/tables";
import type { FileTables } from "../files/tables";
import type { HistoryTables } from "../history/tables";
import type { MedicineTables } from "../medicines/tables";
import type { PatientTables } from "../patients/tables";
import type { TemplateTables } from "../templates/tables";

type SystemTables = {
  app_secret: { fingerprint: Buffer };
  idempotency_keys: {
    professional_id: string;
    request_hash: Buffer;
    body_hash: Buffer | null;
    response: string | null;
    created_at: Date;
  };
};

export type Database = AccountTables &
  DecisionSupportTables &
  DeliveryTables &
  DocumentTables &
  FileTables &
  HistoryTables &
  MedicineTables &
  PatientTables &
  SystemTables &
  TemplateTables;

export type Db = Kysely<Database>;

export function createDb(pool: PostgresPool): Db {
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
