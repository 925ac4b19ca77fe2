import type { SheetColumn } from "@rubrica/clinical/patientImport";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal, isServerFailure } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Checkbox } from "../../../components/fields/Checkbox";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useCountOptions } from "../hooks/useCountOptions";
import { useImportCheck } from "../hooks/useImportCheck";
import { useImportSubmission } from "../hooks/useImportSubmission";
import type { Spreadsheet } from "../pickSpreadsheet";
import { CheckSummary } from "./CheckSummary";
import { ColumnFieldSheet } from "./ColumnFieldSheet";
import { ImportResult } from "./ImportResult";
import { ReportList } from "./ReportList";

type Props = { spreadsheet: Spreadsheet; onChooseFile: () => void; onUndone: () => void };

export function ImportReview({ spreadsheet, onChooseFile, onUndone }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const toCountOptions = useCountOptions();
  const check = useImportCheck(spreadsheet.content);
  const [editedColumn, setEditedColumn] = useState<SheetColumn | null>(null);
  const [isOfferAccepted, setIsOfferAccepted] = useState(false);
  const { report } = check;
  const newCount = report?.newCount ?? 0;
  const allergyPatientCount = report?.newAllergyPatientCount ?? 0;
  const addAllergies = isOfferAccepted && allergyPatientCount > 0;
  const submission = useImportSubmission(spreadsheet.content, { ...check.choices, addAllergies });

  if (submission.report) {
    return (
      <ImportResult
        fileName={spreadsheet.name}
        report={submission.report}
        hasAddedAllergies={submission.hasAddedAllergies}
        onUndone={onUndone}
      />
    );
  }

  function getSubmitLabel(): string {
    if (newCount > 0) return t("review.import", toCountOptions(newCount));
    if (addAllergies) return t("review.addAllergiesOnly");
    return report?.question === null ? t("review.nothingNew") : t("entry.short");
  }

  const isFileRefused = isRefusal(check.error) && check.columns.length === 0;
  const footer = isFileRefused ? (
    <Button label={t("review.chooseAnother")} onPress={onChooseFile} />
  ) : (
    <>
      <RequestErrorCard error={submission.error} onRetry={submission.submitImport} />
      {isServerFailure(submission.error) && (
        <AppText variant="secondary">{t("review.retryHint")}</AppText>
      )}
      <Button
        label={getSubmitLabel()}
        disabled={newCount === 0 && !addAllergies}
        isLoading={submission.isImporting}
        onPress={submission.submitImport}
      />
    </>
  );

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title={t("review.title")}
          subtitle={spreadsheet.name}
          action={
            isFileRefused ? undefined : (
              <IconButton
                icon="folder-open-outline"
                label={t("review.chooseAnother")}
                disabled={submission.isImporting}
                onPress={onChooseFile}
              />
            )
          }
        />
      }
      footer={footer}
    >
      <ReportList
        rows={report?.rows ?? []}
        columns={check.columns}
        onColumnPress={submission.isImporting ? undefined : setEditedColumn}
      >
        <CheckSummary check={check} />
        {allergyPatientCount > 0 && (
          <Card>
            <Checkbox
              label={t("review.addAllergies", toCountOptions(allergyPatientCount))}
              hint={t("review.addAllergiesHint")}
              isChecked={isOfferAccepted}
              disabled={submission.isImporting}
              onChange={setIsOfferAccepted}
            />
          </Card>
        )}
      </ReportList>
      {editedColumn && (
        <ColumnFieldSheet
          column={editedColumn}
          onChoose={(field) => check.chooseField(editedColumn.index, field)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Screen>
  );
}
