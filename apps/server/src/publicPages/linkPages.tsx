import type { CalendarDate } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { formatCancellationNotice } from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";
import { getIssuedPrintout } from "../print/documentPdfs";
import { buildPrintoutPage } from "../print/renderPrintoutHtml";
import { buildCardPage, buildNoticePage, Field, type PublicPage } from "./cardPage";
import { PAGE_LABELS } from "./labels";
import type { AnswerProblem, Link } from "./linkAccess";
import { DOCUMENT_PAGE_STYLESHEET } from "./stylesheets";

const PROBLEM_STATUS_CODES: Record<AnswerProblem["type"], number> = { wrong: 403, malformed: 422 };

function buildQuestionPage(link: Link, problem: AnswerProblem | null): PublicPage {
  const labels = PAGE_LABELS[link.language];
  const error =
    problem &&
    `${labels.answerProblems[problem.type]} ${labels.remainingAttempts}: ${problem.remainingCount}.`;
  const statusCode = problem ? PROBLEM_STATUS_CODES[problem.type] : 200;
  return buildCardPage(
    { statusCode, language: link.language, title: labels.identityTitle },
    <form method="post">
      <p>
        <strong dir="auto">{link.professionalName}</strong> {labels.sentYouADocument}
      </p>
      <Field
        name="answer"
        inputMode="numeric"
        label={labels.questions[link.acceptsPhoneDigits ? "birthYearOrPhone" : "birthYear"]}
        error={error}
      />
      <button>{labels.openDocument}</button>
      <p class="secondary">{labels.guardianHint}</p>
    </form>,
  );
}

/** Shown with no question first, so it holds neither the reason nor the content. */
function buildCancelledPage(link: Link, cancelledDate: CalendarDate): PublicPage {
  const { language } = link;
  const labels = PAGE_LABELS[language].cancelledLink;
  const { explanation, advice } = link.isReplaced ? labels.replaced : labels.withdrawn;
  const title = formatCancellationNotice(cancelledDate, language);
  return buildCardPage(
    { statusCode: 200, language, title, tone: "danger" },
    <>
      <p>
        {labels.issuedBy} <strong dir="auto">{link.professionalName}</strong>. {explanation}
      </p>
      <p>{advice}</p>
    </>,
  );
}

/** What a visitor sees until they give a correct answer. It never names the patient. */
export function buildLinkPage(link: Link, problem: AnswerProblem | null): PublicPage {
  const { status, language, cancelledDate } = link;
  if (status === "revoked" || status === "expired")
    return buildNoticePage(410, "unavailable", language);
  if (cancelledDate) return buildCancelledPage(link, cancelledDate);
  if (status === "locked") return buildNoticePage(429, "locked", language);
  return buildQuestionPage(link, problem);
}

/** The download form repeats `answer`, so access needs no cookie and leaves nothing on the device. */
export async function buildDocumentPage(
  tenant: Tenant,
  document: ClinicalDocument,
  answer: string,
): Promise<PublicPage> {
  const page = await buildPrintoutPage(tenant, getIssuedPrintout(document));
  const labels = PAGE_LABELS[page.language];
  return {
    statusCode: 200,
    language: page.language,
    // The document's own title would stay in the browser's history.
    title: "Rubrica",
    stylesheet: page.stylesheet + DOCUMENT_PAGE_STYLESHEET,
    content: (
      <main>
        <div class="toolbar">
          {document.pdfUrl && (
            <form method="post">
              <input type="hidden" name="answer" value={answer} />
              <button name="format" value="pdf">
                {labels.downloadPdf}
              </button>
            </form>
          )}
          <p class="secondary">{labels.printHint}</p>
        </div>
        {page.content}
      </main>
    ),
  };
}
