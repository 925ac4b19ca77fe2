import { joinParts } from "@rubrica/clinical/common";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PatientPicker } from "../../features/patients/components/PatientPicker";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { DocumentTypePicker } from "../../features/wizard/components/DocumentTypePicker";
import { DraftSteps } from "../../features/wizard/components/DraftSteps";
import { useWizardSteps } from "../../features/wizard/hooks/useWizardSteps";
import type { MainScreenProps } from "../../types/navigation";

export function DocumentWizardScreen({
  navigation,
  route,
}: MainScreenProps<"DocumentWizard">): ReactElement {
  const { t } = useTranslation("wizard");
  const { step, progressLabel, draftSource, completeStep, exitWizard } = useWizardSteps(
    route.params,
  );
  const { patientId, earlierDraftIds = [] } = route.params;
  const { patient } = usePatient(patientId ?? null);

  const signButton = patientId !== undefined && earlierDraftIds.length > 0 && (
    <Button
      variant="tinted"
      label={t("addAnother.signNow", { count: earlierDraftIds.length })}
      onPress={() =>
        navigation.replace("SignTogether", { patientId, documentIds: earlierDraftIds })
      }
    />
  );

  return (
    <>
      {step === "type" && (
        <Screen
          footer={signButton}
          header={
            <ScreenHeader
              title={t("steps.typeTitle")}
              subtitle={joinParts([progressLabel, patient && getDisplayName(patient)])}
            />
          }
        >
          <DocumentTypePicker
            isPatientDeceased={Boolean(patient?.deathDate)}
            onSelect={(choice, template) => completeStep({ choice, template })}
          />
        </Screen>
      )}
      {step === "patient" && (
        <Screen
          disableScroll
          header={<ScreenHeader title={t("steps.patientTitle")} subtitle={progressLabel} />}
        >
          <PatientPicker onSelect={({ id }) => completeStep({ patientId: id })} />
        </Screen>
      )}
      {draftSource && (
        // Another patient, type or template starts another draft. The earlier one stays saved under its own patient.
        <DraftSteps
          key={[
            draftSource.patientId,
            draftSource.choice?.type,
            draftSource.choice?.kind,
            draftSource.template?.id,
          ].join()}
          source={draftSource}
          step={step}
          onPreview={completeStep}
          onExit={exitWizard}
        />
      )}
    </>
  );
}
