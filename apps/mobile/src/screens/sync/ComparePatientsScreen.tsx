import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PatientComparison } from "../../features/patients/components/PatientComparison";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { AlreadySyncedCard } from "../../features/sync/components/AlreadySyncedCard";
import { canMoveItem } from "../../features/sync/patientWork";
import { useAppSelector } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function ComparePatientsScreen({ route }: MainScreenProps<"ComparePatients">): ReactElement {
  const { t } = useTranslation("sync");
  const { itemId, existingId } = route.params;
  const item = useAppSelector(({ outbox }) => outbox.items[itemId]);
  const { patient, query } = usePatient(existingId);
  const header = <ScreenHeader title={t("compare.title")} subtitle={t("compare.subtitle")} />;
  const isMovable = item?.kind === "patient" && canMoveItem(item);

  if (isMovable && patient)
    return <PatientComparison header={header} item={item} existing={patient} />;
  return (
    <Screen header={header}>
      {isMovable ? (
        <LoadStateCard subject={t("compare.subject")} query={query} />
      ) : (
        <AlreadySyncedCard />
      )}
    </Screen>
  );
}
