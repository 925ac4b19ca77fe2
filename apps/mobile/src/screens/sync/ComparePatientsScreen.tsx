import type { ReactElement } from "react";
import { LoadStateCard } from "../../components/LoadStateCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { AlreadySyncedCard } from "../../features/sync/components/AlreadySyncedCard";
import { PatientComparison } from "../../features/sync/components/PatientComparison";
import { canMoveEntry } from "../../features/sync/patientWork";
import { useAppSelector } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function ComparePatientsScreen({ route }: MainScreenProps<"ComparePatients">): ReactElement {
  const { entryId, existingId } = route.params;
  const entry = useAppSelector(({ outbox }) => outbox.entries[entryId]);
  const { patient, query } = usePatient(existingId);
  const header = <ScreenHeader title="Compare records" subtitle="Choose what to keep" />;
  const isMovable = entry?.kind === "patient" && canMoveEntry(entry);

  if (isMovable && patient)
    return <PatientComparison header={header} entry={entry} existing={patient} />;
  return (
    <Screen header={header}>
      {isMovable ? (
        <LoadStateCard subject="the existing record" query={query} />
      ) : (
        <AlreadySyncedCard />
      )}
    </Screen>
  );
}
