import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { useAppDispatch } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { syncEntry } from "../../sync/syncOutbox";
import { useApplyProtocolMutation } from "../api";

type ApplyRequest = { protocolId: string; blankValues: Record<string, string> };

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
  const { idempotencyKey } = useIdempotencyKey();
  const [attempt, setAttempt] = useState<{ request: ApplyRequest; error?: unknown } | null>(null);
  const pendingProtocolId = attempt && !attempt.error ? attempt.request.protocolId : null;

  function openDrafts(documentIds: string[]): void {
    if (!navigation.isFocused()) return;
    if (documentIds.length === 1) navigation.replace("DocumentWizard", { draftId: documentIds[0] });
    else navigation.replace("SignTogether", { patientId, documentIds });
  }

  async function applyProtocol(request: ApplyRequest): Promise<void> {
    if (pendingProtocolId) return;
    setAttempt({ request });
    try {
      // The patient may have been added or restored on this phone a moment ago.
      await dispatch(syncEntry(patientId));
      const { protocolId: id, blankValues } = request;
      const { documents } = await createDrafts({
        id,
        patientId,
        blankValues,
        idempotencyKey,
      }).unwrap();
      openDrafts(documents.map((document) => document.id));
    } catch (error) {
      setAttempt({ request, error });
    }
  }

  function retryRequest(): void {
    if (attempt) void applyProtocol(attempt.request);
  }

  return { applyProtocol, retryRequest, pendingProtocolId, error: attempt?.error };
}
