import type { DocumentReference } from "@medplum/fhirtypes";
import { joinParts } from "@rubrica/clinical/common";
import {
  buildEntryLines,
  isPrivateEntry,
  isVoidEntry,
  type EventHistoryEntry,
} from "@rubrica/clinical/history";
import { toAttachmentResources } from "./attachments";
import { createTextDocument } from "./documents";
import { RESTRICTED_META, type BundleContext, type IdentifiedResource } from "./elements";
import { toProcedureResources } from "./procedures";

type EntryType = EventHistoryEntry["type"];
type EntryOfType<Type extends EntryType> = Extract<EventHistoryEntry, { type: Type }>;

type EventMappers = {
  [Type in EntryType]: (entry: EntryOfType<Type>, bundle: BundleContext) => IdentifiedResource[];
};

/** A DocumentReference with the entry's words. */
function toTextResources(
  entry: EventHistoryEntry,
  bundle: BundleContext,
): (DocumentReference & IdentifiedResource)[] {
  const { title, details } = buildEntryLines(entry, bundle.language);
  const text = [title, ...details].join("\n\n");
  const isWithdrawn = entry.type !== "unknown" && isVoidEntry(entry);
  return [
    {
      ...createTextDocument({ id: entry.id, title, text }, bundle),
      meta: isPrivateEntry(entry) && !isWithdrawn ? RESTRICTED_META : undefined,
      status: isWithdrawn ? "entered-in-error" : "current",
      context: { period: { start: entry.date, end: entry.date } },
    },
  ];
}

/** The author is only a name, because nothing confirms who the sender is. */
function toReplyResources(
  reply: EntryOfType<"reply">,
  bundle: BundleContext,
): IdentifiedResource[] {
  const display = joinParts([reply.senderName, reply.senderRegistration], ", ");
  const author = isVoidEntry(reply) ? [] : [{ display }];
  return toTextResources(reply, bundle).map((resource) => ({ ...resource, author }));
}

const EVENT_MAPPERS: EventMappers = {
  note: (note, bundle) => [...toTextResources(note, bundle), ...toProcedureResources(note, bundle)],
  // Observations are built from the series, which also hold BMI and eGFR.
  measurement: () => [],
  condition: toTextResources,
  allergy: toTextResources,
  medicine: toTextResources,
  attachment: toAttachmentResources,
  reply: toReplyResources,
  tooth: toTextResources,
  plan: toTextResources,
  // The Patient resource has the date of death.
  death: () => [],
  unknown: toTextResources,
};

export function toEventResources<Type extends EntryType>(
  entry: EntryOfType<Type> & { type: Type },
  bundle: BundleContext,
): IdentifiedResource[] {
  const type: Type = entry.type;
  return EVENT_MAPPERS[type](entry, bundle);
}
