import { allergyDefinition } from "./types/allergy";
import { attachmentDefinition } from "./types/attachment";
import { conditionDefinition } from "./types/condition";
import { deathDefinition } from "./types/death";
import { measurementDefinition } from "./types/measurement";
import { medicineDefinition } from "./types/medicine";
import { noteDefinition } from "./types/note";
import { planDefinition } from "./types/plan";
import { replyDefinition } from "./types/reply";
import { toothDefinition } from "./types/tooth";

/** Keyed by the `type` of each definition's facts. */
export const EVENT_DEFINITIONS = {
  note: noteDefinition,
  measurement: measurementDefinition,
  condition: conditionDefinition,
  allergy: allergyDefinition,
  medicine: medicineDefinition,
  attachment: attachmentDefinition,
  reply: replyDefinition,
  tooth: toothDefinition,
  plan: planDefinition,
  death: deathDefinition,
};

export type EventType = keyof typeof EVENT_DEFINITIONS;

export const EVENT_TYPES = Object.values(EVENT_DEFINITIONS).map(
  ({ factsSchema }): EventType => factsSchema.shape.type.value,
);
