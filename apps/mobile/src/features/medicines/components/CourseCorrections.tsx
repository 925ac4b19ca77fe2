import { isOutsideCourse, type Course, type CourseStatus } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRemoveOutsideMedicineMutation } from "../api";
import { UndoActionButton } from "./UndoActionButton";

const UNDO_MESSAGES: Partial<Record<CourseStatus, string>> = {
  stopped: "will no longer be marked as stopped. The timeline keeps both entries.",
  finished: "will no longer be marked as finished.",
  current: "will no longer be confirmed as continuing.",
  unstated: "will no longer be confirmed as still taken.",
  "not-started": "will no longer be called off. The timeline keeps both entries.",
};

type Props = { patientId: string; course: Course; courseName: string };

/** Buttons that take back a mistaken action or outside medicine, after a confirmation. */
export function CourseCorrections({ patientId, course, courseName }: Props): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [removeMedicine, removeState] = useRemoveOutsideMedicineMutation();
  const undoMessage = UNDO_MESSAGES[course.status];

  async function confirmRemoval(): Promise<void> {
    if ((await removeMedicine({ patientId, medicineId: course.id })).error) return;
    setIsConfirmingRemoval(false);
    showToast(`${course.drugName} removed`);
  }

  return (
    <>
      {course.actionId && undoMessage && (
        <UndoActionButton
          patientId={patientId}
          actionId={course.actionId}
          label={course.stopReason ? "Undo stop" : "Undo"}
          medicineName={courseName}
          message={`${courseName} ${undoMessage}`}
        />
      )}
      {isOutsideCourse(course) && (
        <Button
          compact
          variant="outlined"
          label="Remove"
          accessibleName={`Remove ${courseName}`}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title="Remove this medicine?"
          message={`Remove ${courseName} only if it was recorded by mistake. If the patient no longer takes it, stop it instead.`}
          confirmLabel="Remove"
          isLoading={removeState.isLoading}
          error={removeState.error}
          onConfirm={() => void confirmRemoval()}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
