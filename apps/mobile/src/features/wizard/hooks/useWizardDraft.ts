import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  createInitialBody,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { getDisplayName } from "@rubrica/clinical/patients";
import { applyTemplate } from "@rubrica/clinical/templates";
import { useEffect, useEffectEvent } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { useGetDocumentQuery } from "../../documents/api";
import { usePatientContext, type PatientContext } from "../../editors/hooks/usePatientContext";
import type { WizardParams } from "../wizardSteps";
import { useDraft, type DraftActions, type DraftSummary } from "./useDraft";
import { useExistingDraft } from "./useExistingDraft";

/** The open draft without its body and save status. Neither typing nor saving changes its reference. */
export type WizardDraft = DraftSummary & {
  actions: DraftActions;
  context: PatientContext;
  /** The document that this draft replaces, once loaded. */
  original: ClinicalDocument | undefined;
};

function createStartingBody(
  { initialBody, template, choice }: WizardParams,
  context: PatientContext,
): DocumentBody | undefined {
  if (template) return applyTemplate(template, context);
  return initialBody ?? (choice && createInitialBody(choice, context));
}

/** Opens or starts the draft that `source` describes. `draft` is null while `query` is pending. */
export function useWizardDraft(source: WizardParams): {
  draft: WizardDraft | null;
  query: LoadQuery;
} {
  const { summary, actions } = useDraft();
  const draftQuery = useExistingDraft(source.draftId, actions);
  const { context, patientQuery } = usePatientContext(
    summary?.patientId ?? source.patientId ?? null,
    { loadsOverview: summary?.usesOverview },
  );
  const original = useGetDocumentQuery(summary?.replacesId ?? skipToken).currentData;

  const startNewDraft = useEffectEvent(() => {
    if (source.draftId || summary || !context) return;
    const body = createStartingBody(source, context);
    if (!body) return;
    actions.startDraft({
      body,
      patientId: context.patient.id,
      patientName: getDisplayName(context.patient),
      templateId: source.template?.id ?? null,
      protocolId: null,
      replacesId: source.replacesId ?? null,
    });
  });
  const hasContext = context !== null;
  useEffect(() => startNewDraft(), [hasContext]);

  const draft = summary && context ? { ...summary, actions, context, original } : null;
  return { draft, query: draftQuery.error ? draftQuery : patientQuery };
}
