import { documentKindSchema, type DocumentKind } from "./content";
import type { FieldDefinition, KindDefinition } from "./definition";
import { aftercare } from "./kinds/aftercare";
import { attendance } from "./kinds/attendance";
import { companion } from "./kinds/companion";
import { consent } from "./kinds/consent";
import { consultationRequest } from "./kinds/consultationRequest";
import { dentalPlan } from "./kinds/dentalPlan";
import { fitness } from "./kinds/fitness";
import { insurerLetter } from "./kinds/insurerLetter";
import { letter } from "./kinds/letter";
import { referral } from "./kinds/referral";
import { referralReply } from "./kinds/referralReply";
import { report } from "./kinds/report";
import { travelLetter } from "./kinds/travelLetter";

const DEFINITIONS: Record<DocumentKind, KindDefinition> = {
  letter,
  attendance,
  companion,
  referral,
  "referral-reply": referralReply,
  "consultation-request": consultationRequest,
  report,
  "insurer-letter": insurerLetter,
  fitness,
  consent,
  aftercare,
  "dental-plan": dentalPlan,
  "travel-letter": travelLetter,
};

export const KIND_CATALOG = documentKindSchema.options.map((kind) => {
  const { label, description, professions } = DEFINITIONS[kind];
  return { kind, label, description, professions };
});

/** A null `kind` is the plain letter. */
export function getKindDefinition(kind: DocumentKind | null): KindDefinition {
  return DEFINITIONS[kind ?? "letter"];
}

export function listKindFields(kind: DocumentKind | null): FieldDefinition[] {
  return getKindDefinition(kind).cards.flatMap((card) => card.fields);
}
