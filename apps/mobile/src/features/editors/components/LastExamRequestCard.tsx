import { formatShortDate } from "@rubrica/clinical/common";
import {
  isFilledExamItem,
  listMissingExams,
  MAX_EXAM_ITEM_COUNT,
  type ExamItem,
} from "@rubrica/clinical/documents";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { useGetLastExamRequestQuery } from "../../suggestions/api";

type Props = {
  patientId: string;
  items: ExamItem[];
  onChange: (items: ExamItem[]) => void;
  /** Rendered when there is nothing to offer. */
  fallback: ReactNode;
};

/** Offers the exams of the patient's last request that `items` lack. */
export function LastExamRequestCard({ patientId, items, onChange, fallback }: Props): ReactNode {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const skip = useIsLocalOnlyPatient(patientId);
  const request = useGetLastExamRequestQuery(patientId, { skip }).currentData?.request;
  const [isRepeated, setIsRepeated] = useState(false);
  const filledItems = items.filter(isFilledExamItem);
  const missingItems = listMissingExams(filledItems, request?.examItems ?? []);
  // An exam that is removed or renamed after a repeat is not offered again.
  const isDeclined = isRepeated && filledItems.length > 0;
  if (!request || missingItems.length === 0 || isDeclined) return fallback;

  const exceedsLimit = filledItems.length + missingItems.length > MAX_EXAM_ITEM_COUNT;

  function repeatRequest(): void {
    setIsRepeated(true);
    onChange([...filledItems, ...missingItems]);
  }

  return (
    <Card>
      <AppText variant="overline">
        {t("exams.lastRequest", { date: formatShortDate(request.date, language) })}
      </AppText>
      <AppText>{missingItems.map((item) => item.examName).join(", ")}</AppText>
      <Button
        variant="tinted"
        icon="repeat"
        label={t("exams.repeat")}
        disabled={exceedsLimit}
        onPress={repeatRequest}
      />
      {exceedsLimit && (
        <AppText variant="secondary">
          {t("exams.repeatLimit", { maxCount: MAX_EXAM_ITEM_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
