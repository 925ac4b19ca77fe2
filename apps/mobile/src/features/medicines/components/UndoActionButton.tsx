import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import { useUndoMedicineActionMutation } from "../api";
import { useAllergyEdit } from "../hooks/useAllergyEdit";
import { useMedicines } from "../hooks/useMedicines";

type ActionProps = { patientId: string; actionId: string; message: string };

function UndoSheet({
  patientId,
  actionId,
  message,
  onClose,
}: ActionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const [undoAction, { isLoading, error }] = useUndoMedicineActionMutation();
  const [lastRemovedTags, setLastRemovedTags] = useState<string[]>([]);
  const saveAllergies = useAllergyEdit();
  const patient = useLocalPatient(patientId);
  const reaction = useMedicines(patientId).list?.reactions.find(({ id }) => id === actionId);
  const addedTags =
    patient?.allergies.filter((tag) => reaction?.addedAllergies.includes(tag)) ?? [];

  async function undoChange(removedTags: string[]): Promise<void> {
    setLastRemovedTags(removedTags);
    if ((await undoAction({ patientId, actionId })).error) return;
    onClose();
    if (!patient || removedTags.length === 0) return showToast(t("undo.done"));
    try {
      await saveAllergies(
        patient,
        patient.allergies.filter((tag) => !removedTags.includes(tag)),
      );
      showToast(t("undo.doneWithAllergy"));
    } catch (failure) {
      showToast(t("undo.allergyNotRemoved", { reason: getErrorMessage(failure) }), "error");
    }
  }

  if (addedTags.length === 0) {
    return (
      <ConfirmSheet
        title={t("undo.title")}
        message={message}
        confirmLabel={t("common:actions.undo")}
        isLoading={isLoading}
        error={error}
        onConfirm={() => void undoChange([])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t("undo.title")} onClose={onClose}>
      <AppText>{message}</AppText>
      <AppText variant="bodyStrong">
        {t("undo.addedAllergy", { tags: addedTags.join(", ") })}
      </AppText>
      <RequestErrorCard error={error} onRetry={() => void undoChange(lastRemovedTags)} />
      <Button
        label={t("undo.removeAllergy")}
        disabled={isLoading}
        onPress={() => void undoChange(addedTags)}
      />
      <Button
        variant="outlined"
        label={t("undo.keepAllergy")}
        disabled={isLoading}
        onPress={() => void undoChange([])}
      />
    </Sheet>
  );
}

type Props = ActionProps & { label: string; accessibleName: string };

/** Takes back a mistaken action, and offers to remove an allergy that was added with it. */
export function UndoActionButton({ label, accessibleName, ...actionProps }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="outlined"
        label={label}
        accessibleName={accessibleName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <UndoSheet {...actionProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
