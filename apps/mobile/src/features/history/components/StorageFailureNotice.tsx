import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useAppSelector } from "../../../store/hooks";
import { useFlushOnUnmount } from "../../sync/hooks/useFlushOnUnmount";

/** For a form that keeps its text as it is typed. It also reports a write that fails on leaving. */
export function StorageFailureNotice(): ReactElement | null {
  const { t } = useTranslation("history");
  useFlushOnUnmount();
  if (!useAppSelector(({ outbox }) => outbox.hasStorageFailure)) return null;
  return (
    <AlertCard
      tone="danger"
      title={t("storageFailure.title")}
      message={t("storageFailure.message")}
    />
  );
}
