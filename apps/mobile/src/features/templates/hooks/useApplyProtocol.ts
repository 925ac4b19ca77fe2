import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { syncItem } from "../../sync/syncOutbox";
import { useApplyProtocolMutation } from "../protocolsApi";

type ApplyRequest = { protocolId: string; blankValues: Record<string, string> };

type Attempt = { request: ApplyRequest; idempotencyKey: string; error?: unknown };

type ProtocolApplication = {
  /** Creates the drafts, then replaces the screen with their review. */
  applyProtocol: (request: ApplyRequest) => Promise<void>;
  retryRequest: () => void;
  pendingProtocolId: string | null;
  error: unknown;
};

export function useApplyProtocol(patientId: string): ProtocolApplication {
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const [createDrafts] = useApplyProtocolMutation();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const pendingProtocolId = attempt && !attempt.error ? attempt.request.protocolId : null;

  function openDrafts(documentIds: string[]): void {
    if (!navigation.isFocused()) return;
    if (documentIds.length === 1) navigation.replace("DocumentWizard", { draftId: documentIds[0] });
    else navigation.replace("SignTogether", { patientId, documentIds });
  }

  async function applyProtocol(request: ApplyRequest): Promise<void> {
    if (pendingProtocolId) return;
    // A corrected blank is a new request. The old key would return drafts with the old value.
    const isRetry = attempt && shallowEqual(attempt.request.blankValues, request.blankValues);
    const idempotencyKey = isRetry ? attempt.idempotencyKey : randomUUID();
    setAttempt({ request, idempotencyKey });
    try {
      // The patient may have been added or restored on this phone a moment ago.
      await dispatch(syncItem(patientId));
      const { protocolId: id, blankValues } = request;
      const { documents } = await createDrafts({
        id,
        patientId,
        blankValues,
        idempotencyKey,
      }).unwrap();
      openDrafts(documents.map((document) => document.id));
    } catch (error) {
      setAttempt({ request, idempotencyKey, error });
    }
  }

  function retryRequest(): void {
    if (attempt) void applyProtocol(attempt.request);
  }

  return { applyProtocol, retryRequest, pendingProtocolId, error: attempt?.error };
}
