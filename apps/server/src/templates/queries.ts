import { foldText, type Page, type PageQuery } from "@rubrica/clinical/common";
import {
  normalizeBody,
  toTemplateBody,
  validateTemplateBody,
  type PartialDocumentBody,
} from "@rubrica/clinical/documents";
import type {
  CreateTemplateRequest,
  Template,
  UpdateTemplateRequest,
} from "@rubrica/clinical/templates";
import { sql, type Selectable } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { createNotFoundError, createValidationError } from "../http/errors";
import { listByName } from "./listByName";
import type { TemplateTables } from "./tables";

function toTemplate(row: Selectable<TemplateTables["templates"]>): Template {
  return {
    id: row.id,
    professionalId: row.professional_id,
    type: row.body.type,
    name: row.name,
    body: row.body,
    updatedAt: row.updated_at.toISOString(),
  };
}

function toBodyColumn(tenant: Tenant, values: PartialDocumentBody): string {
  const body = normalizeBody(values);
  const fieldErrors = validateTemplateBody(body);
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
  return JSON.stringify(toTemplateBody(body, null, tenant.today));
}

export function listTemplates(tenant: Tenant, query: PageQuery): Promise<Page<Template>> {
  return listByName(tenant, "templates", query, toTemplate);
}

export async function getTemplate(tenant: Tenant, id: string): Promise<Template> {
  const row = await tenant.db
    .selectFrom("templates")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw createNotFoundError("template");
  return toTemplate(row);
}

/** Returns the existing template when `id` is already in use. */
export async function createTemplate(
  tenant: Tenant,
  { id, type, name, body }: CreateTemplateRequest,
): Promise<Template> {
  await tenant.db
    .insertInto("templates")
    .values({
      professional_id: tenant.professionalId,
      id,
      name,
      folded_name: foldText(name),
      body: toBodyColumn(tenant, { ...body, type }),
      updated_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getTemplate(tenant, id);
}

export async function updateTemplate(
  tenant: Tenant,
  id: string,
  { name, body }: UpdateTemplateRequest,
): Promise<Template> {
  const { type } = await getTemplate(tenant, id);
  await tenant.db
    .updateTable("templates")
    .set({
      name,
      folded_name: name && foldText(name),
      body: body && toBodyColumn(tenant, { ...body, type }),
      updated_at: tenant.now,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
  return getTemplate(tenant, id);
}

/** Also removes the template from protocols. Documents that were made from it are unchanged. */
export async function deleteTemplate(tenant: Tenant, id: string): Promise<void> {
  const { numDeletedRows } = await tenant.db
    .deleteFrom("templates")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createNotFoundError("template");

  await tenant.db
    .updateTable("protocols")
    .set({ template_ids: sql`array_remove(template_ids, ${id})`, updated_at: tenant.now })
    .where("professional_id", "=", tenant.professionalId)
    .where(sql<boolean>`${id} = any(template_ids)`)
    .execute();
}
