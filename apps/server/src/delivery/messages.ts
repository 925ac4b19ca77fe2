import type { Localized } from "@rubrica/clinical/common";

type DeliveryMessage = { subject: string; emailText: string; smsText: string };

/** A message may reach the wrong person, so it names only the professional. */
export const MESSAGE_BUILDERS: Localized<
  (professionalName: string, link: string) => DeliveryMessage
> = {
  en: (professionalName, link) => ({
    subject: `${professionalName} sent you a document`,
    emailText: [
      `${professionalName} sent you a document through Rubrica. Open it here:`,
      link,
      "You will be asked one question to confirm that it is you. This link is personal and works for one year.",
      "If you were not expecting this message, you can ignore it.",
    ].join("\n\n"),
    smsText: `${professionalName} sent you a document: ${link}`,
  }),
  "pt-BR": (professionalName, link) => ({
    subject: `${professionalName} enviou um documento para você`,
    emailText: [
      `${professionalName} enviou um documento para você pelo Rubrica. Abra aqui:`,
      link,
      "Faremos uma pergunta para confirmar que é você. Este link é pessoal e vale por um ano.",
      "Se você não esperava esta mensagem, pode ignorá-la.",
    ].join("\n\n"),
    smsText: `${professionalName} enviou um documento: ${link}`,
  }),
};
