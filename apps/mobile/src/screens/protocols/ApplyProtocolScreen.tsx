import { getDisplayName } from "@rubrica/clinical/patients";
import { listSharedBlankNames, type Protocol } from "@rubrica/clinical/protocols";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DentitionProvider } from "../../components/clinical/DentitionProvider";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ArchivedPatientNotice } from "../../features/patients/components/ArchivedPatientNotice";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { ProtocolBlanksForm } from "../../features/templates/components/ProtocolBlanksForm";
import { ProtocolList } from "../../features/templates/components/ProtocolList";
import { useApplyProtocol } from "../../features/templates/hooks/useApplyProtocol";
import { useTemplates } from "../../features/templates/hooks/useTemplates";
import { useToday } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function ApplyProtocolScreen({ route }: MainScreenProps<"ApplyProtocol">): ReactElement {
  const { t } = useTranslation(["templates", "common"]);
  const { patientId } = route.params;
  const today = useToday();
  const { patient, query: patientQuery } = usePatient(patientId);
  const { findTemplates, isComplete: areTemplatesLoaded, query: templatesQuery } = useTemplates();
  const { applyProtocol, retryRequest, pendingProtocolId, error } = useApplyProtocol(patientId);
  const [protocolWithBlanks, setProtocolWithBlanks] = useState<Protocol | null>(null);
  const header = (
    <ScreenHeader title={t("applyProtocol.title")} subtitle={patient && getDisplayName(patient)} />
  );

  function selectProtocol(protocol: Protocol): void {
    const blankNames = listSharedBlankNames(findTemplates(protocol.templateIds));
    if (blankNames.length > 0) setProtocolWithBlanks(protocol);
    else void applyProtocol({ protocolId: protocol.id, blankValues: {} });
  }

  if (!patient || !areTemplatesLoaded) {
    return (
      <Screen header={header}>
        <LoadStateCard
          subject={patient ? t("subjects.protocols") : t("common:subjects.patient")}
          query={patient ? templatesQuery : patientQuery}
        />
      </Screen>
    );
  }

  if (patient.archived) {
    return (
      <Screen header={header}>
        <ArchivedPatientNotice patient={patient} />
      </Screen>
    );
  }

  if (protocolWithBlanks) {
    return (
      <DentitionProvider birthDate={patient.birthDate} today={today}>
        <ProtocolBlanksForm
          protocol={protocolWithBlanks}
          templates={findTemplates(protocolWithBlanks.templateIds)}
          patientName={getDisplayName(patient)}
          isLoading={pendingProtocolId !== null}
          error={error}
          onSubmit={(blankValues) =>
            applyProtocol({ protocolId: protocolWithBlanks.id, blankValues })
          }
          onBack={() => setProtocolWithBlanks(null)}
        />
      </DentitionProvider>
    );
  }

  return (
    <Screen
      disableScroll
      header={header}
      footer={error ? <RequestErrorCard error={error} onRetry={retryRequest} /> : null}
    >
      <ProtocolList pendingProtocolId={pendingProtocolId} onSelect={selectProtocol} />
    </Screen>
  );
}
