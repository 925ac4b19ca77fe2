import type { Localized } from "@rubrica/clinical/common";

const ENGLISH_LABELS = {
  needsAddress:
    "To confirm the content, scan the document's QR code or type the whole address printed beside it. If that led to this page, the address was mistyped or altered.",
  instructions:
    "It has not been cancelled. To confirm that it was not altered, see what was signed.",
  question: "The patient's year of birth, as printed on the document",
  showContent: "Show what was signed",
  malformedAnswer: "Enter the year only, with 4 digits.",
  wrongAnswer: "That does not match.",
  locked:
    "The content cannot be confirmed now, because there were too many wrong answers. Try again in 24 hours, or ask the issuer.",
  expired: "The content is no longer shown, because the document is over a year old.",
  signedTitle: "This is what was signed",
  compareHint:
    "Compare it with the document that you were given. If they differ, do not accept it.",
  excerptCompareHint:
    "Compare these details with the document that you were given. If one differs, do not accept it.",
  excerptLimits:
    "This page confirms only these details. It never shows the rest of the document, such as a diagnosis or notes.",
  issuerLimits:
    "The issuer stated their own name and council registration; Rubrica has not checked them.",
};

/** The wording of the check page that the printed address opens. */
export const CONTENT_LABELS: Localized<typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  "pt-BR": {
    needsAddress:
      "Para confirmar o conteúdo, leia o código QR do documento ou digite todo o endereço impresso ao lado dele. Se isso trouxe você a esta página, o endereço foi digitado errado ou alterado.",
    instructions:
      "Ele não foi cancelado. Para confirmar que não foi alterado, veja o que foi assinado.",
    question: "Ano de nascimento do paciente, como impresso no documento",
    showContent: "Ver o que foi assinado",
    malformedAnswer: "Digite apenas o ano, com 4 dígitos.",
    wrongAnswer: "A resposta não confere.",
    locked:
      "Não é possível confirmar o conteúdo agora, porque houve muitas respostas incorretas. Tente de novo em 24 horas ou consulte o emissor.",
    expired: "O conteúdo não é mais exibido, porque o documento tem mais de um ano.",
    signedTitle: "Isto é o que foi assinado",
    compareHint: "Compare com o documento que você recebeu. Se houver diferença, não o aceite.",
    excerptCompareHint:
      "Compare estes dados com o documento que você recebeu. Se algum for diferente, não o aceite.",
    excerptLimits:
      "Esta página confirma apenas estes dados. Ela nunca mostra o restante do documento, como diagnóstico ou observações.",
    issuerLimits:
      "O nome e o registro no conselho foram informados pelo emissor; o Rubrica não os conferiu.",
  },
};
