import type { Language, Localized } from "@rubrica/clinical/common";

/** Keyed by the stored `error_type`. `detail` is the provider's own text, which is not translated. */
const MESSAGE_BUILDERS = {
  document_cancelled: () => ({
    en: "The document was cancelled before this message was sent.",
    "pt-BR": "O documento foi cancelado antes do envio desta mensagem.",
  }),
  contact_changed: () => ({
    en: "The patient's contact changed before this message was sent.",
    "pt-BR": "O contato do paciente mudou antes do envio desta mensagem.",
  }),
  patient_deceased: () => ({
    en: "A death was recorded before this message was sent.",
    "pt-BR": "Um óbito foi registrado antes do envio desta mensagem.",
  }),
  mail_unconfirmed: (detail) => ({
    en: `No reply to the message, which may have arrived (${detail})`,
    "pt-BR": `Sem resposta à mensagem, que pode ter chegado (${detail})`,
  }),
  sms_off: () => ({
    en: "SMS is turned off on this server.",
    "pt-BR": "O SMS está desativado neste servidor.",
  }),
  sms_unconfirmed: (detail) => ({
    en: `No reply to the request, which may have arrived (${detail})`,
    "pt-BR": `Sem resposta à solicitação, que pode ter chegado (${detail})`,
  }),
  sms_unreachable: (detail) => ({
    en: `SMS gateway is unreachable (${detail})`,
    "pt-BR": `O serviço de SMS está inacessível (${detail})`,
  }),
  sms_error_response: (detail) => ({
    en: `SMS gateway returned ${detail}`,
    "pt-BR": `O serviço de SMS respondeu ${detail}`,
  }),
} satisfies Record<string, (detail: string) => Localized>;

export type DeliveryErrorType = keyof typeof MESSAGE_BUILDERS;

/** Without an `errorType`, the provider's `detail` is the whole error. */
export function formatDeliveryError(
  errorType: DeliveryErrorType | null,
  detail: string | null,
  language: Language,
): string | null {
  return errorType ? MESSAGE_BUILDERS[errorType](detail ?? "")[language] : detail;
}
