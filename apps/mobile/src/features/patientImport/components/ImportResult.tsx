import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { IMPORT_UNDO_DAYS, type PatientImportReport } from "@rubrica/clinical/patientImport";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Row } from "../../../components/primitives/Row";
import { useCountOptions } from "../hooks/useCountOptions";
import { OutcomeCounts } from "./OutcomeCounts";
import { ReportList } from "./ReportList";
import { UndoImportSheet } from "./UndoImportSheet";

type Props = {
  fileName: string;
  report: PatientImportReport;
  hasAddedAllergies: boolean;
  onUndone: () => void;
};

export function ImportResult({
  fileName,
  report,
  hasAddedAllergies,
  onUndone,
}: Props): ReactElement {
  const { t } = useTranslation(["patientImport", "common"]);
  const navigation = useNavigation();
  const toCountOptions = useCountOptions();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const { id, newCount, newAllergyPatientCount } = report;
  const allergiesText = t("result.allergies", toCountOptions(newAllergyPatientCount));
  const message = joinParts(
    [
      hasAddedAllergies && allergiesText,
      newCount > 0 && t("result.undoHint", { dayCount: IMPORT_UNDO_DAYS }),
    ],
    " ",
  );

  return (
    <Screen
      disableScroll
      header={<ScreenHeader title={t("title")} subtitle={fileName} />}
      footer={
        <Row>
          {newCount > 0 && (
            <Button
              variant="outlined"
              label={t("common:actions.undo")}
              onPress={() => setIsConfirmingUndo(true)}
            />
          )}
          <Button grow label={t("common:actions.done")} onPress={navigation.goBack} />
        </Row>
      }
    >
      <ReportList rows={report.rows}>
        <AlertCard
          tone="success"
          title={newCount > 0 ? t("result.title", toCountOptions(newCount)) : t("result.noneNew")}
          message={message}
        />
        <OutcomeCounts report={report} />
      </ReportList>
      {isConfirmingUndo && id && (
        <UndoImportSheet
          importId={id}
          patientCount={newCount}
          onUndone={onUndone}
          onClose={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}
