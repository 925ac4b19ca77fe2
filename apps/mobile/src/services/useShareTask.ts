import { useState } from "react";
import { isRequestError, type RequestError } from "../api/errors";

export type ShareState = { isSharing: boolean; error: RequestError | null };

type ShareTask = ShareState & { runShareTask(task: () => Promise<void>): Promise<void> };

/** Tracks one share. A native error, whose text is not for users, is reported as `failureMessage`. */
export function useShareTask(failureMessage: string): ShareTask {
  const [state, setState] = useState<ShareState>({ isSharing: false, error: null });

  async function runShareTask(task: () => Promise<void>): Promise<void> {
    setState({ isSharing: true, error: null });
    try {
      await task();
      setState({ isSharing: false, error: null });
    } catch (error) {
      const nativeError = { status: null, code: "share_failed", message: failureMessage };
      setState({ isSharing: false, error: isRequestError(error) ? error : nativeError });
    }
  }

  return { ...state, runShareTask };
}
