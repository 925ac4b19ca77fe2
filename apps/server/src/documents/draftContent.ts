import { randomUUID } from "node:crypto";
import {
  normalizeBody,
  type ClinicalDocument,
  type CreateDocumentRequest,
  type DocumentBody,
  type StoredDocumentBody,
} from "@rubrica/clinical/documents";
import type { Insertable } from "kysely";
import type { DocumentTables } from "../db/tables/documents";
import { toDescriptionColumns } from "./descriptionColumns";

/** Everything about a draft that its author controls. Items carry no server-assigned fields. */
export type DraftContent = Pick<
  ClinicalDocument,
  "patientId" | "templateId" | "protocolId" | "replacesId"
> & { body: DocumentBody };

type ItemIdentity = { id: string; documentId: string; position: number };

export type ContentColumns = Pick<
  Required<Insertable<DocumentTables["documents"]>>,
  | "facts"
  | "search_text"
  | "type"
  | "kind"
  | "body"
  | "patient_id"
  | "template_id"
  | "protocol_id"
  | "replaces_id"
>;

function addItemIdentities<Item>(items: Item[], documentId: string): (Item & ItemIdentity)[] {
  return items.map((item, position) => ({ ...item, id: randomUUID(), documentId, position }));
}

function removeItemIdentities<Item>(items: (Item & Partial<ItemIdentity>)[]): Item[] {
  return items.map(
    ({ id: _id, documentId: _documentId, position: _position, ...item }) => item as Item,
  );
}

export function toDraftContent(fields: CreateDocumentRequest): DraftContent {
  const body = normalizeBody(fields);
  return {
    patientId: fields.patientId,
    templateId: fields.templateId ?? null,
    protocolId: fields.protocolId ?? null,
    replacesId: fields.replacesId ?? null,
    body: {
      ...body,
      prescriptionItems: removeItemIdentities(body.prescriptionItems),
      examItems: removeItemIdentities(body.examItems),
    },
  };
}

export function toContentColumns(documentId: string, content: DraftContent): ContentColumns {
  const { body } = content;
  const storedBody: StoredDocumentBody = {
    ...body,
    prescriptionItems: addItemIdentities(body.prescriptionItems, documentId),
    examItems: addItemIdentities(body.examItems, documentId),
  };
  return {
    type: body.type,
    kind: body.kind,
    body: JSON.stringify(storedBody),
    patient_id: content.patientId,
    template_id: content.templateId,
    protocol_id: content.protocolId,
    replaces_id: content.replacesId,
    ...toDescriptionColumns(body),
  };
}
