import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { Spinner } from "../../../components/primitives/Spinner";
import type { ImportCheck } from "../hooks/useImportCheck";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { OutcomeCounts } from "./OutcomeCounts";

/** What is still to be settled about the file, then its counts. */
export function CheckSummary({ check }: { check: ImportCheck }): ReactElement {
  const { t } = useTranslation("patientImport");
  const { report, error, dateQuestion } = check;
  return (
    <>
      {report?.question?.code === "missing_columns" && (
        <AlertCard tone="danger" title={report.question.message} message={t("check.missingHint")} />
      )}
      {dateQuestion && (
        <DateOrderQuestion
          question={dateQuestion}
          value={check.choices.dateOrder}
          onChange={check.chooseDateOrder}
        />
      )}
      {report?.notices.map((notice) => (
        <AlertCard key={notice} tone="warning" title={notice} />
      ))}
      <RequestErrorCard error={error} onRetry={check.retryCheck} />
      {!report && !error && (
        <Card>
          <Row>
            <Spinner label={t("check.progress")} />
            <AppText variant="secondary">{t("check.progress")}</AppText>
          </Row>
        </Card>
      )}
      {report?.question === null && <OutcomeCounts report={report} />}
    </>
  );
}
