import { formatLongDate, type CalendarDate } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";

type Props = {
  deathDate: CalendarDate;
  /** What the notice explains on its screen. */
  variant: "record" | "sending";
};

export function DeathNotice({ deathDate, variant }: Props): ReactElement {
  const { t } = useTranslation("patients");
  const language = useLanguage();
  return (
    <AlertCard
      tone="neutral"
      title={t("deathNotice.title", { date: formatLongDate(deathDate, language) })}
      message={t(`deathNotice.${variant}`)}
    />
  );
}
