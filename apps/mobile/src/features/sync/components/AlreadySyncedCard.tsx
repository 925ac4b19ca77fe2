import type { ReactElement } from "react";
import { StateCard } from "../../../components/feedback/StateCard";

/** For a screen whose item was uploaded while it was open. */
export function AlreadySyncedCard(): ReactElement {
  return (
    <StateCard
      icon="cloud-done-outline"
      title="Nothing left to move"
      message="This work is on its way to the patient's record."
    />
  );
}
