import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";

export function ConnectionRequiredCard(): ReactElement {
  const { t } = useTranslation("patientMerge");
  return (
    <StateCard
      icon="cloud-offline-outline"
      tone="warning"
      title={t("offline.title")}
      message={t("offline.message")}
    />
  );
}
