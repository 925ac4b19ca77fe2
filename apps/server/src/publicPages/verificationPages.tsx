import { formatLongDate, type Language } from "@rubrica/clinical/common";
import { formatCancellationNotice, PRINTOUT_LABELS } from "@rubrica/clinical/printouts";
import type { ComponentChildren, VNode } from "preact";
import { buildCardPage, Field, type PublicPage } from "./cardPage";
import { isContentExpired, type ContentRefusal } from "./contentAccess";
import { CONTENT_LABELS } from "./contentLabels";
import { PAGE_LABELS } from "./labels";
import type { Verification } from "./verification";
import { DetailList, REPLY_LINK_STYLESHEET, ReplyLink } from "./verificationParts";

const REFUSAL_STATUS_CODES: Record<ContentRefusal["type"], number> = {
  cancelled: 200,
  expired: 200,
  wrong: 403,
  malformed: 422,
  locked: 429,
};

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

function buildStatusPage(
  verification: Verification,
  { lead, limits }: { lead: ComponentChildren; limits: string },
): PublicPage {
  const { language, cancelledDate } = verification;
  const labels = PAGE_LABELS[language];
  const details = [
    { label: PRINTOUT_LABELS[language].verificationCode, value: verification.code },
    { label: labels.documentType, value: labels.documentTypes[verification.type] },
    { label: labels.issueDate, value: formatLongDate(verification.issuedDate, language) },
    { label: labels.patientInitials, value: verification.patientInitials },
    { label: labels.issuer, value: verification.issuerName },
    { label: labels.registration, value: verification.registration },
  ];
  const title = cancelledDate
    ? formatCancellationNotice(cancelledDate, language)
    : labels.issuedTitle;
  const cancelledHint = verification.isReplaced ? labels.replacedHint : labels.cancelledHint;
  return buildCardPage(
    { statusCode: 200, language, title, tone: cancelledDate ? "danger" : "success" },
    <>
      {cancelledDate && <p>{cancelledHint}</p>}
      {lead}
      <DetailList details={details} />
      <p class="secondary">{limits}</p>
      <a href="/verify">{labels.checkAnother}</a>
    </>,
  );
}

/** What the code shows alone, or with a wrong key. */
export function buildVerificationPage(verification: Verification, now: Date): PublicPage {
  const { language, cancelledDate, hasKey, issuedAt } = verification;
  const labels = PAGE_LABELS[language];
  const lead = !cancelledDate && (
    <>
      <p>{labels.compareHint}</p>
      {hasKey && !isContentExpired(issuedAt, now) && <p>{CONTENT_LABELS[language].needsAddress}</p>}
    </>
  );
  return buildStatusPage(verification, { lead, limits: labels.verifyLimits });
}

type QuestionProps = { language: Language; refusal: ContentRefusal | null };

function formatAnswerError({ language, refusal }: QuestionProps): string | null {
  if (!refusal || !("remainingCount" in refusal)) return null;
  const { wrongAnswer, malformedAnswer } = CONTENT_LABELS[language];
  const problem = refusal.type === "wrong" ? wrongAnswer : malformedAnswer;
  return `${problem} ${PAGE_LABELS[language].remainingAttempts}: ${refusal.remainingCount}.`;
}

function BirthYearQuestion({ language, refusal }: QuestionProps): VNode {
  const labels = CONTENT_LABELS[language];
  if (refusal?.type === "expired") return <p>{labels.expired}</p>;
  if (refusal?.type === "locked") return <p class="error">{labels.locked}</p>;
  return (
    <form method="post">
      <p>{labels.instructions}</p>
      <Field
        name="answer"
        inputMode="numeric"
        label={labels.question}
        error={formatAnswerError({ language, refusal })}
      />
      <button>{labels.showContent}</button>
    </form>
  );
}

/** What the printed address shows until the birth year is correct. It adds nothing of the patient. */
export function buildKeyedPage(
  verification: Verification,
  { refusal, replyPath }: { refusal: ContentRefusal | null; replyPath: string | null },
): PublicPage {
  const { language, cancelledDate } = verification;
  const lead = (
    <>
      {replyPath && <ReplyLink path={replyPath} language={language} />}
      {!cancelledDate && <BirthYearQuestion language={language} refusal={refusal} />}
    </>
  );
  const limits = CONTENT_LABELS[language].issuerLimits;
  const page = buildStatusPage(verification, { lead, limits });
  return {
    ...page,
    statusCode: refusal ? REFUSAL_STATUS_CODES[refusal.type] : 200,
    stylesheet: page.stylesheet + REPLY_LINK_STYLESHEET,
  };
}
