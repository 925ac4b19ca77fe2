import type { LetterMedicine } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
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
  const { unconfirmedCourseId: courseId, name: courseName } = medicine;
  if (courseId === null) return null;
  const courseProps = { patientId, courseId, courseName };
  return (
    <AlertCard
      tone="warning"
      title="Still taking?"
      message={`${courseName} has no stated duration, and has not been confirmed for 30 days or more.`}
    >
      <Row wrap>
        <MarkCourseButton {...courseProps} type="confirm" label="Still taking" />
        <MarkCourseButton {...courseProps} type="finish" label="Finished" onMarked={onFinished} />
      </Row>
    </AlertCard>
  );
}
