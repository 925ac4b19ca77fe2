import { useNavigation } from "@react-navigation/native";
import { formatPhone, joinParts } from "@rubrica/clinical/common";
import { formatGuardian, getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { formatTaxId } from "@rubrica/clinical/printouts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { ListRow } from "../../../components/lists/ListRow";
import { AppText } from "../../../components/primitives/AppText";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import type { MainNavigation } from "../../../types/navigation";
import { useArchivePatient } from "../hooks/useArchivePatient";
import { formatCivilName } from "../patientLabels";
import { DeletePatientSheet } from "./DeletePatientSheet";
import { RecordDeathSheet } from "./RecordDeathSheet";
import { UndoDeathSheet } from "./UndoDeathSheet";

type Props = { patient: Patient; canDelete: boolean };

export function PatientMenu({ patient, canDelete }: Props): ReactElement {
  const { t } = useTranslation("patients");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { setArchived } = useArchivePatient();
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  const [openSheet, setOpenSheet] = useState<"menu" | "death" | "undoDeath" | "delete" | null>(
    null,
  );
  const contacts = joinParts([patient.phone && formatPhone(patient.phone), patient.email], "\n");
  const civilName = formatCivilName(patient, language);
  const taxId = patient.taxId && t("menu.taxId", { taxId: formatTaxId(patient.taxId, language) });
  const guardian =
    patient.guardianName && t("menu.guardian", { guardian: formatGuardian(patient) });

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openScreen(name: "PatientForm" | "RecordExport" | "ChooseDuplicate"): void {
    closeSheet();
    navigation.navigate(name, { patientId: patient.id });
  }

  function toggleArchived(): void {
    closeSheet();
    void setArchived(patient, !patient.archived);
  }

  function leaveDeletedPatient(): void {
    closeSheet();
    navigation.popToTop();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("menu.title")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <Sheet title={t("menu.title")} subtitle={getDisplayName(patient)} onClose={closeSheet}>
          <AppText selectable>
            {joinParts([contacts || t("menu.noContact"), civilName, taxId, guardian], "\n")}
          </AppText>
          <View>
            <ListRow
              flat
              title={t("form.editTitle")}
              subtitle={t("menu.editHint")}
              leading={<IconTile icon="create-outline" />}
              onPress={() => openScreen("PatientForm")}
            />
            <ListRow
              flat
              title={t("menu.export")}
              subtitle={t("menu.exportHint")}
              leading={<IconTile icon="share-outline" />}
              onPress={() => openScreen("RecordExport")}
            />
            {!isLocalOnly && (
              <ListRow
                flat
                title={t("menu.merge")}
                subtitle={t("menu.mergeHint")}
                leading={<IconTile icon="git-merge-outline" />}
                onPress={() => openScreen("ChooseDuplicate")}
              />
            )}
            {!patient.deathDate && (
              <ListRow
                flat
                title={patient.archived ? t("menu.restore") : t("menu.archive")}
                subtitle={patient.archived ? t("menu.restoreHint") : t("menu.archiveHint")}
                leading={<IconTile icon="archive-outline" tone="neutral" />}
                onPress={toggleArchived}
              />
            )}
            {!isLocalOnly && (
              <ListRow
                flat
                title={patient.deathDate ? t("menu.correctDeath") : t("menu.recordDeath")}
                subtitle={
                  patient.deathDate ? t("menu.correctDeathHint") : t("menu.recordDeathHint")
                }
                leading={<IconTile icon="flower-outline" tone="neutral" />}
                onPress={() => setOpenSheet("death")}
              />
            )}
            {patient.deathDate !== null && (
              <ListRow
                flat
                title={t("menu.undoDeath")}
                subtitle={t("menu.undoDeathHint")}
                leading={<IconTile icon="arrow-undo-outline" tone="neutral" />}
                onPress={() => setOpenSheet("undoDeath")}
              />
            )}
            {canDelete && (
              <ListRow
                flat
                title={t("menu.delete")}
                subtitle={t("menu.deleteHint")}
                leading={<IconTile icon="trash-outline" tone="danger" />}
                onPress={() => setOpenSheet("delete")}
              />
            )}
          </View>
        </Sheet>
      )}
      {openSheet === "death" && <RecordDeathSheet patient={patient} onClose={closeSheet} />}
      {openSheet === "undoDeath" && <UndoDeathSheet patient={patient} onClose={closeSheet} />}
      {openSheet === "delete" && (
        <DeletePatientSheet
          patient={patient}
          onArchive={toggleArchived}
          onDeleted={leaveDeletedPatient}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
