import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { findAllergyChange, getDisplayName, type AllergyRecord } from "@rubrica/clinical/patients";
import { formatTaxId } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import type { DuplicatePatient } from "../findDuplicatePatient";
import { useArchivePatient } from "../hooks/useArchivePatient";
import { usePatient } from "../hooks/usePatient";
import { formatCivilName } from "../patientLabels";

type Props = {
  duplicate: DuplicatePatient;
  /** The allergies in the form, which opening the existing record does not copy. */
  enteredAllergies: AllergyRecord;
  onOpenExisting: () => void;
  onSaveAnyway: () => void;
  /** Undefined unless the form edits a record that the server has. */
  onMerge?: () => void;
  onClose: () => void;
};

export function DuplicatePatientSheet({
  duplicate,
  enteredAllergies,
  onOpenExisting,
  onSaveAnyway,
  onMerge,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation("patients");
  const language = useLanguage();
  const { patient, query } = usePatient(duplicate.existingId);
  const { setArchived, isSaving } = useArchivePatient();
  const missingAllergies = (patient && findAllergyChange(patient, enteredAllergies)?.added) ?? [];

  const isRestorable = patient?.archived && !patient.deathDate;

  async function openExisting(): Promise<void> {
    if (!isRestorable || (await setArchived(patient, false))) onOpenExisting();
    // The sheet would hide the toast that gives the reason.
    else onClose();
  }

  return (
    <Sheet
      title={t(`duplicateTitle.${duplicate.sharedField}`)}
      subtitle={t(`duplicateSubtitle.${duplicate.sharedField}`)}
      onClose={onClose}
    >
      {patient ? (
        <Card
          title={getDisplayName(patient)}
          subtitle={joinParts(
            [
              formatCivilName(patient, language),
              t("duplicateSheet.born", { date: formatShortDate(patient.birthDate, language) }),
              patient.taxId && formatTaxId(patient.taxId, language),
            ],
            "\n",
          )}
          action={
            patient.archived && (
              <Badge label={isRestorable ? t("duplicateSheet.archived") : t("deathNotice.badge")} />
            )
          }
        >
          <AllergyBadges patient={patient} />
        </Card>
      ) : (
        <LoadStateCard subject={t("duplicateSheet.subject")} query={query} />
      )}
      {missingAllergies.length > 0 && !onMerge && (
        <AlertCard
          tone="warning"
          title={t("duplicateSheet.missingAllergies", { allergies: missingAllergies.join(", ") })}
          message={t("duplicateSheet.nothingCopied")}
        />
      )}
      {onMerge && (
        <>
          <AppText variant="secondary">{t("duplicateSheet.mergeHint")}</AppText>
          <Button label={t("duplicateSheet.merge")} onPress={onMerge} />
        </>
      )}
      <Button
        variant={onMerge ? "outlined" : "solid"}
        label={isRestorable ? t("duplicateSheet.restoreAndOpen") : t("duplicateSheet.open")}
        disabled={!patient}
        isLoading={isSaving}
        onPress={openExisting}
      />
      {duplicate.sharedField === "taxId" ? (
        <Button variant="outlined" label={t("duplicateSheet.correctTaxId")} onPress={onClose} />
      ) : (
        <Button variant="outlined" label={t("duplicateSheet.saveAnyway")} onPress={onSaveAnyway} />
      )}
    </Sheet>
  );
}
