import { joinParts } from "@rubrica/clinical/common";
import {
  listCivilNameFields,
  PRINTOUT_LABELS,
  type Printout,
  type PrintoutExcerpt,
} from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";
import { buildPrintoutPage } from "../print/renderPrintoutHtml";
import { buildCardPage, type PublicPage } from "./cardPage";
import type { SignedContent } from "./contentAccess";
import { CONTENT_LABELS } from "./contentLabels";
import { PAGE_LABELS } from "./labels";
import { DOCUMENT_PAGE_STYLESHEET } from "./stylesheets";
import { DetailList, REPLY_LINK_STYLESHEET, ReplyLink } from "./verificationParts";

// A printed copy says that it is a check, so that it cannot pass for a second prescription.
const SUMMARY_STYLESHEET = `
.check-summary { display: grid; justify-items: start; gap: 8px; margin-bottom: 16px; }
.check-title { color: var(--success); font-size: 1.4em; font-weight: 700; line-height: 1.25; }
@media print { .reply-link { display: none; } }
`;

function buildExcerptPage(printout: Printout, excerpt: PrintoutExcerpt): PublicPage {
  const { language, patient, issuer, issuance } = printout;
  const labels = CONTENT_LABELS[language];
  const pageLabels = PAGE_LABELS[language];
  const printoutLabels = PRINTOUT_LABELS[language];
  const details = [
    { label: pageLabels.documentType, value: excerpt.title },
    { label: printoutLabels.patient, value: patient.name },
    ...listCivilNameFields(printout),
    ...excerpt.fields,
    { label: pageLabels.issuer, value: issuer.name },
    { label: pageLabels.registration, value: issuer.registration },
  ];
  return buildCardPage(
    { statusCode: 200, language, title: labels.signedTitle, tone: "success" },
    <>
      <p>{labels.excerptCompareHint}</p>
      <DetailList details={details} />
      <p>{joinParts([issuance?.code, issuance?.issuedAtText])}</p>
      <p class="secondary">
        {labels.excerptLimits} {labels.issuerLimits}
      </p>
      <a href="/verify">{pageLabels.checkAnother}</a>
    </>,
  );
}

/** What the holder of the printed address sees after a correct birth year. */
export async function buildContentPage(
  tenant: Tenant,
  { printout, excerpt }: SignedContent,
  replyPath: string | null,
): Promise<PublicPage> {
  if (excerpt) return buildExcerptPage(printout, excerpt);

  const { language, stylesheet, content } = await buildPrintoutPage(tenant, printout);
  const labels = CONTENT_LABELS[language];
  return {
    statusCode: 200,
    language,
    // The document's own title would stay in the browser's history.
    title: labels.signedTitle,
    stylesheet: stylesheet + DOCUMENT_PAGE_STYLESHEET + REPLY_LINK_STYLESHEET + SUMMARY_STYLESHEET,
    content: (
      <main>
        <div class="check-summary">
          <p class="check-title">{labels.signedTitle}</p>
          <p>{labels.compareHint}</p>
          <p class="secondary">{labels.issuerLimits}</p>
          {replyPath && <ReplyLink path={replyPath} language={language} />}
        </div>
        {content}
      </main>
    ),
  };
}
