import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";

/** For a screen whose item was uploaded while it was open. */
export function AlreadySyncedCard(): ReactElement {
  const { t } = useTranslation("sync");
  return (
    <StateCard
      icon="cloud-done-outline"
      title={t("alreadySynced.title")}
      message={t("alreadySynced.message")}
    />
  );
}
