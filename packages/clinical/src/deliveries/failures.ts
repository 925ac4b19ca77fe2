import type { Language, Localized } from "../common";
import type { Channel, Delivery, FailureReason } from "./delivery";

const FAILURE_MESSAGES: Record<Channel, Record<FailureReason, Localized>> = {
  email: {
    refused: {
      en: "The mail server refused this message.",
      "pt-BR": "O servidor de e-mail recusou esta mensagem.",
    },
    unavailable: {
      en: "The mail server was unavailable. Resend in a few minutes.",
      "pt-BR": "O servidor de e-mail estava indisponível. Reenvie em alguns minutos.",
    },
    unconfirmed: {
      en: "The mail server did not confirm this message, but it may have arrived.",
      "pt-BR": "O servidor de e-mail não confirmou esta mensagem, mas ela pode ter chegado.",
    },
  },
  sms: {
    refused: {
      en: "The SMS gateway refused this message.",
      "pt-BR": "O serviço de SMS recusou esta mensagem.",
    },
    unavailable: {
      en: "The SMS gateway was unavailable. Resend in a few minutes.",
      "pt-BR": "O serviço de SMS estava indisponível. Reenvie em alguns minutos.",
    },
    unconfirmed: {
      en: "The SMS gateway did not confirm this message, but it may have arrived.",
      "pt-BR": "O serviço de SMS não confirmou esta mensagem, mas ela pode ter chegado.",
    },
  },
};

const NOT_SENT_MESSAGE: Localized = {
  en: "This message was not sent.",
  "pt-BR": "Esta mensagem não foi enviada.",
};

/** Says in one plain sentence why a delivery failed. Its `error` is the detail. */
export function describeFailure({ channel, failureReason }: Delivery, language: Language): string {
  if (!failureReason || channel === "share") return NOT_SENT_MESSAGE[language];
  return FAILURE_MESSAGES[channel][failureReason][language];
}
