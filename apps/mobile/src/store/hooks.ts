import type { Professional } from "@rubrica/clinical/accounts";
import type { CalendarDate } from "@rubrica/clinical/common";
import { useSyncExternalStore } from "react";
import { useDispatch, useSelector } from "react-redux";
import { subscribeToAppState } from "../utils/subscribeToAppState";
import { getZonedDate } from "../utils/zonedTime";
import type { AppDispatch, RootState } from "./createStore";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connectivity.isOffline);
}

export function useProfessional(): Professional {
  const professional = useAppSelector((state) => state.session.professional);
  if (!professional) throw new Error("useProfessional requires a signed-in session");
  return professional;
}

/** Today in the professional's time zone, which may differ from the phone's. */
export function useToday(): CalendarDate {
  const { utcOffsetMinutes } = useProfessional();
  // A snapshot is read at every render, where a plain expression would be memoised.
  return useSyncExternalStore(subscribeToAppState, () =>
    getZonedDate(new Date().toISOString(), utcOffsetMinutes),
  );
}
