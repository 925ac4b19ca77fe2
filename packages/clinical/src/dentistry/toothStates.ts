import { z } from "zod";
import { defineSchemaMessage, idSchema, timestampSchema, toothSetSchema } from "../common";
import { isPlanActive, type TreatmentPlan } from "./treatmentPlan";

export const markTeethSchema = z.object({
  id: idSchema,
  teeth: toothSetSchema.min(
    1,
    defineSchemaMessage({
      en: "Choose at least one tooth.",
      "pt-BR": "Escolha ao menos um dente.",
    }),
  ),
  /** False undoes an earlier mark or extraction. */
  isMissing: z.boolean(),
  /** For a mark made offline. The latest mark of a tooth stands. Defaults to the present. */
  writtenAt: timestampSchema.optional(),
});
export type MarkTeethRequest = z.output<typeof markTeethSchema>;

/** What one history entry says about its teeth. */
const toothReferenceSchema = z.object({
  /** The entry's id. */
  id: z.uuid(),
  teeth: z.array(z.string()),
  effect: z.enum(["recorded", "treated", "extracted", "missing", "present"]),
});
export type ToothReference = z.output<typeof toothReferenceSchema>;
type ToothEffect = ToothReference["effect"];

const toothStateSchema = z.object({
  tooth: z.string(),
  /** An active plan has an open row for it. */
  isPlanned: z.boolean(),
  /** It has a procedure note. */
  isTreated: z.boolean(),
  isMissing: z.boolean(),
  /** It has a note, a file or a document. */
  hasRecords: z.boolean(),
});
export type ToothState = z.output<typeof toothStateSchema>;

export const dentalChartSchema = z.object({
  /** In FDI order. A tooth that no entry names is left out. */
  teeth: z.array(toothStateSchema),
  /** What `teeth` is derived from, so that a phone can add its unsynced work. */
  references: z.array(toothReferenceSchema),
});
export type DentalChart = z.output<typeof dentalChartSchema>;

const STATE_CHANGES: Record<ToothEffect, Partial<ToothState>> = {
  recorded: { hasRecords: true },
  treated: { hasRecords: true, isTreated: true },
  extracted: { hasRecords: true, isTreated: true, isMissing: true },
  missing: { isMissing: true },
  present: { isMissing: false },
};

type EffectFacts = {
  type: string;
  category?: string | null;
  isExtraction?: boolean | null;
  isMissing?: boolean | null;
};

export function getToothEffect(facts: EffectFacts): ToothEffect {
  if (facts.type === "tooth") return facts.isMissing ? "missing" : "present";
  if (facts.type !== "note" || facts.category !== "procedure") return "recorded";
  return facts.isExtraction ? "extracted" : "treated";
}

function createToothState(tooth: string): ToothState {
  return { tooth, isPlanned: false, isTreated: false, isMissing: false, hasRecords: false };
}

/** `references` are in order of writing, so the latest word on a tooth's presence stands. */
export function deriveToothStates(
  references: ToothReference[],
  plans: TreatmentPlan[],
): ToothState[] {
  const statesByTooth = new Map<string, ToothState>();
  function updateStates(teeth: string[], changes: Partial<ToothState>): void {
    for (const tooth of teeth) {
      const state = statesByTooth.get(tooth) ?? createToothState(tooth);
      statesByTooth.set(tooth, { ...state, ...changes });
    }
  }

  for (const { teeth, effect } of references) updateStates(teeth, STATE_CHANGES[effect]);
  for (const { teeth, tick } of plans.filter(isPlanActive).flatMap(({ rows }) => rows))
    if (!tick) updateStates(teeth, { isPlanned: true });
  return [...statesByTooth.values()].sort(
    (first, second) => Number(first.tooth) - Number(second.tooth),
  );
}
