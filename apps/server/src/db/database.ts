import { Kysely, PostgresDialect, type PostgresPool } from "kysely";
import type { AccountTables } from "./tables/account";
import type { AnswerTables } from "./tables/answers";
import type { AttachmentTables } from "./tables/attachments";
import type { ConditionTables } from "./tables/conditions";
import type { DecisionSupportTables } from "./tables/decisionSupport";
import type { DeliveryTables } from "./tables/delivery";
import type { DocumentTables } from "./tables/documents";
import type { FileTables } from "./tables/files";
import type { HistoryTables } from "./tables/history";
import type { MeasurementTables } from "./tables/measurements";
import type { MedicineTables } from "./tables/medicines";
import type { PatientImportTables } from "./tables/patientImports";
import type { PatientMergeTables } from "./tables/patientMerges";
import type { PatientTables } from "./tables/patients";
import type { RenewalTables } from "./tables/renewals";
import type { ReplyTables } from "./tables/replies";
import type { TemplateTables } from "./tables/templates";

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
  AnswerTables &
  AttachmentTables &
  ConditionTables &
  DecisionSupportTables &
  DeliveryTables &
  DocumentTables &
  FileTables &
  HistoryTables &
  MeasurementTables &
  MedicineTables &
  PatientImportTables &
  PatientMergeTables &
  PatientTables &
  RenewalTables &
  ReplyTables &
  SystemTables &
  TemplateTables;

export type Db = Kysely<Database>;

export function createDb(pool: PostgresPool): Db {
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }) });
}
