import { joinParts } from "@rubrica/clinical/common";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { PatientPicker } from "../../features/patients/components/PatientPicker";
import { formatAgeAndSex, formatBirthDate } from "../../features/patients/patientLabels";
import { AlreadySyncedCard } from "../../features/sync/components/AlreadySyncedCard";
import { getOutboxKindDefinition } from "../../features/sync/kinds";
import { canMoveItem, moveItem } from "../../features/sync/patientWork";
import { useLanguage } from "../../i18n/language";
import { useAppDispatch, useAppSelector, useToday } from "../../store/hooks";
import { getItemPatient } from "../../store/outboxItems";
import type { MainScreenProps } from "../../types/navigation";

export function MoveWorkScreen({ route, navigation }: MainScreenProps<"MoveWork">): ReactElement {
  const { t } = useTranslation("sync");
  const language = useLanguage();
  const { itemId } = route.params;
  const dispatch = useAppDispatch();
  const today = useToday();
  const item = useAppSelector(({ outbox }) => outbox.items[itemId]);
  const [target, setTarget] = useState<Patient | null>(null);

  if (!item || !canMoveItem(item)) {
    return (
      <Screen header={<ScreenHeader title={t("move.title")} />}>
        <AlreadySyncedCard />
      </Screen>
    );
  }

  const { patientId, patientName } = getItemPatient(item);
  const { title } = getOutboxKindDefinition(item.kind).describeItem(item, language);

  const selectPatient = (patient: Patient): void => {
    if (patient.id === patientId) showToast(t("move.samePatient"), "error");
    else if (item.kind !== "patient") setTarget(patient);
    else navigation.navigate("ComparePatients", { itemId, existingId: patient.id });
  };

  const confirmMove = (patient: Patient): void => {
    dispatch(moveItem(item, patient));
    showToast(t("move.done", { name: getDisplayName(patient) }));
    navigation.goBack();
  };

  return (
    <Screen disableScroll header={<ScreenHeader title={t("move.title")} subtitle={title} />}>
      <PatientPicker onSelect={selectPatient} />
      {target && (
        <ConfirmSheet
          title={t("move.confirmTitle", { name: getDisplayName(target) })}
          message={[
            joinParts([
              formatAgeAndSex(target, today, language),
              formatBirthDate(target.birthDate, language),
            ]),
            `${title}\n${t("move.writtenFor", { name: patientName })}`,
          ].join("\n\n")}
          confirmLabel={t("move.confirm")}
          onConfirm={() => confirmMove(target)}
          onClose={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}
