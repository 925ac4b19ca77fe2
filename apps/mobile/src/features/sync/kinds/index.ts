import type { OutboxKind } from "../../../store/outboxItems";
import { amendmentKind } from "./amendment";
import { conditionKind } from "./condition";
import { conflictNoticeKind } from "./conflictNotice";
import { draftKind } from "./draft";
import type { OutboxKindDefinition } from "./kindDefinition";
import { measurementKind } from "./measurement";
import { noteKind } from "./note";
import { patientKind } from "./patient";
import { pdfKind } from "./pdf";
import { planMarkKind } from "./planMark";
import { planTickKind } from "./planTick";
import { toothMarkKind } from "./toothMark";
import { visitKind } from "./visit";

const KIND_DEFINITIONS: { [Kind in OutboxKind]: OutboxKindDefinition<Kind> } = {
  amendment: amendmentKind,
  condition: conditionKind,
  conflictNotice: conflictNoticeKind,
  draft: draftKind,
  measurement: measurementKind,
  note: noteKind,
  patient: patientKind,
  pdf: pdfKind,
  planMark: planMarkKind,
  planTick: planTickKind,
  toothMark: toothMarkKind,
  visit: visitKind,
};

export const OUTBOX_KINDS = Object.keys(KIND_DEFINITIONS) as OutboxKind[];

export function getOutboxKindDefinition<Kind extends OutboxKind>(
  kind: Kind,
): OutboxKindDefinition<Kind> {
  return KIND_DEFINITIONS[kind];
}
