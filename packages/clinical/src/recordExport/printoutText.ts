import { joinParts, removeDirectionIsolates } from "../common";
import {
  listPrintedPatientDetails,
  PRINTOUT_LABELS,
  splitReplyBlocks,
  type LabelledValue,
  type Printout,
  type PrintoutBlock,
} from "../printouts";

function formatField({ label, value }: LabelledValue): string {
  return `${label}: ${value}`;
}

function listBlockLines(block: PrintoutBlock): string[] {
  switch (block.type) {
    case "text":
      return [block.text];
    case "fields":
      return block.fields.map(formatField);
    case "list":
      return block.items.flatMap(({ text, aside, details = [] }, index) => [
        `${block.ordered ? `${index + 1}.` : "-"} ${joinParts([text, aside])}`,
        ...details,
      ]);
    case "table": {
      const header = block.columns.map((column) => column.label);
      return [header, ...block.rows, block.footer ?? []].map((cells) => cells.join("\t"));
    }
    case "signatures":
      return block.signers.map(({ name, role }) => joinParts([name, role], ", "));
    case "ruledLines":
      return [];
  }
}

function listTitledLines(block: PrintoutBlock): (string | null)[] {
  return [block.title, ...listBlockLines(block)];
}

/** Every word of `printout` as plain text, in the order of the printed page, for a FHIR attachment. */
export function formatPrintoutText(printout: Printout): string {
  const { letterhead, patient, issuer, issuance } = printout;
  const labels = PRINTOUT_LABELS[printout.language];
  const { signedBlocks, replyBlocks } = splitReplyBlocks(printout.blocks);
  const paragraphs = [
    [letterhead.name ?? issuer.name, letterhead.line, issuer.phone],
    [printout.cancellationNotice],
    [printout.title],
    [{ label: labels.patient, value: patient.name }, ...listPrintedPatientDetails(printout)].map(
      formatField,
    ),
    ...signedBlocks.map(listTitledLines),
    [issuer.name, joinParts([issuer.specialty, issuer.registration])],
    [
      issuance?.replyPrompt?.title,
      issuance?.replyPrompt?.instructions,
      issuance && formatField({ label: labels.verificationCode, value: issuance.code }),
      issuance?.issuedAtText,
      issuance?.signingStatement,
      issuance && `${labels.verifyAt} ${issuance.verificationUrl}`,
    ],
    ...replyBlocks.map(listTitledLines),
  ];
  const paragraphTexts = paragraphs.map((lines) => joinParts(lines, "\n"));
  return removeDirectionIsolates(joinParts(paragraphTexts, "\n\n"));
}
