import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";

export function StarterNotice(): ReactElement {
  return (
    <AlertCard
      tone="warning"
      title="Wording to review"
      message="No clinician has reviewed this starter text. Read it and adapt it before you use it."
    />
  );
}
