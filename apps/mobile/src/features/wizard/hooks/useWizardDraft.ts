import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  createInitialBody,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import type { DraftEntry } from "../../../store/outboxEntries";
import { useGetDocumentQuery } from "../../documents/api";
import {
  usePatientContext,
  type LoadQuery,
  type PatientContext,
} from "../../editors/hooks/useDocumentContext";
import { useDraft, type DraftActions, type DraftSaveStatus } from "../../sync/hooks/useDraft";
import type { WizardParams } from "../wizardSteps";
import { useExistingDraft } from "./useExistingDraft";
import { useShallowStableValue } from "./useShallowStableValue";

/** The open draft without its body. Its reference does not change with each keystroke. */
export type WizardDraft = Pick<DocumentBody, "type" | "kind"> & {
  id: string;
  replacesId: string | null;
  rejection: DraftEntry["rejection"];
  saveStatus: DraftSaveStatus;
  actions: DraftActions;
  /** The latest body, for handlers. Calling it does not subscribe to changes. */
  getBody: () => DocumentBody;
  context: PatientContext;
  /** The document that this draft replaces, once loaded. */
  original: ClinicalDocument | undefined;
};

function useBodyGetter(body: DocumentBody | undefined): WizardDraft["getBody"] {
  const bodyRef = useRef(body);
  useLayoutEffect(() => {
    bodyRef.current = body;
  });
  return useCallback(() => {
    if (!bodyRef.current) throw new Error("getBody requires an open draft");
    return bodyRef.current;
  }, []);
}

/** Opens or starts the draft that `source` describes. `draft` is null while `query` is pending. */
export function useWizardDraft(source: WizardParams): {
  draft: WizardDraft | null;
  body: DocumentBody | undefined;
  query: LoadQuery;
} {
  const { draft: entry, saveStatus, actions } = useDraft();
  const getBody = useBodyGetter(entry?.content.body);
  const draftQuery = useExistingDraft(source.draftId, actions);
  const { context, patientQuery } = usePatientContext(
    entry?.content.patientId ?? source.patientId ?? null,
  );
  const original = useGetDocumentQuery(entry?.content.replacesId ?? skipToken).currentData;

  const startNewDraft = useEffectEvent(() => {
    if (source.draftId || entry || !context) return;
    const body = source.initialBody ?? (source.choice && createInitialBody(source.choice, context));
    if (!body) return;
    actions.startDraft({
      body,
      patientId: context.patient.id,
      patientName: context.patient.name,
      templateId: null,
      protocolId: null,
      replacesId: source.replacesId ?? null,
    });
  });
  const hasContext = context !== null;
  useEffect(() => startNewDraft(), [hasContext]);

  const draft = useShallowStableValue(
    entry && context
      ? {
          id: entry.id,
          type: entry.content.body.type,
          kind: entry.content.body.kind,
          replacesId: entry.content.replacesId,
          rejection: entry.rejection,
          saveStatus,
          actions,
          getBody,
          context,
          original,
        }
      : null,
  );
  return { draft, body: entry?.content.body, query: draftQuery.error ? draftQuery : patientQuery };
}
