import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";

export function SignAgainNotice(): ReactElement {
  return (
    <AlertCard
      tone="warning"
      title="This consent must be signed again"
      message="Its wording changed after it was signed, so that signature does not print. Have it signed again, on the screen or in ink."
    />
  );
}
