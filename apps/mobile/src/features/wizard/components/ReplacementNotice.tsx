import { formatShortDate } from "@rubrica/clinical/common";
import { describeDocumentRow, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";

type Props = {
  original: ClinicalDocument;
  /** Turns the draft into an independent one, once `original` can no longer be replaced. */
  onUnlink?: () => void;
};

export function ReplacementNotice({ original, onUnlink }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const language = useLanguage();
  const description = t("replacement.original", {
    label: describeDocumentRow(original, language).label,
    date: formatShortDate(original.date, language),
    code: original.verificationCode ?? "",
  });
  if (original.status !== "cancelled") {
    return <AlertCard tone="primary" title={t("replacement.title")} message={description} />;
  }
  return (
    <AlertCard tone="warning" title={t("replacement.cancelledTitle")} message={description}>
      {onUnlink && (
        <Button compact variant="outlined" label={t("replacement.unlink")} onPress={onUnlink} />
      )}
    </AlertCard>
  );
}
