import type { Channel } from "@rubrica/clinical/deliveries";
import { useState } from "react";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { useSendDocumentMutation } from "../api";

type SendState = { isSending: boolean; error: unknown };

type DocumentSending = SendState & {
  /** Resolves to true once every document is queued. A retry sends only the remaining ones. */
  sendDocuments(channels: Channel[]): Promise<boolean>;
};

export function useSendDocuments(documentIds: string[]): DocumentSending {
  const [sendDocument] = useSendDocumentMutation();
  const { idempotencyKey: keyPrefix } = useIdempotencyKey();
  const [state, setState] = useState<SendState>({ isSending: false, error: null });

  async function sendDocuments(channels: Channel[]): Promise<boolean> {
    // A different choice of channels is a new request, not a retry.
    const idempotencyKey = [keyPrefix, ...channels].join("-");
    setState({ isSending: true, error: null });
    try {
      await Promise.all(
        documentIds.map((documentId) =>
          sendDocument({ documentId, channels, idempotencyKey }).unwrap(),
        ),
      );
    } catch (error) {
      setState({ isSending: false, error });
      return false;
    }
    setState({ isSending: false, error: null });
    return true;
  }

  return { ...state, sendDocuments };
}
