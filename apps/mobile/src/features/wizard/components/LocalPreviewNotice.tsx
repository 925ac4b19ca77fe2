import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import type { PreviewReview } from "../hooks/usePreviewReview";

type Props = { preview: PreviewReview; context: PatientContext };

export function LocalPreviewNotice({ preview, context }: Props): ReactElement | null {
  if (preview.reviews || !preview.isDisconnected) return null;
  const medicinesNote = context.areMedicinesLoaded
    ? ""
    : ", without the patient's current medicines";
  return (
    <AlertCard
      tone="warning"
      title="Alerts have not been checked"
      message={`This preview was made on this phone${medicinesNote}. It updates when you reconnect.`}
    />
  );
}
