import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import type { PreviewReview } from "../hooks/usePreviewReview";

type Props = { preview: PreviewReview; context: PatientContext };

type MessageKey =
  "message" | "messageWithoutMedicines" | "messageWithoutConditions" | "messageWithoutHistory";

function getMessageKey(context: PatientContext): MessageKey {
  const isOverviewMissing = context.loadsOverview && !context.conditions;
  if (context.areMedicinesLoaded) return isOverviewMissing ? "messageWithoutConditions" : "message";
  return isOverviewMissing ? "messageWithoutHistory" : "messageWithoutMedicines";
}

export function LocalPreviewNotice({ preview, context }: Props): ReactElement | null {
  const { t } = useTranslation("wizard");
  if (preview.reviews || !preview.isDisconnected) return null;
  return (
    <AlertCard
      tone="warning"
      title={t("localPreview.title")}
      message={t(`localPreview.${getMessageKey(context)}`)}
    />
  );
}
