import type { Profession } from "@rubrica/clinical/accounts";
import { DOCUMENT_TYPE_LABELS, type DocumentType } from "@rubrica/clinical/documents";
import { KIND_CATALOG, type DocumentKind } from "@rubrica/clinical/generalDocuments";
import type { IconName } from "../../../components/primitives/Icon";
import { useProfessional } from "../../../store/hooks";
import { suggestionsApi } from "../api";

type DocumentChoice = {
  type: DocumentType;
  kind: DocumentKind | null;
  label: string;
  description: string;
  icon: IconName;
};

function createTypeChoice(type: DocumentType, description: string, icon: IconName): DocumentChoice {
  return { type, kind: null, label: DOCUMENT_TYPE_LABELS[type], description, icon };
}

const TYPE_CHOICES = [
  createTypeChoice("prescription", "Medicines, checked as you write", "medkit-outline"),
  createTypeChoice("exam", "Laboratory tests and imaging", "flask-outline"),
  createTypeChoice("certificate", "Days of leave", "ribbon-outline"),
];

const KIND_ICONS: Record<DocumentKind, IconName> = {
  letter: "document-text-outline",
  attendance: "time-outline",
  companion: "people-outline",
  referral: "arrow-redo-outline",
  "referral-reply": "arrow-undo-outline",
  "consultation-request": "chatbubbles-outline",
  report: "reader-outline",
  "insurer-letter": "shield-checkmark-outline",
  fitness: "fitness-outline",
  consent: "create-outline",
  aftercare: "bandage-outline",
  "dental-plan": "receipt-outline",
  "travel-letter": "airplane-outline",
};

/** The kinds in `usedKinds` first, then the others of `profession`, then the rest. */
function listKindChoices(profession: Profession, usedKinds: DocumentKind[]): DocumentChoice[] {
  const orderedEntries = new Set([
    ...usedKinds.flatMap((usedKind) => KIND_CATALOG.filter(({ kind }) => kind === usedKind)),
    ...KIND_CATALOG.filter(({ professions }) => professions.includes(profession)),
    ...KIND_CATALOG,
  ]);
  return [...orderedEntries].map(({ kind, label, description }) => ({
    type: "other",
    kind,
    label,
    description,
    icon: KIND_ICONS[kind],
  }));
}

/** The three types, then the kinds. With `cachedOnly` it makes no request. */
export function useDocumentChoices({ cachedOnly = false } = {}): DocumentChoice[] {
  const { profession } = useProfessional();
  const { getSuggestions } = suggestionsApi.endpoints;
  getSuggestions.useQuerySubscription(undefined, { skip: cachedOnly });
  const { currentData } = getSuggestions.useQueryState();
  return [...TYPE_CHOICES, ...listKindChoices(profession, currentData?.kinds ?? [])];
}
