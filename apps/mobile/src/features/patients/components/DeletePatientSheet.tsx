import type { SigningCredential } from "@rubrica/clinical/accounts";
import type { Language } from "@rubrica/clinical/common";
import {
  erasesMoreThanDrafts,
  getDisplayName,
  type DeletionCounts,
  type Patient,
} from "@rubrica/clinical/patients";
import { getFixedT } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isRequestError } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch, useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { CredentialPrompt } from "../../signing/components/CredentialPrompt";
import { deletePatient } from "../deletePatient";
import { useDeletionCounts } from "../hooks/useDeletionCounts";

const COUNT_NAMES = [
  "noteCount",
  "conditionCount",
  "measurementCount",
  "medicineCount",
  "fileCount",
  "toothMarkCount",
  "draftCount",
] as const;

type Props = {
  patient: Patient;
  onArchive: () => void;
  onDeleted: () => void;
  onClose: () => void;
};

/** "2 notes, 1 draft". Empty when every count is zero. */
function formatCounts(counts: DeletionCounts, language: Language): string {
  const t = getFixedT(language, "patients");
  return COUNT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => t(`deleteSheet.${name}`, { count: counts[name] }))
    .join(", ");
}

export function DeletePatientSheet({
  patient,
  onArchive,
  onDeleted,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { hasPin } = useProfessional();
  const { counts, query } = useDeletionCounts(patient.id);
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const title = t("deleteSheet.title", { name: getDisplayName(patient) });

  async function deleteWithCredential(credential?: SigningCredential): Promise<void> {
    await dispatch(deletePatient(patient.id, credential));
    showToast(t("deleteSheet.done"));
    onDeleted();
  }

  const confirmation = useRetryableTask(async (shownCounts: DeletionCounts) => {
    if (hasPin && erasesMoreThanDrafts(shownCounts)) return setIsAskingForPin(true);
    await deleteWithCredential().catch((error: unknown) => {
      // Another phone has added records since they were counted.
      if (isRequestError(error) && error.code === "pin_required") query.refetch();
      throw error;
    });
  });

  if (!counts) {
    return (
      <Sheet title={title} onClose={onClose}>
        <LoadStateCard subject={t("deleteSheet.subject")} query={query} />
      </Sheet>
    );
  }

  const records = formatCounts(counts, language);

  if (isAskingForPin) {
    return (
      <Sheet
        disableContentDrag
        title={title}
        subtitle={t("deleteSheet.enterPin", { records })}
        onClose={onClose}
      >
        <CredentialPrompt promptMessage={t("menu.delete")} onSubmit={deleteWithCredential} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AlertCard
        tone="danger"
        title={
          records ? t("deleteSheet.erasesRecords", { records }) : t("deleteSheet.erasesPatient")
        }
        message={t("deleteSheet.warning")}
      />
      {!patient.archived && <AppText>{t("deleteSheet.archiveHint")}</AppText>}
      <RequestErrorCard error={confirmation.error} onRetry={confirmation.retryTask} />
      <Row>
        {patient.archived ? (
          <Button grow variant="outlined" label={t("deleteSheet.keepArchived")} onPress={onClose} />
        ) : (
          <Button
            grow
            variant="tinted"
            icon="archive-outline"
            label={t("deleteSheet.archive")}
            onPress={onArchive}
          />
        )}
        <Button
          grow
          variant="danger"
          label={t("common:actions.delete")}
          isLoading={confirmation.isRunning}
          onPress={() => void confirmation.runTask(counts)}
        />
      </Row>
    </Sheet>
  );
}
