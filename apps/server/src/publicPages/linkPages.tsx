import { formatCancellationNotice } from "@rubrica/clinical/printouts";
import type { VNode } from "preact";
import { buildCardPage, buildNoticePage, Field, type PublicPage } from "./cardPage";
import { PAGE_LABELS } from "./labels";
import { listValidDocuments, type AnswerProblem, type Link } from "./linkAccess";

const PROBLEM_STATUS_CODES: Record<AnswerProblem["type"], number> = { wrong: 403, malformed: 422 };

function buildQuestionPage(link: Link, problem: AnswerProblem | null): PublicPage {
  const labels = PAGE_LABELS[link.language];
  const error =
    problem &&
    `${labels.answerProblems[problem.type]} ${labels.remainingAttempts}: ${problem.remainingCount}.`;
  const statusCode = problem ? PROBLEM_STATUS_CODES[problem.type] : 200;
  const validCount = listValidDocuments(link).length;
  return buildCardPage(
    { statusCode, language: link.language, title: labels.identityTitle },
    <form method="post">
      <p>
        <strong dir="auto">{link.professionalName}</strong>{" "}
        {validCount > 1 ? labels.formatSentYouDocuments(validCount) : labels.sentYouADocument}
      </p>
      <Field
        name="answer"
        inputMode="numeric"
        label={labels.questions[link.acceptsPhoneDigits ? "birthYearOrPhone" : "birthYear"]}
        error={error}
      />
      <button>{validCount > 1 ? labels.openDocuments : labels.openDocument}</button>
      <p class="secondary">{labels.guardianHint}</p>
    </form>,
  );
}

type CancellationProps = { link: Link; isReplaced: boolean };

/** It may be shown with no question first, so it holds neither the reason nor the content. */
export function CancellationAdvice({ link, isReplaced }: CancellationProps): VNode {
  const labels = PAGE_LABELS[link.language].cancelledLink;
  const { explanation, advice } = isReplaced ? labels.replaced : labels.withdrawn;
  return (
    <>
      <p>
        {labels.issuedBy} <strong dir="auto">{link.professionalName}</strong>. {explanation}
      </p>
      <p>{advice}</p>
    </>
  );
}

/** For a link whose documents are all cancelled. */
function buildCancelledPage(link: Link): PublicPage {
  const { language } = link;
  const labels = PAGE_LABELS[language];
  const notices = link.documents.flatMap(({ cancelledDate, isReplaced }) =>
    cancelledDate
      ? {
          title: formatCancellationNotice(cancelledDate, language),
          advice: <CancellationAdvice link={link} isReplaced={isReplaced} />,
        }
      : [],
  );
  const options = { statusCode: 200, language, tone: "danger" } as const;
  const [firstNotice] = notices;
  if (firstNotice && notices.length === 1)
    return buildCardPage({ ...options, title: firstNotice.title }, firstNotice.advice);

  return buildCardPage(
    { ...options, title: labels.cancelledLink.allTitle },
    notices.map(({ title, advice }, index) => (
      <>
        <p class="overline">{labels.formatPosition(index + 1, notices.length)}</p>
        <h2>{title}</h2>
        {advice}
      </>
    )),
  );
}

/** What a visitor sees until they give a correct answer. It never names the patient. */
export function buildLinkPage(link: Link, problem: AnswerProblem | null): PublicPage {
  const { status, language } = link;
  if (status === "revoked" || status === "expired")
    return buildNoticePage(410, "unavailable", language);
  if (listValidDocuments(link).length === 0) return buildCancelledPage(link);
  if (status === "locked") return buildNoticePage(429, "locked", language);
  return buildQuestionPage(link, problem);
}
