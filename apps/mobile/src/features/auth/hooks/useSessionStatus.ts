import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { clearSession, type SessionState } from "../../../store/sessionSlice";
import { useGetProfileQuery } from "../profileApi";
import { endExpiredSession, restoreSession } from "../sessionThunks";
import { usePendingSignOuts } from "./usePendingSignOuts";

/** Restores the stored session, keeps its profile current, and signs out when its token is refused. */
export function useSessionStatus(): SessionState["status"] {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  useGetProfileQuery(undefined, { skip: status !== "signedIn", selectFromResult: () => ({}) });
  usePendingSignOuts();

  useEffect(() => {
    if (status === "restoring") dispatch(restoreSession()).catch(() => dispatch(clearSession()));
    if (status === "expired") void dispatch(endExpiredSession());
  }, [dispatch, status]);

  return status;
}
