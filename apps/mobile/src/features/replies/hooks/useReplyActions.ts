import type { Reply } from "@rubrica/clinical/replies";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { useUpdateReplyMutation, type ReplyAction } from "../api";

type ReplyActions = {
  /** Resolves to false when the request failed, which sets `error`. */
  runAction(action: ReplyAction): Promise<boolean>;
  /** The action of the running request, or of the one that failed. */
  lastAction: ReplyAction | undefined;
  isRunning: boolean;
  error: unknown;
};

export function useReplyActions({ id, patientId, documentId }: Reply): ReplyActions {
  const { t } = useTranslation("replies");
  const [updateReply, { isLoading, error, originalArgs }] = useUpdateReplyMutation();

  async function runAction(action: ReplyAction): Promise<boolean> {
    const result = await updateReply({ reply: { id, patientId, documentId }, action });
    if (result.error) return false;
    showToast(t(`done.${action}`));
    return true;
  }

  return { runAction, lastAction: originalArgs?.action, isRunning: isLoading, error };
}
