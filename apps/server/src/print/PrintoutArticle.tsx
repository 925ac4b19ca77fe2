import { joinParts } from "@rubrica/clinical/common";
import { PRINTOUT_LABELS, splitReplyBlocks, type Printout } from "@rubrica/clinical/printouts";
import type { VNode } from "preact";
import { BlockSection } from "./BlockSection";
import { isForm, splitClosingBlocks } from "./pagination";
import { Credentials, PrintoutHeader } from "./PrintoutHeader";

/** Data URIs. */
export type PrintoutImages = {
  logo: string | null;
  signature: string | null;
  qrCode: string | null;
};

type Props = { printout: Printout; images: PrintoutImages };

function Closing({ printout: { title, issuer, issuance, language }, images }: Props): VNode {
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
        <p class="secondary">
          <Credentials issuer={issuer} />
        </p>
      </div>
      {issuance && (
        <div class="verification">
          {images.qrCode && <img src={images.qrCode} alt={labels.qrCode} />}
          {/* In print, the title is repeated here, because this may be a later page. */}
          <div data-title={title}>
            {issuance.replyPrompt && (
              <p class="reply-prompt">
                <strong>{issuance.replyPrompt.title}</strong> · {issuance.replyPrompt.instructions}
              </p>
            )}
            <p>
              {labels.verificationCode} <span class="code">{issuance.code}</span>
            </p>
            <p>{issuance.issuedAtText}</p>
            <p class="secondary">{issuance.signingStatement}</p>
            <p class="secondary">
              {/* A link, because nobody can scan the screen on which they read the document. */}
              {labels.verifyAt} <a href={issuance.verificationUrl}>{issuance.verificationUrl}</a>
            </p>
          </div>
        </div>
      )}
    </footer>
  );
}

export function PrintoutArticle({ printout, images }: Props): VNode {
  const { signedBlocks, replyBlocks } = splitReplyBlocks(printout.blocks);
  const { leadingBlocks, closingBlocks, isContinuation } = splitClosingBlocks(signedBlocks);
  const endingClassNames = [
    "ending",
    isContinuation && "continuation",
    closingBlocks.length === 0 && "signature-only",
  ];
  return (
    <article class={isForm(printout.blocks) ? "printout compact" : "printout"}>
      <PrintoutHeader printout={printout} logo={images.logo} />
      {leadingBlocks.map((block) => (
        <BlockSection block={block} />
      ))}
      <div class={joinParts(endingClassNames, " ")}>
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
