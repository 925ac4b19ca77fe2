import { joinParts } from "@rubrica/clinical/common";
import { PRINTOUT_LABELS, splitReplyBlocks, type Printout } from "@rubrica/clinical/printouts";
import type { VNode } from "preact";
import { BlockSection } from "./BlockSection";
import { splitClosingBlocks } from "./pagination";

/** Data URIs. */
export type PrintoutImages = {
  logo: string | null;
  signature: string | null;
  qrCode: string | null;
};

type Props = { printout: Printout; images: PrintoutImages };

function Letterhead({ printout: { letterhead, issuer }, images }: Props): VNode {
  return (
    <header class="letterhead">
      {images.logo && <img class="logo" src={images.logo} alt="" />}
      <div class="clinic">
        <p class="clinic-name">{letterhead.name ?? issuer.name}</p>
        {letterhead.line && <p class="secondary">{letterhead.line}</p>}
      </div>
      <div class="letterhead-issuer secondary">
        {letterhead.name && (
          <p>
            <strong>{issuer.name}</strong>
          </p>
        )}
        <p>{joinParts([issuer.specialty, issuer.registration])}</p>
        {issuer.phone && <p>{issuer.phone}</p>}
      </div>
    </header>
  );
}

function Closing({ printout: { issuer, issuance, language }, images }: Props): VNode {
  const labels = PRINTOUT_LABELS[language];
  return (
    <footer class="closing">
      <div class="signer">
        <div class="signature-space">
          {images.signature && <img src={images.signature} alt={labels.signature} />}
        </div>
        <p>
          <strong>{issuer.name}</strong>
        </p>
        <p class="secondary">{joinParts([issuer.specialty, issuer.registration])}</p>
      </div>
      {issuance && (
        <div class="verification">
          {images.qrCode && <img src={images.qrCode} alt={labels.qrCode} />}
          <div>
            <p>
              {labels.verificationCode} <span class="code">{issuance.code}</span>
            </p>
            <p>{issuance.issuedAtText}</p>
            <p class="secondary">{issuance.signingStatement}</p>
            <p class="secondary">
              {labels.verifyAt} {issuance.verificationUrl}
            </p>
          </div>
        </div>
      )}
    </footer>
  );
}

export function PrintoutArticle({ printout, images }: Props): VNode {
  const { title, patient, cancellationNotice, language } = printout;
  const { signedBlocks, replyBlocks } = splitReplyBlocks(printout.blocks);
  const { leadingBlocks, closingBlocks, isContinuation } = splitClosingBlocks(signedBlocks);
  return (
    <article class="printout">
      <Letterhead printout={printout} images={images} />
      {cancellationNotice && <p class="cancellation">{cancellationNotice}</p>}
      <h1>{title}</h1>
      <section class="patient">
        <p class="overline">{PRINTOUT_LABELS[language].patient}</p>
        <p class="patient-name">{patient.name}</p>
        <dl>
          {patient.details.map(({ label, value }) => (
            <div>
              <dt>{label}</dt> <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </section>
      {leadingBlocks.map((block) => (
        <BlockSection block={block} />
      ))}
      <div class={isContinuation ? "ending continuation" : "ending"}>
        {closingBlocks.map((block) => (
          <BlockSection block={block} />
        ))}
        <Closing printout={printout} images={images} />
      </div>
      {replyBlocks.map((block) => (
        <BlockSection block={block} />
      ))}
    </article>
  );
}
