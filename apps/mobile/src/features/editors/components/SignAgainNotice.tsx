import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";

export function SignAgainNotice(): ReactElement {
  const { t } = useTranslation("editors");
  return <AlertCard tone="warning" title={t("signAgain.title")} message={t("signAgain.message")} />;
}
