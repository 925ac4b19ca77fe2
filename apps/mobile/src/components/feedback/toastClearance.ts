import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useId, useSyncExternalStore } from "react";

/** Points to keep clear at the bottom, or "top" where the main button scrolls with the content. */
type Clearance = number | "top";

/** The clearances of the focused screen, by the id of the component that asks for each. */
const clearances = new Map<string, Clearance>();
const listeners = new Set<() => void>();

function setClearance(id: string, clearance: Clearance | null): void {
  if (clearance === null) clearances.delete(id);
  else clearances.set(id, clearance);
  for (const listener of listeners) listener();
}

function subscribeToClearances(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Heights add up, since floating buttons sit above their screen's footer. */
function getTotalClearance(): Clearance {
  let totalHeight = 0;
  for (const clearance of clearances.values()) {
    if (clearance === "top") return "top";
    totalHeight += clearance;
  }
  return totalHeight;
}

/** Keeps toasts off the caller's buttons while its screen is focused. */
export function useToastClearance(clearance: Clearance): void {
  const id = useId();
  // Undefined outside the navigator, as on the lock screen.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!navigation || navigation.isFocused()) setClearance(id, clearance);
    const unsubscribeFocus = navigation?.addListener("focus", () => setClearance(id, clearance));
    const unsubscribeBlur = navigation?.addListener("blur", () => setClearance(id, null));
    return () => {
      unsubscribeFocus?.();
      unsubscribeBlur?.();
      setClearance(id, null);
    };
  }, [id, navigation, clearance]);
}

export function useTotalToastClearance(): Clearance {
  return useSyncExternalStore(subscribeToClearances, getTotalClearance);
}
