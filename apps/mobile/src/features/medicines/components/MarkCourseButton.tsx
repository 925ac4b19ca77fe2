import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { useRecordMedicineActionMutation } from "../api";

type Props = {
  patientId: string;
  courseId: string;
  courseName: string;
  type: "finish" | "continue" | "confirm";
  /** Words "continue" as the answer to a review. */
  needsReview?: boolean;
  onMarked?: () => void;
};

/** Records an action in one tap. A second tap after a failure repeats the same action id. */
export function MarkCourseButton({
  patientId,
  courseId,
  courseName,
  type,
  needsReview,
  onMarked,
}: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const [recordAction, { isLoading }] = useRecordMedicineActionMutation();
  const { idempotencyKey: id, renewIdempotencyKey } = useIdempotencyKey();
  const wording = needsReview ? "review" : type;

  async function markCourse(): Promise<void> {
    const { error } = await recordAction({ patientId, action: { id, type, courseId } });
    if (error) return showToast(getErrorMessage(error), "error");
    renewIdempotencyKey();
    showToast(t(`markToast.${wording}`, { name: courseName }));
    onMarked?.();
  }

  return (
    <Button
      compact
      variant="tinted"
      label={t(`markLabel.${wording}`)}
      accessibleName={t(`markName.${wording}`, { name: courseName })}
      isLoading={isLoading}
      onPress={() => void markCourse()}
    />
  );
}
