import type { LetterMedicine } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Row } from "../../../components/primitives/Row";
import { MarkCourseButton } from "../../medicines/components/MarkCourseButton";

type Props = { patientId: string; medicine: LetterMedicine; onFinished?: () => void };

/** Null unless an answer is due. The answer goes into the patient's record. */
export function StillTakingQuestion({
  patientId,
  medicine,
  onFinished,
}: Props): ReactElement | null {
  const { t } = useTranslation("editors");
  const { unconfirmedCourseId: courseId, name: courseName } = medicine;
  if (courseId === null) return null;
  const courseProps = { patientId, courseId, courseName };
  return (
    <AlertCard
      tone="warning"
      title={t("stillTaking.title")}
      message={t("stillTaking.message", { courseName })}
    >
      <Row wrap>
        <MarkCourseButton {...courseProps} type="confirm" />
        <MarkCourseButton {...courseProps} type="finish" onMarked={onFinished} />
      </Row>
    </AlertCard>
  );
}
