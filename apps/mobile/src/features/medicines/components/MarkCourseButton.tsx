import type { ReactElement } from "react";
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
  label: string;
  onMarked?: () => void;
};

/** Records an action in one tap. A second tap after a failure repeats the same action id. */
export function MarkCourseButton({
  patientId,
  courseId,
  courseName,
  type,
  label,
  onMarked,
}: Props): ReactElement {
  const [recordAction, { isLoading }] = useRecordMedicineActionMutation();
  const { idempotencyKey: id, renewIdempotencyKey } = useIdempotencyKey();

  async function markCourse(): Promise<void> {
    const { error } = await recordAction({ patientId, action: { id, type, courseId } });
    if (error) return showToast(getErrorMessage(error), "error");
    renewIdempotencyKey();
    showToast(`${courseName} marked as ${label.toLowerCase()}`);
    onMarked?.();
  }

  return (
    <Button
      compact
      variant="tinted"
      label={label}
      accessibleName={`Mark ${courseName} as ${label.toLowerCase()}`}
      isLoading={isLoading}
      onPress={() => void markCourse()}
    />
  );
}
