import { formatLongDate, getLastDay, type Language } from "@rubrica/clinical/common";
import { MAX_CERTIFICATE_DAYS, type DocumentBody } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../components/fields/Checkbox";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { DayCountField } from "../../../components/fields/DayCountField";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { IcdCodesField } from "../../conditions/components/IcdCodesField";
import { DraftBlanksCard, TemplateBlanksCard } from "./BlankCards";
import { DisclosureCards } from "./DisclosureCards";
import { LastFocusProvider } from "./LastFocusProvider";
import { MergeTextField } from "./MergeTextField";

function formatLastDay(
  { certificateDays, certificateStart }: DocumentBody,
  language: Language,
): string | null {
  if (!certificateStart || certificateDays === null) return null;
  if (certificateDays < 1 || certificateDays > MAX_CERTIFICATE_DAYS) return null;
  return formatLongDate(getLastDay(certificateStart, certificateDays), language);
}

export function CertificateEditor({
  body,
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const lastDay = formatLastDay(body, language);
  const statementProps = {
    multiline: true,
    label: t("certificate.statement"),
    placeholder: t("certificate.statementPlaceholder"),
    value: body.bodyText,
    error: errors.bodyText,
    onChangeText: (bodyText: string) => onChange({ bodyText }),
  };

  return (
    <>
      <Card title={t("certificate.leaveTitle")}>
        <DayCountField
          label={t("certificate.days")}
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
            label={t("certificate.startDate")}
            mode="date"
            value={body.certificateStart}
            error={errors.certificateStart}
            onChange={(certificateStart) => onChange({ certificateStart })}
          />
        )}
        {lastDay && (
          <Badge
            tone="primary"
            icon="calendar-outline"
            label={t("certificate.lastDay", { lastDay })}
          />
        )}
      </Card>
      <Card title={t("certificate.detailsTitle")}>
        {target ? (
          <TextField {...statementProps} />
        ) : (
          <LastFocusProvider>
            <MergeTextField {...statementProps} isTemplate showChipsAtOnce />
          </LastFocusProvider>
        )}
        <IcdCodesField
          label={t("certificate.icdCode")}
          placeholder={t("certificate.icdPlaceholder")}
          patientId={target?.patientId ?? null}
          value={body.icdCode}
          error={errors.icdCode}
          onChangeText={(icdCode) => onChange({ icdCode })}
        />
        {target && body.icdCode.trim() !== "" && (
          <>
            <Checkbox
              label={t("certificate.diagnosisConsent")}
              isChecked={body.diagnosisConsent}
              onChange={(diagnosisConsent) => onChange({ diagnosisConsent })}
            />
            <FieldError message={errors.diagnosisConsent} />
          </>
        )}
      </Card>
      {target ? (
        <DraftBlanksCard body={body} errors={errors} onChange={onChange} />
      ) : (
        <TemplateBlanksCard body={body} errors={errors} onChange={onChange} />
      )}
      {target && (
        <DisclosureCards body={body} target={target} errors={errors} onChange={onChange} />
      )}
    </>
  );
}
