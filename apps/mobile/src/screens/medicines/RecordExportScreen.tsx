import { getDisplayName } from "@rubrica/clinical/patients";
import {
  EXPORT_SECTIONS,
  findPeriodError,
  type ExportOptions,
} from "@rubrica/clinical/recordExport";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { useConditions } from "../../features/conditions/hooks/useConditions";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useLoadHistoryPdfSourceMutation } from "../../features/recordExport/api";
import { ExportDetailCard } from "../../features/recordExport/components/ExportDetailCard";
import { ExportPeriodCard } from "../../features/recordExport/components/ExportPeriodCard";
import { ExportPrivacyCard } from "../../features/recordExport/components/ExportPrivacyCard";
import { ExportSectionsCard } from "../../features/recordExport/components/ExportSectionsCard";
import { FhirExportCard } from "../../features/recordExport/components/FhirExportCard";
import { LANGUAGE_OPTIONS } from "../../features/settings/languageOptions";
import { uploadPatientWork } from "../../features/sync/uploadItems";
import { useSharePdf } from "../../services/useSharePdf";
import { useAppDispatch, useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function RecordExportScreen({ route }: MainScreenProps<"RecordExport">): ReactElement {
  const { t } = useTranslation("recordExport");
  const { patientId } = route.params;
  const dispatch = useAppDispatch();
  const { patient } = usePatient(patientId);
  const { conditions } = useConditions(patientId);
  const { documentLanguage } = useProfessional();
  const [loadPdfSource] = useLoadHistoryPdfSourceMutation();
  const { sharePdf, isSharing, error } = useSharePdf();
  const [options, setOptions] = useState<ExportOptions>({
    sections: EXPORT_SECTIONS,
    documentDetail: "full",
    includePrivate: false,
    language: documentLanguage,
  });
  const isValid = options.sections.length > 0 && !findPeriodError(options.from, options.to);

  function changeOptions(changes: Partial<ExportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function shareHistory(): void {
    void sharePdf(async () => {
      if (options.sections.includes("conditions"))
        await dispatch(uploadPatientWork(patientId, "condition"));
      return loadPdfSource({ patientId, ...options }).unwrap();
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t("screen.title")} subtitle={patient && getDisplayName(patient)} />
      }
      footer={
        <>
          <RequestErrorCard error={error} onRetry={shareHistory} />
          <Button
            icon="share-outline"
            label={t("screen.sharePdf")}
            isLoading={isSharing}
            disabled={!isValid}
            onPress={shareHistory}
          />
        </>
      }
    >
      <ExportPeriodCard period={options} onChange={changeOptions} />
      <ExportSectionsCard
        sections={options.sections}
        onChange={(sections) => changeOptions({ sections })}
      />
      {conditions?.some(({ isPrivate }) => isPrivate) && (
        <ExportPrivacyCard options={options} onChange={changeOptions} />
      )}
      {options.sections.includes("documents") && (
        <ExportDetailCard
          detail={options.documentDetail}
          onChange={(documentDetail) => changeOptions({ documentDetail })}
        />
      )}
      <Card title={t("screen.language")}>
        <ChoiceChips
          hideLabel
          label={t("screen.language")}
          options={LANGUAGE_OPTIONS}
          value={options.language}
          onChange={(language) => changeOptions({ language })}
        />
      </Card>
      <FhirExportCard patientId={patientId} />
    </Screen>
  );
}
