import { formatShortDate } from "@rubrica/clinical/common";
import { DISMISSED_REPLY_RETENTION_DAYS, type Reply } from "@rubrica/clinical/replies";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";

export function ReplyNotice({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation("replies");
  const language = useLanguage();
  if (reply.struckDate) {
    const date = formatShortDate(reply.struckDate, language);
    return (
      <AlertCard
        tone="danger"
        title={t("notices.struckTitle")}
        message={t("notices.struckMessage", { date })}
      />
    );
  }
  return (
    <>
      {reply.isDocumentCancelled && (
        <AlertCard
          tone="danger"
          title={t("notices.cancelledTitle")}
          message={t("notices.cancelledMessage")}
        />
      )}
      {reply.status === "dismissed" && (
        <AlertCard
          tone="neutral"
          title={t("notices.dismissedTitle")}
          message={t("notices.dismissedMessage", { dayCount: DISMISSED_REPLY_RETENTION_DAYS })}
        />
      )}
      {reply.status !== "accepted" && (
        <AlertCard
          tone="warning"
          title={t("sender.unconfirmed")}
          message={t("notices.newMessage")}
        />
      )}
    </>
  );
}
