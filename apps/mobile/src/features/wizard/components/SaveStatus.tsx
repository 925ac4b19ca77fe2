import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { localizeRejection } from "../../sync/uploadErrors";
import { useDraftSaveStatus, type DraftSaveStatus, type DraftSummary } from "../hooks/useDraft";

const DRAFT_PILLS: Record<DraftSaveStatus, Omit<ComponentProps<typeof Badge>, "label">> = {
  untouched: { tone: "neutral", icon: "create-outline" },
  saving: { tone: "neutral", icon: "sync-outline" },
  saved: { tone: "success", icon: "cloud-done-outline" },
  savedOnPhone: { tone: "warning", icon: "phone-portrait-outline" },
  failed: { tone: "danger", icon: "alert-circle" },
};

type Props = { draft: DraftSummary };

export function SavePill({ draft }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const saveStatus = useDraftSaveStatus(draft);
  return <Badge {...DRAFT_PILLS[saveStatus]} label={t(`saveStatus.${saveStatus}`)} />;
}

/** Null unless the server refused the draft, or the phone could not store it. */
export function SaveFailureCard({ draft }: Props): ReactElement | null {
  const { t } = useTranslation("wizard");
  const language = useLanguage();
  const { rejection } = draft;
  if (useDraftSaveStatus(draft) !== "failed") return null;
  return (
    <AlertCard
      tone="danger"
      title={rejection ? t("saveFailure.rejectedTitle") : t("saveFailure.storageTitle")}
      message={
        rejection ? localizeRejection(rejection, language).message : t("saveFailure.storageMessage")
      }
    />
  );
}
