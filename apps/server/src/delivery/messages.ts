import { isolateDirection, joinParts, type Language } from "@rubrica/clinical/common";
import type { ThirdPartyLabel } from "@rubrica/clinical/deliveries";
import type { ServerContext } from "../context";
import { deriveLinkToken, deriveOwnLinkToken } from "./links";

export type MessageDocument = {
  deliveryId: string;
  isCorrection: boolean;
  /** Null when the document has no link of its own. */
  ownLinkLabel: ThirdPartyLabel | null;
};

export type Message = {
  id: string;
  language: Language;
  professionalName: string;
  documents: MessageDocument[];
};

type MessageTexts = {
  url: string;
  subject: string;
  emailText: string;
  smsText: string;
  shareText: string;
};

const WORDING = {
  en: {
    document: "a document",
    correctedDocument: "a corrected document",
    documents: "documents",
    withCorrection: "including a correction",
    formatSubject: (sender: string, document: string) => `${sender} sent you ${document}`,
    formatSms: (sender: string, document: string) => `${sender} sent you ${document}`,
    openOne: "through Rubrica. Open it here:",
    openMany: "through Rubrica. Open them here:",
    correctionOfOne: "This correction replaces the earlier version, which is no longer valid.",
    correctionAmongMany:
      "They include a correction. The earlier version that it replaces is no longer valid.",
    ownLinks:
      "The link above shows everything, so do not forward it or this message. To pass on one document, copy only its own link. It shows nothing else, and whoever opens it needs the patient's year of birth:",
    ownLinksInSms:
      "That link shows everything, so do not forward this message. To pass on one document, copy only its own link:",
    labels: { certificate: "Certificate", declaration: "Declaration", letter: "Letter" },
    question:
      "You will be asked one question to confirm that it is you. This link is personal and works for one year.",
    unexpected: "If you were not expecting this message, you can ignore it.",
  },
  "pt-BR": {
    document: "um documento",
    correctedDocument: "um documento corrigido",
    documents: "documentos",
    withCorrection: "incluindo um corrigido",
    formatSubject: (sender: string, document: string) => `${sender} enviou ${document} para você`,
    formatSms: (sender: string, document: string) => `${sender} enviou ${document}`,
    openOne: "pelo Rubrica. Abra aqui:",
    openMany: "pelo Rubrica. Abra aqui:",
    correctionOfOne: "Esta correção substitui a versão anterior, que não é mais válida.",
    correctionAmongMany:
      "Há uma correção entre eles. A versão anterior, que ela substitui, não é mais válida.",
    ownLinks:
      "O link acima mostra tudo, então não o encaminhe, nem esta mensagem. Para repassar um documento, copie só o link dele. Esse link não mostra mais nada, e quem o abrir precisará do ano de nascimento do paciente:",
    ownLinksInSms:
      "Esse link mostra tudo: evite encaminhar esta mensagem. Para repassar um documento, copie apenas o link dele:",
    labels: { certificate: "Atestado", declaration: "Declaração", letter: "Carta" },
    question:
      "Faremos uma pergunta para confirmar que é você. Este link é pessoal e vale por um ano.",
    unexpected: "Se você não esperava esta mensagem, pode ignorá-la.",
  },
};

function describeContents({ language, documents }: Message): {
  contents: string;
  /** An SMS has no room for `correctionNote`. */
  smsContents: string;
  invitation: string;
  correctionNote: string | null;
} {
  const wording = WORDING[language];
  const hasCorrection = documents.some(({ isCorrection }) => isCorrection);
  if (documents.length > 1) {
    const contents = `${documents.length} ${wording.documents}`;
    return {
      contents,
      smsContents: hasCorrection ? `${contents}, ${wording.withCorrection}` : contents,
      invitation: wording.openMany,
      correctionNote: hasCorrection ? wording.correctionAmongMany : null,
    };
  }
  const contents = hasCorrection ? wording.correctedDocument : wording.document;
  return {
    contents,
    smsContents: contents,
    invitation: wording.openOne,
    correctionNote: hasCorrection ? wording.correctionOfOne : null,
  };
}

/** Documents with the same label are numbered, in the order of the message's page. */
function listOwnLinks({ language, documents }: Message): { deliveryId: string; label: string }[] {
  return documents.flatMap((document) => {
    const { deliveryId, ownLinkLabel } = document;
    if (!ownLinkLabel) return [];
    const label = WORDING[language].labels[ownLinkLabel];
    const sameLabelDocuments = documents.filter((other) => other.ownLinkLabel === ownLinkLabel);
    if (sameLabelDocuments.length === 1) return { deliveryId, label };
    return { deliveryId, label: `${label} ${sameLabelDocuments.indexOf(document) + 1}` };
  });
}

/** A message may reach the wrong person, so it names only the professional. */
export function buildMessageTexts(
  message: Message,
  { publicUrl, appSecret }: ServerContext["settings"],
): MessageTexts {
  const wording = WORDING[message.language];
  const { contents, smsContents, invitation, correctionNote } = describeContents(message);
  const sender = isolateDirection(message.professionalName);
  const subject = wording.formatSubject(sender, contents);

  const url = `${publicUrl}/d/${deriveLinkToken(message.id, appSecret)}`;
  const ownLinkLines = listOwnLinks(message).map(
    ({ deliveryId, label }) =>
      `${label}: ${publicUrl}/d/${deriveOwnLinkToken(deliveryId, appSecret)}`,
  );
  const hasOwnLinks = ownLinkLines.length > 0;

  const shareText = joinParts(
    [
      `${subject} ${invitation}`,
      url,
      correctionNote,
      wording.question,
      hasOwnLinks && wording.ownLinks,
      ...ownLinkLines,
    ],
    "\n\n",
  );
  const smsText = joinParts(
    [
      `${wording.formatSms(sender, smsContents)}: ${url}`,
      hasOwnLinks && wording.ownLinksInSms,
      ...ownLinkLines,
    ],
    "\n",
  );
  return { url, subject, emailText: `${shareText}\n\n${wording.unexpected}`, smsText, shareText };
}
