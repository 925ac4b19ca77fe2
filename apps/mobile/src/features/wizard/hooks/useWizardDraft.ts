import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  createInitialBody,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import type { DraftItem } from "../../../store/outboxItems";
import { useGetDocumentQuery } from "../../documents/api";
import { usePatientContext, type PatientContext } from "../../editors/hooks/usePatientContext";
import type { WizardParams } from "../wizardSteps";
import { useDraft, type DraftActions, type DraftSaveStatus } from "./useDraft";
import { useExistingDraft } from "./useExistingDraft";
import { useShallowStableValue } from "./useShallowStableValue";

/** The open draft without its body. Its reference does not change with each keystroke. */
export type WizardDraft = Pick<DocumentBody, "type" | "kind"> & {
  id: string;
  replacesId: string | null;
  rejection: DraftItem["rejection"];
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
  const { draft: item, saveStatus, actions } = useDraft();
  const getBody = useBodyGetter(item?.content.body);
  const draftQuery = useExistingDraft(source.draftId, actions);
  const { context, patientQuery } = usePatientContext(
    item?.content.patientId ?? source.patientId ?? null,
  );
  const original = useGetDocumentQuery(item?.content.replacesId ?? skipToken).currentData;

  const startNewDraft = useEffectEvent(() => {
    if (source.draftId || item || !context) return;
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
    item && context
      ? {
          id: item.id,
          type: item.content.body.type,
          kind: item.content.body.kind,
          replacesId: item.content.replacesId,
          rejection: item.rejection,
          saveStatus,
          actions,
          getBody,
          context,
          original,
        }
      : null,
  );
  return { draft, body: item?.content.body, query: draftQuery.error ? draftQuery : patientQuery };
}
