import { createContext, use, useId, useState, type ReactElement, type ReactNode } from "react";

type LastFocus = { fieldId: string | null; setFieldId: (fieldId: string) => void };

const LastFocusContext = createContext<LastFocus | null>(null);

/** Remembers which field of a form had the focus last, also after that field loses it. */
export function LastFocusProvider({ children }: { children: ReactNode }): ReactElement {
  const [fieldId, setFieldId] = useState<string | null>(null);
  return <LastFocusContext value={{ fieldId, setFieldId }}>{children}</LastFocusContext>;
}

/** With `isInitial`, the calling field counts as the last one until any field is focused. */
export function useLastFocus(isInitial: boolean): {
  hadFocusLast: boolean;
  recordFocus: () => void;
} {
  const ownId = useId();
  const lastFocus = use(LastFocusContext);
  if (!lastFocus) throw new Error("useLastFocus requires a LastFocusProvider");
  return {
    hadFocusLast: lastFocus.fieldId === null ? isInitial : lastFocus.fieldId === ownId,
    recordFocus: () => lastFocus.setFieldId(ownId),
  };
}
