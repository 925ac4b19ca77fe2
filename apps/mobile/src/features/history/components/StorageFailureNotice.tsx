import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useAppSelector } from "../../../store/hooks";

/** For a form that keeps its text as it is typed. */
export function StorageFailureNotice(): ReactElement | null {
  const { t } = useTranslation("history");
  if (!useAppSelector(({ outbox }) => outbox.hasStorageFailure)) return null;
  return (
    <AlertCard
      tone="danger"
      title={t("storageFailure.title")}
      message={t("storageFailure.message")}
    />
  );
}
