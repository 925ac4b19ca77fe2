import type { ReactElement, ReactNode } from "react";
import { getErrorMessage } from "../api/errors";
import { AlertCard } from "./AlertCard";

type Props = { error: unknown; children: ReactNode };

/** For an error that passes `isUsedIdError`. `children` offer ways to store the correction. */
export function AlreadySavedCard({ error, children }: Props): ReactElement {
  return (
    <AlertCard tone="warning" title="Your first save went through" message={getErrorMessage(error)}>
      {children}
    </AlertCard>
  );
}
