import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { listRowIds, type RowIds } from "./patientRows";
import type { MergedRowIds } from "./queries";

type DocumentRow = { id: string; replaces_id: string | null; status: string; item_ids: string[] };
/** `subject_id` is the document, course or condition that the row acts on. */
type DependentRow = { id: string; subject_id: string | null };

export type RowSplit = {
  /** What an undo gives back to the duplicate. */
  returningIds: RowIds;
  /** The documents and events that were added or issued after the merge. */
  laterEntryIds: string[];
  /** The allergies that were added with a later stop of one of the duplicate's medicines. */
  returningAllergies: string[];
};

const ITEM_IDS_SQL = sql<string[]>`jsonb_path_query_array(body, '$.prescriptionItems[*].id')`;

/** The file of an accepted reply has the id of its event, and belongs to the letter. */
const EVENT_SUBJECT_SQL = sql<string | null>`coalesce(
  details ->> 'answersId', details ->> 'courseId', details ->> 'conditionId',
  details ->> 'planId', details -> 'planRow' ->> 'firstPlanId',
  (SELECT document_id::text FROM reply_files JOIN replies ON replies.id = reply_id
    WHERE reply_files.professional_id = history_events.professional_id
      AND replies.professional_id = history_events.professional_id
      AND reply_files.id = history_events.id))`;

/** Every version of a document goes where its first version goes. */
function listReturningDocuments(documents: DocumentRow[], ownIds: Set<string>): DocumentRow[] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  return documents.filter((document) => {
    let firstVersion = document;
    while (firstVersion.replaces_id) {
      const original = documentsById.get(firstVersion.replaces_id);
      if (!original) break;
      firstVersion = original;
    }
    return ownIds.has(firstVersion.id);
  });
}

/**
 * The duplicate gets back its own rows, and the later ones that only act on them, such as a stop, a
 * correction or an answer. Its draft that was issued since was signed for the kept record, and stays.
 */
export async function splitRows(
  tenant: Tenant,
  patientId: string,
  { kept, duplicate, draftIds }: MergedRowIds,
): Promise<RowSplit> {
  const { db, professionalId } = tenant;
  const isOfPatient = sql<boolean>`professional_id = ${professionalId} AND patient_id = ${patientId}`;
  const [currentIds, documents, events, actions] = await Promise.all([
    listRowIds(tenant, patientId),
    db
      .selectFrom("documents")
      .select(["id", "replaces_id", "status", ITEM_IDS_SQL.as("item_ids")])
      .where(isOfPatient)
      .execute(),
    db
      .selectFrom("history_events")
      .select(["id", EVENT_SUBJECT_SQL.as("subject_id")])
      .where(isOfPatient)
      .execute(),
    db
      .selectFrom("medicine_actions")
      .select(["id", "course_id as subject_id", "added_allergies", "undone_at"])
      .where(isOfPatient)
      .execute(),
  ]);

  const earlierIds = new Set([kept, duplicate].flatMap((ids) => Object.values(ids).flat()));
  const ownDocumentIds = new Set(duplicate.documents);
  const earlierDraftIds = new Set(draftIds);
  for (const { id, status } of documents) {
    if (status === "draft" || !earlierDraftIds.has(id)) continue;
    earlierIds.delete(id);
    ownDocumentIds.delete(id);
  }

  const returningDocuments = listReturningDocuments(documents, ownDocumentIds);
  const subjectIds = new Set([
    ...returningDocuments.flatMap(({ id, item_ids: itemIds }) => [id, ...itemIds]),
    ...(duplicate.outside_medicines ?? []),
    ...(duplicate.conditions ?? []),
  ]);
  function listFollowingRows<Row extends DependentRow>(rows: Row[]): Row[] {
    return rows.filter((row) => !earlierIds.has(row.id) && subjectIds.has(row.subject_id ?? ""));
  }
  function addIds(ownIds: string[] = [], rows: DependentRow[]): string[] {
    return [...ownIds, ...listFollowingRows(rows).map(({ id }) => id)];
  }

  const documentIds = returningDocuments.map(({ id }) => id);
  return {
    returningIds: {
      ...duplicate,
      documents: documentIds,
      answer_requests: documentIds,
      history_events: addIds(duplicate.history_events, events),
      // A file has the id of its event.
      attachments: addIds(duplicate.attachments, events),
      medicine_actions: addIds(duplicate.medicine_actions, actions),
      renewal_dismissals: currentIds.renewal_dismissals?.filter((id) => subjectIds.has(id)),
    },
    laterEntryIds: [...documents, ...events]
      .map(({ id }) => id)
      .filter((id) => !earlierIds.has(id)),
    returningAllergies: listFollowingRows(actions).flatMap((action) =>
      action.undone_at ? [] : action.added_allergies,
    ),
  };
}
