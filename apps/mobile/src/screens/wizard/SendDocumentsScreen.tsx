import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SendPanel } from "../../features/delivery/components/SendPanel";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { IssuedDocumentsCard } from "../../features/wizard/components/IssuedDocumentsCard";
import type { MainScreenProps } from "../../types/navigation";

export function SendDocumentsScreen({
  route,
  navigation,
}: MainScreenProps<"SendDocuments">): ReactElement {
  const { patientId, documentIds } = route.params;
  const { patient } = usePatient(patientId);

  function openIssuedDocuments(): void {
    const [documentId] = documentIds;
    if (documentId && documentIds.length === 1)
      navigation.replace("DocumentDetail", { documentId });
    else navigation.popTo("PatientDetail", { patientId });
  }

  return (
    <Screen header={<ScreenHeader hideBack title="Signed and issued" subtitle={patient?.name} />}>
      <IssuedDocumentsCard documentIds={documentIds} />
      <SendPanel documentIds={documentIds} patientId={patientId} onDone={openIssuedDocuments} />
    </Screen>
  );
}
