import { isOutsideCourse, type Course } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useRemoveOutsideMedicineMutation } from "../api";
import { isAdverseReaction } from "../describeCourse";
import { UndoActionButton } from "./UndoActionButton";

const UNDOABLE_STATUSES = ["stopped", "finished", "current", "unstated", "not-started"] as const;

type Props = { patientId: string; course: Course; courseName: string };

/** Buttons that take back a mistaken action or outside medicine, after a confirmation. */
export function CourseCorrections({ patientId, course, courseName }: Props): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [removeMedicine, removeState] = useRemoveOutsideMedicineMutation();
  const undoableStatus = UNDOABLE_STATUSES.find((status) => status === course.status);
  const undoLabel = course.stopReason ? t("undo.stop") : t("common:actions.undo");

  function getRemovalMessage(): string {
    if (!course.recalledPeriod) return t("removal.message", { name: courseName });
    const key = isAdverseReaction(course) ? "pastReactionMessage" : "pastMessage";
    return t(`removal.${key}`, { name: courseName });
  }

  async function confirmRemoval(): Promise<void> {
    if ((await removeMedicine({ patientId, medicineId: course.id })).error) return;
    setIsConfirmingRemoval(false);
    showToast(t("removal.done", { name: course.drugName }));
  }

  return (
    <>
      {course.actionId && undoableStatus && !course.recalledPeriod && (
        <UndoActionButton
          patientId={patientId}
          actionId={course.actionId}
          label={undoLabel}
          accessibleName={`${undoLabel}: ${courseName}`}
          message={t(`undoMessage.${undoableStatus}`, { name: courseName })}
        />
      )}
      {isOutsideCourse(course) && (
        <Button
          compact
          variant="outlined"
          label={t("common:actions.remove")}
          accessibleName={t("removal.name", { name: courseName })}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t("removal.title")}
          message={getRemovalMessage()}
          confirmLabel={t("common:actions.remove")}
          isLoading={removeState.isLoading}
          error={removeState.error}
          onConfirm={() => void confirmRemoval()}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
