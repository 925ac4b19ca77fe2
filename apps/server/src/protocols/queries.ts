import { isDeepStrictEqual } from "node:util";
import { foldText, type Page, type PageQuery } from "@rubrica/clinical/common";
import { convertStartToDelay } from "@rubrica/clinical/documents";
import {
  validateProtocol,
  type CreateProtocolRequest,
  type Protocol,
  type ProtocolFields,
  type UpdateProtocolRequest,
} from "@rubrica/clinical/protocols";
import type { Insertable, Selectable } from "kysely";
import { assertWithinQuota, PROTOCOL_QUOTA } from "../capacity/quotas";
import {
  createNotFoundError,
  createStaleRevisionError,
  createValidationError,
} from "../common/errors";
import type { TemplateTables } from "../db/tables/templates";
import type { Tenant } from "../db/tenantScope";
import { listByName } from "../templates/listByName";
import { getProtocolTemplates } from "./protocolTemplates";

type ProtocolTable = TemplateTables["protocols"];

function toProtocol(row: Selectable<ProtocolTable>): Protocol {
  return {
    id: row.id,
    professionalId: row.professional_id,
    name: row.name,
    indication: row.indication,
    prescriptionItems: row.prescription_items,
    examItems: row.exam_items,
    templateIds: row.template_ids,
    revision: row.revision,
    updatedAt: row.updated_at.toISOString(),
  };
}

async function toValidatedColumns(
  tenant: Tenant,
  fields: ProtocolFields,
): Promise<Omit<Insertable<ProtocolTable>, "professional_id" | "id">> {
  const fieldErrors = validateProtocol(fields);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
  const templates = await getProtocolTemplates(
    tenant,
    [...new Set(fields.templateIds)],
    tenant.language,
  );
  return {
    name: fields.name,
    folded_name: foldText(fields.name),
    indication: fields.indication,
    prescription_items: JSON.stringify(
      fields.prescriptionItems.map((item) => convertStartToDelay(item, tenant.today)),
    ),
    exam_items: JSON.stringify(fields.examItems),
    template_ids: templates.map((template) => template.id),
    updated_at: tenant.now,
  };
}

export function listProtocols(tenant: Tenant, query: PageQuery): Promise<Page<Protocol>> {
  return listByName(tenant, "protocols", query, toProtocol);
}

export async function getProtocol(
  tenant: Tenant,
  id: string,
  { forUpdate = false } = {},
): Promise<Protocol> {
  const row = await tenant.db
    .selectFrom("protocols")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .$if(forUpdate, (select) => select.forUpdate())
    .executeTakeFirst();
  if (!row) throw createNotFoundError("protocol");
  return toProtocol(row);
}

/** Returns the existing protocol when `id` is already in use. */
export async function createProtocol(
  tenant: Tenant,
  { id, ...fields }: CreateProtocolRequest,
): Promise<Protocol> {
  const emptyParts = { prescriptionItems: [], examItems: [], templateIds: [] };
  const columns = await toValidatedColumns(tenant, { ...emptyParts, ...fields });
  await assertWithinQuota(tenant, PROTOCOL_QUOTA, id);
  await tenant.db
    .insertInto("protocols")
    .values({ ...columns, professional_id: tenant.professionalId, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getProtocol(tenant, id);
}

export async function updateProtocol(
  tenant: Tenant,
  id: string,
  { revision, ...changes }: UpdateProtocolRequest,
): Promise<Protocol> {
  const protocol = await getProtocol(tenant, id, { forUpdate: true });
  const changedProtocol = { ...protocol, ...changes };
  // Also covers a retry whose first response was lost, although its revision is stale.
  if (isDeepStrictEqual(changedProtocol, protocol)) return protocol;
  if (revision !== undefined && revision !== protocol.revision)
    throw createStaleRevisionError("protocol");

  const columns = await toValidatedColumns(tenant, changedProtocol);
  await tenant.db
    .updateTable("protocols")
    .set({ ...columns, revision: protocol.revision + 1 })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  return getProtocol(tenant, id);
}

export async function deleteProtocol(tenant: Tenant, id: string): Promise<void> {
  const { numDeletedRows } = await tenant.db
    .deleteFrom("protocols")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createNotFoundError("protocol");
}
