import { isDeepStrictEqual } from "node:util";
import {
  copyBody,
  type ClinicalDocument,
  type CreateDocumentRequest,
  type UpdateDocumentRequest,
} from "@rubrica/clinical/documents";
import { sql } from "kysely";
import { assertWithinQuota, DRAFT_QUOTA } from "../capacity/quotas";
import {
  createConflictError,
  createNotFoundError,
  createStaleRevisionError,
} from "../common/errors";
import { getZonedDate } from "../common/timeZones";
import { getWritingTime } from "../common/writingTime";
import { precompileQuery, type BindValue } from "../db/precompiledQuery";
import type { Tenant } from "../db/tenantScope";
import { getPatient, lockPatient } from "../patients/queries";
import { loadDocumentContext } from "./documentContext";
import { toContentColumns, toDraftContent, type ContentColumns } from "./draftContent";
import { checkReferences } from "./draftReferences";
import { bindConditionsAgreement, bindSignature, clearOutdatedConsents } from "./patientConsents";
import { DOCUMENT_COLUMNS, findDocument, getDocument, lockDocument, toDocument } from "./queries";
import { assertDraft, assertIssuable } from "./stateChecks";
import { copyTemplateFields } from "./templateFields";

function requireSamePatient(document: ClinicalDocument, patientId: string): ClinicalDocument {
  if (document.patientId === patientId) return document;
  throw createConflictError("id_in_use", {
    en: "Already saved as another patient's document.",
    "pt-BR": "Já foi salvo como documento de outro paciente.",
  });
}

/** Returns the existing document when `request.id` is already in use for the same patient. */
export async function createDraft(
  tenant: Tenant,
  request: CreateDocumentRequest,
): Promise<ClinicalDocument> {
  const patient = await lockPatient(tenant, request.patientId);
  const existingDocument = await findDocument(tenant, request.id);
  if (existingDocument) return requireSamePatient(existingDocument, patient.id);

  assertIssuable(patient, request.type);
  await assertWithinQuota(tenant, DRAFT_QUOTA, request.id);
  const sentContent = await copyTemplateFields(tenant, toDraftContent(request), request);
  const agreedContent = await bindConditionsAgreement(tenant, sentContent, request);
  const content = await bindSignature(tenant, agreedContent, request);
  await checkReferences(tenant, content);

  const writtenAt = getWritingTime(request.writtenAt, tenant.now);
  const row = await tenant.db
    .insertInto("documents")
    .values({
      ...toContentColumns(request.id, content),
      professional_id: tenant.professionalId,
      id: request.id,
      sort_at: writtenAt,
      calendar_date: getZonedDate(writtenAt, tenant.timeZone),
      conflict_copy_at: request.conflictCopyAt
        ? getWritingTime(request.conflictCopyAt, tenant.now)
        : null,
      created_at: tenant.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(DOCUMENT_COLUMNS)
    .executeTakeFirst();
  if (row) return toDocument(row, tenant.language);
  return requireSamePatient(await getDocument(tenant, request.id), patient.id);
}

const queryDraftUpdate = precompileQuery(
  ({ db, professionalId }, bind: BindValue<ContentColumns & { id: string }>) =>
    db
      .updateTable("documents")
      .set({
        revision: sql<number>`revision + 1`,
        type: bind("type"),
        kind: bind("kind"),
        body: bind("body"),
        patient_id: bind("patient_id"),
        template_id: bind("template_id"),
        protocol_id: bind("protocol_id"),
        replaces_id: bind("replaces_id"),
        facts: bind("facts"),
        search_text: bind("search_text"),
      } satisfies Record<keyof ContentColumns | "revision", unknown>)
      .where("professional_id", "=", professionalId)
      .where("id", "=", bind("id"))
      .returning(DOCUMENT_COLUMNS),
);

export async function updateDraft(
  tenant: Tenant,
  id: string,
  { revision, ...changes }: UpdateDocumentRequest,
): Promise<ClinicalDocument> {
  const draft = await lockDocument(tenant, id);
  assertDraft(draft);

  const storedContent = toDraftContent(draft);
  const changedContent = toDraftContent({ ...draft, ...changes });
  const content = await bindConditionsAgreement(tenant, changedContent, changes);
  // Also covers a retry whose first response was lost, although its revision is stale.
  if (isDeepStrictEqual(content, storedContent)) return draft;
  if (revision !== draft.revision) throw createStaleRevisionError("draft");

  if (content.patientId !== draft.patientId) await lockPatient(tenant, content.patientId);
  await checkReferences(tenant, content, storedContent);
  const namedContent = await copyTemplateFields(tenant, content, changes, storedContent);
  const clearedContent = clearOutdatedConsents(namedContent, storedContent, changes);
  const boundContent = await bindSignature(tenant, clearedContent, changes, storedContent);

  const [row] = await queryDraftUpdate(tenant, { id, ...toContentColumns(id, boundContent) });
  if (!row) throw createNotFoundError("document");
  return toDocument(row, tenant.language);
}

/** With a `revision`, a draft that has changed since then is kept. */
export async function deleteDraft(tenant: Tenant, id: string, revision?: number): Promise<void> {
  const draft = await lockDocument(tenant, id);
  assertDraft(draft);
  if (revision !== undefined && revision !== draft.revision)
    throw createStaleRevisionError("draft");

  await tenant.db
    .deleteFrom("documents")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", id)
    .execute();
}

export async function duplicateDocument(
  tenant: Tenant,
  sourceId: string,
  draftId: string,
): Promise<ClinicalDocument> {
  const source = await getDocument(tenant, sourceId);
  const { body, patientId } = toDraftContent(source);
  const context = await loadDocumentContext(tenant, await getPatient(tenant, patientId), []);
  return createDraft(tenant, { ...copyBody(body, context, source.date), id: draftId, patientId });
}
