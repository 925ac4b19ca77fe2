import { isDeepStrictEqual } from "node:util";
import {
  foldText,
  type LocalizedFieldErrors,
  type Page,
  type PageQuery,
} from "@rubrica/clinical/common";
import {
  normalizeBody,
  toTemplateBody,
  validateTemplateBody,
  type DocumentBody,
  type DocumentType,
  type PartialDocumentBody,
} from "@rubrica/clinical/documents";
import {
  validateTemplateContent,
  type CreateTemplateRequest,
  type Template,
  type UpdateTemplateRequest,
} from "@rubrica/clinical/templates";
import { sql, type Selectable } from "kysely";
import { assertWithinQuota, TEMPLATE_QUOTA } from "../capacity/quotas";
import {
  createNotFoundError,
  createStaleRevisionError,
  createValidationError,
} from "../common/errors";
import type { TemplateTables } from "../db/tables/templates";
import type { Tenant } from "../db/tenantScope";
import { listByName } from "./listByName";

function toTemplate(row: Selectable<TemplateTables["templates"]>): Template {
  return {
    id: row.id,
    professionalId: row.professional_id,
    type: row.body.type,
    name: row.name,
    body: row.body,
    isPinned: row.is_pinned,
    revision: row.revision,
    updatedAt: row.updated_at.toISOString(),
  };
}

function assertNoErrors(fieldErrors: LocalizedFieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

function assertPinnable(type: DocumentType): void {
  if (type === "other") return;
  throw createValidationError({
    isPinned: {
      en: "Only a general document's template can be pinned.",
      "pt-BR": "Só o modelo de um documento geral pode ser fixado.",
    },
  });
}

function toStoredBody(tenant: Tenant, values: PartialDocumentBody): DocumentBody {
  const body = normalizeBody(values);
  // Checked first as sent, because the conversion would silently drop an unknown field.
  assertNoErrors(validateTemplateBody(body));
  const storedBody = toTemplateBody(body, tenant.today);
  assertNoErrors(validateTemplateContent(storedBody));
  return storedBody;
}

function mergeBody(
  body: DocumentBody,
  changes: NonNullable<UpdateTemplateRequest["body"]>,
): DocumentBody {
  const mergedBody = normalizeBody({ ...body, ...changes });
  const keptFields = mergedBody.kind === body.kind ? body.fields : {};
  return { ...mergedBody, fields: { ...keptFields, ...changes.fields } };
}

export function listTemplates(tenant: Tenant, query: PageQuery): Promise<Page<Template>> {
  return listByName(tenant, "templates", query, toTemplate);
}

export async function getTemplate(
  tenant: Tenant,
  id: string,
  { forUpdate = false } = {},
): Promise<Template> {
  const row = await tenant.db
    .selectFrom("templates")
    .selectAll()
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .$if(forUpdate, (select) => select.forUpdate())
    .executeTakeFirst();
  if (!row) throw createNotFoundError("template");
  return toTemplate(row);
}

/** Returns the existing template when `id` is already in use. */
export async function createTemplate(
  tenant: Tenant,
  { id, type, name, body, isPinned = false }: CreateTemplateRequest,
): Promise<Template> {
  if (isPinned) assertPinnable(type);
  await assertWithinQuota(tenant, TEMPLATE_QUOTA, id);
  await tenant.db
    .insertInto("templates")
    .values({
      professional_id: tenant.professionalId,
      id,
      name,
      folded_name: foldText(name),
      body: JSON.stringify(toStoredBody(tenant, { ...body, type })),
      is_pinned: isPinned,
      updated_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getTemplate(tenant, id);
}

export async function updateTemplate(
  tenant: Tenant,
  id: string,
  { revision, ...changes }: UpdateTemplateRequest,
): Promise<Template> {
  const template = await getTemplate(tenant, id, { forUpdate: true });
  const name = changes.name ?? template.name;
  const isPinned = changes.isPinned ?? template.isPinned;
  if (isPinned) assertPinnable(template.type);
  const body = changes.body
    ? toStoredBody(tenant, mergeBody(template.body, changes.body))
    : template.body;
  // Also covers a retry whose first response was lost, although its revision is stale.
  if (isDeepStrictEqual({ ...template, name, body, isPinned }, template)) return template;
  if (revision !== undefined && revision !== template.revision)
    throw createStaleRevisionError("template");

  await tenant.db
    .updateTable("templates")
    .set({
      name,
      folded_name: foldText(name),
      body: JSON.stringify(body),
      is_pinned: isPinned,
      revision: template.revision + 1,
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
    .set({
      template_ids: sql`array_remove(template_ids, ${id})`,
      revision: sql`revision + 1`,
      updated_at: tenant.now,
    })
    .where("professional_id", "=", tenant.professionalId)
    .where(sql<boolean>`${id} = any(template_ids)`)
    .execute();
}
