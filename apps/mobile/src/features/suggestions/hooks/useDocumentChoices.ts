import type { Profession } from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import { DOCUMENT_TYPE_LABELS, type DocumentType } from "@rubrica/clinical/documents";
import { KIND_CATALOG, type DocumentKind } from "@rubrica/clinical/generalDocuments";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../components/primitives/Icon";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { suggestionsApi } from "../api";

type DocumentChoice = {
  type: DocumentType;
  kind: DocumentKind | null;
  label: string;
  description: string;
  icon: IconName;
};

const TYPE_ENTRIES = [
  { type: "prescription", icon: "medkit-outline" },
  { type: "exam", icon: "flask-outline" },
  { type: "certificate", icon: "ribbon-outline" },
] as const;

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
function listKindChoices(
  profession: Profession,
  usedKinds: DocumentKind[],
  language: Language,
): DocumentChoice[] {
  const orderedEntries = new Set([
    ...usedKinds.flatMap((usedKind) => KIND_CATALOG.filter(({ kind }) => kind === usedKind)),
    ...KIND_CATALOG.filter(({ professions }) => professions.includes(profession)),
    ...KIND_CATALOG,
  ]);
  return [...orderedEntries].map(({ kind, label, description }) => ({
    type: "other",
    kind,
    label: label[language],
    description: description[language],
    icon: KIND_ICONS[kind],
  }));
}

/** The three types, then the kinds. With `cachedOnly` it makes no request. */
export function useDocumentChoices({ cachedOnly = false } = {}): DocumentChoice[] {
  const { t } = useTranslation("suggestions");
  const language = useLanguage();
  const { profession } = useProfessional();
  const { getSuggestions } = suggestionsApi.endpoints;
  getSuggestions.useQuerySubscription(undefined, { skip: cachedOnly });
  const { currentData } = getSuggestions.useQueryState();
  const typeChoices = TYPE_ENTRIES.map(({ type, icon }) => ({
    type,
    kind: null,
    label: DOCUMENT_TYPE_LABELS[type][language],
    description: t(`typeDescriptions.${type}`),
    icon,
  }));
  return [...typeChoices, ...listKindChoices(profession, currentData?.kinds ?? [], language)];
}
