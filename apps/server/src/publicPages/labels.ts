import type { Localized } from "@rubrica/clinical/common";

const ENGLISH_LABELS = {
  identityTitle: "Confirm that it is you",
  sentYouADocument: "sent you a document. Answer one question to open it.",
  formatSentYouDocuments: (count: number) =>
    `sent you ${count} documents. Answer one question to open them.`,
  questions: {
    birthYearOrPhone: "The patient's year of birth, or the last 4 digits of their phone number",
    birthYear: "The patient's year of birth",
  },
  guardianHint: "If the document is for someone in your care, answer for them.",
  answerProblems: {
    malformed: "Enter 4 digits only, not a full date or phone number.",
    wrong: "That does not match.",
  },
  remainingAttempts: "Tries left",
  openDocument: "Open document",
  openDocuments: "Open documents",
  openAlone: "Open on its own",
  notInline: "This document does not fit on this page. Open it on its own to read or print it.",
  addressWarning: "This page's address opens all your documents. To pass on just one, use its PDF.",
  yourDocuments: "Your documents",
  formatPosition: (position: number, count: number) => `Document ${position} of ${count}`,
  downloadPdf: "Download PDF",
  printHint: "You can print this page from your browser's menu.",
  cancelledLink: {
    allTitle: "These documents were cancelled",
    issuedBy: "This document was issued by",
    withdrawn: {
      explanation: "It was cancelled and is no longer valid.",
      advice: "Do not use any copy that you saved or printed. Ask the clinic what to do next.",
    },
    replaced: {
      explanation: "It was replaced by a corrected version.",
      advice:
        "Use the corrected version, and not any copy of this one. Look for a newer message with its link. If you have none, ask the clinic to send it.",
    },
  },
  notices: {
    locked: {
      title: "This link is locked",
      message: "There were too many wrong answers. Ask the clinic to send you a new link.",
    },
    unavailable: {
      title: "This link does not work",
      message: "It may be incomplete or no longer valid. Ask the clinic to send you a new link.",
    },
    rateLimited: { title: "Too many checks", message: "Wait a minute, then try again." },
    failed: {
      title: "This page could not be opened",
      message: "Go back and try again in a moment.",
    },
  },
  verifyTitle: "Check a document",
  verifyInstructions: "Enter the 8 letters and digits printed beside the document's QR code.",
  checkCode: "Check",
  unknownCode: "No document has this code. Check each character and try again.",
  issuedTitle: "This document was issued in Rubrica",
  compareHint:
    "It has not been cancelled. Compare these details with the document that you were given.",
  cancelledHint: "The issuer cancelled this document. Do not accept it.",
  replacedHint:
    "The issuer replaced this document with a corrected version, which has its own code. Ask the patient for the corrected version, and check that one instead.",
  verifyLimits:
    "This page does not show the document's content. The issuer stated their own name and council registration; Rubrica has not checked them.",
  checkAnother: "Check another code",
  issuer: "Issued by",
  registration: "Council registration",
  documentType: "Type",
  issueDate: "Date of issue",
  patientInitials: "Patient's initials",
  documentTypes: {
    prescription: "Prescription",
    exam: "Exam request",
    certificate: "Certificate",
    other: "General document",
  },
};

export type NoticeName = keyof typeof ENGLISH_LABELS.notices;

export const PAGE_LABELS: Localized<typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  "pt-BR": {
    identityTitle: "Confirme que é você",
    sentYouADocument: "enviou um documento para você. Responda a uma pergunta para abri-lo.",
    formatSentYouDocuments: (count) =>
      `enviou ${count} documentos para você. Responda a uma pergunta para abri-los.`,
    questions: {
      birthYearOrPhone:
        "Ano de nascimento do paciente ou os 4 últimos dígitos do telefone cadastrado",
      birthYear: "Ano de nascimento do paciente",
    },
    guardianHint: "Se o documento é de alguém sob seus cuidados, use os dados dessa pessoa.",
    answerProblems: {
      malformed: "Digite apenas 4 dígitos, e não a data ou o telefone completo.",
      wrong: "A resposta não confere.",
    },
    remainingAttempts: "Tentativas restantes",
    openDocument: "Abrir documento",
    openDocuments: "Abrir documentos",
    openAlone: "Abrir só este",
    notInline: "Este documento não cabe nesta página. Abra só ele para ler ou imprimir.",
    addressWarning:
      "O endereço desta página abre todos os seus documentos. Para repassar só um, use o PDF dele.",
    yourDocuments: "Seus documentos",
    formatPosition: (position, count) => `Documento ${position} de ${count}`,
    downloadPdf: "Baixar PDF",
    printHint: "Você pode imprimir esta página pelo menu do navegador.",
    cancelledLink: {
      allTitle: "Estes documentos foram cancelados",
      issuedBy: "Este documento foi emitido por",
      withdrawn: {
        explanation: "Ele foi cancelado e não é mais válido.",
        advice: "Não use cópias que você salvou ou imprimiu. Pergunte à clínica o que fazer.",
      },
      replaced: {
        explanation: "Ele foi substituído por uma versão corrigida.",
        advice:
          "Use a versão corrigida, e não cópias deste documento. Procure uma mensagem mais recente com o novo link. Se não a recebeu, peça à clínica que a envie.",
      },
    },
    notices: {
      locked: {
        title: "Este link foi bloqueado",
        message: "Houve muitas respostas incorretas. Peça à clínica um novo link.",
      },
      unavailable: {
        title: "Este link não funciona",
        message: "Ele pode estar incompleto ou não ser mais válido. Peça à clínica um novo link.",
      },
      rateLimited: { title: "Muitas consultas", message: "Aguarde um minuto e tente novamente." },
      failed: {
        title: "Não foi possível abrir esta página",
        message: "Volte e tente novamente em instantes.",
      },
    },
    verifyTitle: "Verificar um documento",
    verifyInstructions: "Digite os 8 caracteres impressos ao lado do código QR do documento.",
    checkCode: "Verificar",
    unknownCode: "Nenhum documento tem este código. Confira cada caractere e tente novamente.",
    issuedTitle: "Este documento foi emitido no Rubrica",
    compareHint: "Ele não foi cancelado. Compare estes dados com o documento que você recebeu.",
    cancelledHint: "O emissor cancelou este documento. Não o aceite.",
    replacedHint:
      "O emissor substituiu este documento por uma versão corrigida, que tem outro código. Peça ao paciente a versão corrigida e verifique o código dela.",
    verifyLimits:
      "Esta página não mostra o conteúdo do documento. O nome e o registro no conselho foram informados pelo emissor; o Rubrica não os conferiu.",
    checkAnother: "Verificar outro código",
    issuer: "Emitido por",
    registration: "Registro no conselho",
    documentType: "Tipo",
    issueDate: "Data de emissão",
    patientInitials: "Iniciais do paciente",
    documentTypes: {
      prescription: "Receita",
      exam: "Solicitação de exames",
      certificate: "Atestado",
      other: "Documento geral",
    },
  },
};
