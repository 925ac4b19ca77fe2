import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";

export function StarterNotice(): ReactElement {
  const { t } = useTranslation("templates");
  return <AlertCard tone="warning" title={t("starter.title")} message={t("starter.message")} />;
}
