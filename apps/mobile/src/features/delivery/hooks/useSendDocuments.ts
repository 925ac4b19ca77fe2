import type { Channel } from "@rubrica/clinical/deliveries";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { useSendDocumentsMutation } from "../api";

type DocumentSending = {
  /** Resolves to true once the documents are queued, as one message for each channel. */
  sendDocuments(channels: Channel[]): Promise<boolean>;
  isSending: boolean;
  error: unknown;
};

export function useSendDocuments(
  documentIds: string[],
  patientRevision: number | undefined,
): DocumentSending {
  const [requestSend, { isLoading, error }] = useSendDocumentsMutation();
  const { idempotencyKey: keyPrefix } = useIdempotencyKey();

  async function sendDocuments(channels: Channel[]): Promise<boolean> {
    // Other channels, or an edit that may have corrected a contact, make a new request, not a retry.
    const idempotencyKey = [keyPrefix, patientRevision, ...channels].join("-");
    const result = await requestSend({ documentIds, channels, idempotencyKey });
    return !result.error;
  }

  return { sendDocuments, isSending: isLoading, error };
}
