import { skipToken } from "@reduxjs/toolkit/query/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { SendForm } from "../../features/delivery/components/SendForm";
import { useGetDocumentQuery } from "../../features/documents/api";
import { useLocalPatient } from "../../features/patients/hooks/useLocalPatient";
import { IssuedDocumentsCard } from "../../features/wizard/components/IssuedDocumentsCard";
import type { MainScreenProps } from "../../types/navigation";

export function SendDocumentsScreen({
  route,
  navigation,
}: MainScreenProps<"SendDocuments">): ReactElement {
  const { t } = useTranslation("wizard");
  const { patientId, documentIds } = route.params;
  const patient = useLocalPatient(patientId);
  const onlyDocumentId = documentIds.length === 1 ? documentIds[0] : undefined;
  const replacesId = useGetDocumentQuery(onlyDocumentId ?? skipToken).currentData?.replacesId;

  function openIssuedDocuments(): void {
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    if (!onlyDocumentId) navigation.popTo("PatientDetail", { patientId });
    // A replacement takes over its original's screen, so that Back skips the cancelled document.
    else if (replacesId && previousRouteName === "DocumentDetail")
      navigation.popTo("DocumentDetail", { documentId: onlyDocumentId });
    else navigation.replace("DocumentDetail", { documentId: onlyDocumentId });
  }

  return (
    <SendForm
      isOptional
      header={
        <ScreenHeader
          hideBack
          title={t("sendScreen.title")}
          subtitle={patient?.deathDate ? undefined : t("sendScreen.subtitle")}
        />
      }
      documentIds={documentIds}
      patientId={patientId}
      onDone={openIssuedDocuments}
    >
      <IssuedDocumentsCard documentIds={documentIds} />
    </SendForm>
  );
}
