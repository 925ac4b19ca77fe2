import { tzOffset } from "@date-fns/tz";
import type { Professional, ProfileChanges } from "@rubrica/clinical/accounts";
import type { Issuer } from "@rubrica/clinical/printouts";
import type { Selectable, Updateable } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import type { AccountTables } from "../db/tables/account";
import type { Tenant } from "../db/tenantScope";
import { toImageUrl } from "./images";

export type ProfessionalRow = Selectable<AccountTables["professionals"]>;

export function toIssuer(row: ProfessionalRow): Issuer {
  return {
    name: row.name,
    profession: row.profession,
    councilNumber: row.council_number,
    councilState: row.council_state,
    specialty: row.specialty,
    phone: row.phone,
    documentLanguage: row.document_language,
    letterheadName: row.letterhead_name,
    letterheadLine: row.letterhead_line,
    logoUrl: toImageUrl(row.logo_image_id),
    signatureImageUrl: toImageUrl(row.signature_image_id),
  };
}

export function toProfessional(row: ProfessionalRow, context: ServerContext): Professional {
  return {
    ...toIssuer(row),
    id: row.id,
    email: row.email,
    timeZone: row.time_zone,
    hasPin: row.pin_hash !== null,
    notificationsEnabled: row.notifications_enabled,
    createdAt: row.created_at.toISOString(),
    utcOffsetMinutes: tzOffset(row.time_zone, context.clock.now()),
    phoneRegion: context.settings.phoneRegion,
    smsAvailable: context.sms !== null,
  };
}

export function getProfessionalRow(tenant: Tenant): Promise<ProfessionalRow> {
  return tenant.db
    .selectFrom("professionals")
    .selectAll()
    .where("id", "=", tenant.professionalId)
    .executeTakeFirstOrThrow();
}

export function findProfessionalRowByEmail(
  ownerDb: Db,
  email: string,
): Promise<ProfessionalRow | undefined> {
  return ownerDb
    .selectFrom("professionals")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
}

export function updateProfessionalRow(
  { db, professionalId }: Pick<Tenant, "db" | "professionalId">,
  columns: Updateable<AccountTables["professionals"]>,
): Promise<ProfessionalRow> {
  return db
    .updateTable("professionals")
    .set(columns)
    .where("id", "=", professionalId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateProfile(tenant: Tenant, changes: ProfileChanges): Promise<ProfessionalRow> {
  if (Object.keys(changes).length === 0) return getProfessionalRow(tenant);
  // Kysely leaves out the columns whose value is undefined.
  return updateProfessionalRow(tenant, {
    name: changes.name,
    profession: changes.profession,
    council_number: changes.councilNumber,
    council_state: changes.councilState,
    specialty: changes.specialty,
    phone: changes.phone,
    time_zone: changes.timeZone,
    document_language: changes.documentLanguage,
    letterhead_name: changes.letterheadName,
    letterhead_line: changes.letterheadLine,
    notifications_enabled: changes.notificationsEnabled,
  });
}
