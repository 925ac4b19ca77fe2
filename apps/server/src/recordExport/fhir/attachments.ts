import { ATTACHMENT_TYPE_LABELS, getAttachmentPath } from "@rubrica/clinical/attachments";
import { joinParts } from "@rubrica/clinical/common";
import { describeHistoryEntry, type AttachmentHistoryEntry } from "@rubrica/clinical/history";
import type { BundleContext, IdentifiedResource } from "./elements";

/** Refers to the file by its API address, which takes the professional's token. */
export function toAttachmentResources(
  entry: AttachmentHistoryEntry,
  { patientId, patient, practitioner, publicUrl, language }: BundleContext,
): IdentifiedResource[] {
  const { id, date, mediaType, byteCount } = entry;
  const { label, summary } = describeHistoryEntry(entry, language);
  const url = publicUrl + getAttachmentPath(patientId, id);
  return [
    {
      resourceType: "DocumentReference",
      id,
      status: "current",
      type: { text: ATTACHMENT_TYPE_LABELS[mediaType][language] },
      subject: patient,
      author: entry.isFromReply ? [{ display: entry.title }] : [practitioner],
      description: joinParts([label, summary]),
      content: [{ attachment: { contentType: mediaType, url, size: byteCount, title: label } }],
      context: { period: { start: date, end: date } },
    },
  ];
}
