import { formatLongDate, getLastDay } from "@rubrica/clinical/common";
import { MAX_CERTIFICATE_DAYS, type DocumentBody } from "@rubrica/clinical/documents";
import { listBlankNames } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { Checkbox } from "../../../components/fields/Checkbox";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { DayCountField } from "../../../components/fields/DayCountField";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { BlankFields } from "./BlankFields";

function formatLastDay({ certificateDays, certificateStart }: DocumentBody): string | null {
  if (!certificateStart || certificateDays === null) return null;
  if (certificateDays < 1 || certificateDays > MAX_CERTIFICATE_DAYS) return null;
  return formatLongDate(getLastDay(certificateStart, certificateDays));
}

export function CertificateEditor({
  body,
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const lastDay = formatLastDay(body);
  const blankNames = target ? listBlankNames(body) : [];

  return (
    <>
      <Card title="Leave">
        <DayCountField
          label="Days of leave"
          icon="hourglass-outline"
          value={body.certificateDays}
          rejectedText={body.rejectedDaysText}
          error={errors.certificateDays}
          onChange={(certificateDays, rejectedDaysText) =>
            onChange({ certificateDays, rejectedDaysText })
          }
        />
        {target && (
          <DateTimeField
            label="Start date"
            mode="date"
            value={body.certificateStart}
            error={errors.certificateStart}
            onChange={(certificateStart) => onChange({ certificateStart })}
          />
        )}
        {lastDay && (
          <Badge tone="primary" icon="calendar-outline" label={`Last day of leave: ${lastDay}`} />
        )}
      </Card>
      <Card title="Details">
        <TextField
          multiline
          label="Statement"
          placeholder="Optional. It prints below the period of leave."
          value={body.bodyText}
          error={errors.bodyText}
          onChangeText={(bodyText) => onChange({ bodyText })}
        />
        <TextField
          label="ICD code"
          placeholder="Optional, such as J11.1"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          value={body.icdCode}
          error={errors.icdCode}
          onChangeText={(icdCode) => onChange({ icdCode })}
        />
        {target && body.icdCode.trim() !== "" && (
          <>
            <Checkbox
              label="The patient agreed to show the diagnosis"
              isChecked={body.diagnosisConsent}
              onChange={(diagnosisConsent) => onChange({ diagnosisConsent })}
            />
            <FieldError message={errors.diagnosisConsent} />
          </>
        )}
      </Card>
      {blankNames.length > 0 && (
        <Card title="Fill in the blanks">
          <BlankFields
            names={blankNames}
            values={body.blankValues}
            errors={errors}
            onChange={(blankValues) => onChange({ blankValues })}
          />
        </Card>
      )}
    </>
  );
}
