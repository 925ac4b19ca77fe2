import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { sendPendingSignOuts } from "../pendingSignOuts";

const RETRY_INTERVAL_MS = 5000;

/** At launch and after each sign-out, sends the pending sign-outs until the server has them all. */
export function usePendingSignOuts(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);

  useEffect(() => {
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendAndRetry(): Promise<void> {
      const isComplete = await dispatch(sendPendingSignOuts()).catch(() => false);
      if (!isComplete && !isStopped) retryTimer = setTimeout(sendAndRetry, RETRY_INTERVAL_MS);
    }

    void sendAndRetry();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch, token]);
}
