import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useAppSelector } from "../../../store/hooks";

/** For a form that keeps its text as it is typed. */
export function StorageFailureNotice(): ReactElement | null {
  if (!useAppSelector(({ outbox }) => outbox.hasStorageFailure)) return null;
  return (
    <AlertCard
      tone="danger"
      title="This phone cannot keep your text"
      message="Free some space, or save it while connected."
    />
  );
}
