import { isOutsideCourse, type Course, type CourseStatus } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { showToast } from "../../../components/Toast";
import { useRemoveOutsideMedicineMutation, useUndoMedicineActionMutation } from "../api";

const UNDO_MESSAGES: Partial<Record<CourseStatus, string>> = {
  stopped: "will no longer be marked as stopped. The timeline keeps both entries.",
  finished: "will no longer be marked as finished.",
  current: "will no longer be confirmed as continuing.",
};

type Props = { patientId: string; course: Course; courseName: string };

/** Buttons that take back a mistaken action or outside medicine, after a confirmation. */
export function CourseCorrections({ patientId, course, courseName }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<"undo" | "remove" | null>(null);
  const [undoAction, undoState] = useUndoMedicineActionMutation();
  const [removeMedicine, removeState] = useRemoveOutsideMedicineMutation();
  const { actionId } = course;
  const undoLabel = course.status === "stopped" ? "Undo stop" : "Undo";
  const undoMessage = UNDO_MESSAGES[course.status];

  async function closeOnSuccess(
    request: Promise<{ error?: unknown }>,
    toast: string,
  ): Promise<void> {
    if ((await request).error) return;
    setOpenSheet(null);
    showToast(toast);
  }

  return (
    <>
      {actionId && undoMessage && (
        <Button
          compact
          variant="outlined"
          label={undoLabel}
          accessibleName={`${undoLabel}: ${courseName}`}
          onPress={() => setOpenSheet("undo")}
        />
      )}
      {isOutsideCourse(course) && (
        <Button
          compact
          variant="outlined"
          label="Remove"
          accessibleName={`Remove ${courseName}`}
          onPress={() => setOpenSheet("remove")}
        />
      )}
      {actionId && openSheet === "undo" && (
        <ConfirmSheet
          title="Undo this change?"
          message={`${courseName} ${undoMessage}`}
          confirmLabel="Undo"
          isLoading={undoState.isLoading}
          error={undoState.error}
          onConfirm={() =>
            void closeOnSuccess(undoAction({ patientId, actionId }), "Change undone")
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "remove" && (
        <ConfirmSheet
          isDestructive
          title="Remove this medicine?"
          message={`Remove ${courseName} only if it was recorded by mistake. If the patient no longer takes it, stop it instead.`}
          confirmLabel="Remove"
          isLoading={removeState.isLoading}
          error={removeState.error}
          onConfirm={() =>
            void closeOnSuccess(
              removeMedicine({ patientId, medicineId: course.id }),
              `${course.drugName} removed`,
            )
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
