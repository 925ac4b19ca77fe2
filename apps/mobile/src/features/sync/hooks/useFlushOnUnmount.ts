import { t } from "i18next";
import { useEffect } from "react";
import { showToast } from "../../../components/feedback/Toast";
import type { AppThunk } from "../../../store/createStore";
import { flushStorage } from "../../../store/flushStorage";
import { useAppDispatch } from "../../../store/hooks";

function flushAndAnnounceFailure(): AppThunk {
  return async (dispatch, getState) => {
    const wasFailureShown = getState().outbox.hasStorageFailure;
    await dispatch(flushStorage());
    if (getState().outbox.hasStorageFailure && !wasFailureShown)
      showToast(t("errors.storage", { ns: "sync" }), "error");
  };
}

/** Stores the last keystrokes as a form is left. It can no longer show a failure, so a toast does. */
export function useFlushOnUnmount(): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(flushAndAnnounceFailure()), [dispatch]);
}
