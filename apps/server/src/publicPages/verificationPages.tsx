import { formatLongDate, type Language } from "@rubrica/clinical/common";
import { formatCancellationNotice, PRINTOUT_LABELS } from "@rubrica/clinical/printouts";
import { buildCardPage, Field, type PublicPage } from "./cardPage";
import { PAGE_LABELS } from "./labels";
import type { Verification } from "./verification";

export function buildCodeFormPage(language: Language, unknownCode?: string): PublicPage {
  const labels = PAGE_LABELS[language];
  return buildCardPage(
    { statusCode: unknownCode ? 404 : 200, language, title: labels.verifyTitle },
    <form method="get" action="/verify">
      <p>{labels.verifyInstructions}</p>
      <Field
        name="code"
        value={unknownCode}
        autocapitalize="characters"
        autocorrect="off"
        label={PRINTOUT_LABELS[language].verificationCode}
        error={unknownCode ? labels.unknownCode : null}
      />
      <button>{labels.checkCode}</button>
    </form>,
  );
}

export function buildVerificationPage(verification: Verification): PublicPage {
  const { language, cancelledDate } = verification;
  const labels = PAGE_LABELS[language];
  const details = [
    [PRINTOUT_LABELS[language].verificationCode, verification.code],
    [labels.documentType, labels.documentTypes[verification.type]],
    [labels.issueDate, formatLongDate(verification.issuedDate, language)],
    [labels.patientInitials, verification.patientInitials],
    [labels.issuer, verification.issuerName],
    [labels.registration, verification.registration],
  ];
  const title = cancelledDate
    ? formatCancellationNotice(cancelledDate, language)
    : labels.issuedTitle;
  const cancelledHint = verification.isReplaced ? labels.replacedHint : labels.cancelledHint;
  return buildCardPage(
    { statusCode: 200, language, title, tone: cancelledDate ? "danger" : "success" },
    <>
      <p>{cancelledDate ? cancelledHint : labels.compareHint}</p>
      <dl>
        {details.map(([label, value]) => (
          <div>
            <dt class="secondary">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <p class="secondary">{labels.verifyLimits}</p>
      <a href="/verify">{labels.checkAnother}</a>
    </>,
  );
}
