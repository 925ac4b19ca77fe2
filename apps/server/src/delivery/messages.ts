import { isolateDirection, joinParts, type Language } from "@rubrica/clinical/common";

type DeliveryMessage = { subject: string; emailText: string; smsText: string };

type MessageOptions = { language: Language; professionalName: string; isCorrection: boolean };

const WORDING = {
  en: {
    document: "a document",
    correctedDocument: "a corrected document",
    formatSubject: (sender: string, document: string) => `${sender} sent you ${document}`,
    formatSms: (sender: string, document: string) => `${sender} sent you ${document}`,
    openHere: "through Rubrica. Open it here:",
    correction: "This correction replaces the earlier version, which is no longer valid.",
    question:
      "You will be asked one question to confirm that it is you. This link is personal and works for one year.",
    unexpected: "If you were not expecting this message, you can ignore it.",
  },
  "pt-BR": {
    document: "um documento",
    correctedDocument: "um documento corrigido",
    formatSubject: (sender: string, document: string) => `${sender} enviou ${document} para você`,
    formatSms: (sender: string, document: string) => `${sender} enviou ${document}`,
    openHere: "pelo Rubrica. Abra aqui:",
    correction: "Esta correção substitui a versão anterior, que não é mais válida.",
    question:
      "Faremos uma pergunta para confirmar que é você. Este link é pessoal e vale por um ano.",
    unexpected: "Se você não esperava esta mensagem, pode ignorá-la.",
  },
};

/** A message may reach the wrong person, so it names only the professional. */
export function buildDeliveryMessage(
  { language, professionalName, isCorrection }: MessageOptions,
  link: string,
): DeliveryMessage {
  const wording = WORDING[language];
  const document = isCorrection ? wording.correctedDocument : wording.document;
  const sender = isolateDirection(professionalName);
  const subject = wording.formatSubject(sender, document);
  return {
    subject,
    emailText: joinParts(
      [
        `${subject} ${wording.openHere}`,
        link,
        isCorrection && wording.correction,
        wording.question,
        wording.unexpected,
      ],
      "\n\n",
    ),
    smsText: `${wording.formatSms(sender, document)}: ${link}`,
  };
}
