import { defineTranslations } from "../../i18n/defineTranslations";

export const deliveryTranslations = defineTranslations({
  en: {
    acceptance: {
      email: "Accepted by the mail server.",
      sms: "Accepted by the SMS gateway.",
    },
    addContact: {
      email: "Add e-mail address",
      sms: "Add phone number",
    },
    deadLinkSheet: {
      cancel: "Go back",
      message:
        "The link that you sent no longer opens the document: it says that it was cancelled and replaced. Unless you send this correction or hand it over, the patient has no valid copy.",
      title: "The patient holds a dead link",
    },
    events: {
      delivered: "{{channel}} to {{patientName}} delivered",
      failed: "{{channel}} to {{patientName}} failed. Resend it from the document.",
      locked: "The link for {{patientName}} is locked. Resend the document to make a new one.",
      unconfirmed: "{{channel}} to {{patientName}} was not confirmed, but may have arrived.",
      viewed: "{{patientName}} opened a document",
    },
    linkStatus: {
      locked: "Link locked after {{answerCount}} wrong answers.",
      revoked: "Link turned off, because this contact was changed.",
    },
    log: {
      empty: "No messages to the patient yet.",
      opened: "Opened on {{time}}",
      otherDocuments_one: "Together with {{count}} other document.",
      otherDocuments_other: "Together with {{count}} other documents.",
      shared: "Handed to the share sheet. Rubrica cannot tell whether it arrived.",
      title: "Delivery log",
    },
    resendScreen: {
      title: "Send document",
    },
    revocation: {
      action: "Revoke",
      confirm: "Revoke link",
      done: "Link revoked.",
      message_one:
        "Whoever holds this link can no longer open the document. The document stays valid, and you can share a new link.",
      message_other:
        "Whoever holds this link can no longer open any of its {{count}} documents. They stay valid, and you can share a new link.",
      title: "Revoke this link?",
    },
    sendForm: {
      done: "Done",
      editContacts: "Change contacts",
      offline: "Connect to issue and send",
      send: "Send",
      skip: "Don't send",
      subject: "the patient's contacts",
      subtitle: "The message holds your name and a private link, and no clinical details.",
      title: "Send to {{patientName}}",
      unsyncedMessage: "You can send as soon as they do.",
      unsyncedTitle: "This patient's changes have not synced yet",
    },
    shareLink: {
      action: "Share link",
      failed: "The share sheet could not be opened on this phone.",
      hint: "For WhatsApp or another app. The link asks for the patient's year of birth.",
    },
    status: {
      delivered: "Delivered",
      failed: "Failed",
      queued: "Sending",
      shared: "Shared",
      unconfirmed: "Not confirmed",
    },
  },
  "pt-BR": {
    acceptance: {
      email: "Aceito pelo servidor de e-mail.",
      sms: "Aceito pelo serviço de SMS.",
    },
    addContact: {
      email: "Adicionar e-mail",
      sms: "Adicionar telefone",
    },
    deadLinkSheet: {
      cancel: "Voltar",
      message:
        "O link que você enviou não abre mais o documento: informa que ele foi cancelado e substituído. Se você não enviar nem entregar esta correção, o paciente fica sem uma via válida.",
      title: "O link do paciente não vale mais",
    },
    events: {
      delivered: "{{channel}} para {{patientName}} entregue",
      failed: "{{channel}} para {{patientName}} falhou. Reenvie pelo documento.",
      locked: "O link de {{patientName}} está bloqueado. Reenvie o documento para gerar outro.",
      unconfirmed: "{{channel}} para {{patientName}} não foi confirmado, mas pode ter chegado.",
      viewed: "{{patientName}} abriu um documento",
    },
    linkStatus: {
      locked: "Link bloqueado após {{answerCount}} respostas erradas.",
      revoked: "Link desativado porque este contato foi alterado.",
    },
    log: {
      empty: "Nenhuma mensagem enviada ao paciente ainda.",
      opened: "Aberto em {{time}}",
      otherDocuments_one: "Junto com mais {{count}} documento.",
      otherDocuments_other: "Junto com mais {{count}} documentos.",
      shared: "Passado ao menu de compartilhamento. O Rubrica não sabe se chegou.",
      title: "Envios",
    },
    resendScreen: {
      title: "Enviar documento",
    },
    revocation: {
      action: "Revogar",
      confirm: "Revogar link",
      done: "Link revogado.",
      message_one:
        "Quem tiver este link não poderá mais abrir o documento. O documento continua válido, e você pode compartilhar um novo link.",
      message_other:
        "Quem tiver este link não poderá mais abrir nenhum dos {{count}} documentos. Eles continuam válidos, e você pode compartilhar um novo link.",
      title: "Revogar este link?",
    },
    sendForm: {
      done: "Concluir",
      editContacts: "Alterar contatos",
      offline: "Conecte-se para emitir e enviar",
      send: "Enviar",
      skip: "Não enviar",
      subject: "os contatos do paciente",
      subtitle: "A mensagem leva seu nome e um link privado, sem dados clínicos.",
      title: "Enviar para {{patientName}}",
      unsyncedMessage: "Você poderá enviar após a sincronização.",
      unsyncedTitle: "As alterações deste paciente ainda não foram sincronizadas",
    },
    shareLink: {
      action: "Compartilhar link",
      failed: "Não foi possível abrir o compartilhamento neste celular.",
      hint: "Pelo WhatsApp ou outro aplicativo. O link pede o ano de nascimento do paciente.",
    },
    status: {
      delivered: "Entregue",
      failed: "Falhou",
      queued: "Enviando",
      shared: "Compartilhado",
      unconfirmed: "Não confirmado",
    },
  },
});
