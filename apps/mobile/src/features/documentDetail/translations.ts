import { defineTranslations } from "../../i18n/defineTranslations";

export const documentDetailTranslations = defineTranslations({
  en: {
    actionBar: {
      resend: "Resend",
      send: "Send",
      shareLink: "Share link",
      shareLinkShort: "Link",
      sharePdf: "Share PDF",
      sharePdfShort: "PDF",
    },
    cancelReasons: {
      mistake: "Issued by mistake",
      treatmentChanged: "Treatment changed",
      wrongPatient: "Wrong patient",
    },
    cancelScreen: {
      reason: "Reason",
      reasonHint: "Kept in the history. The patient's link does not show it.",
      submit: "Cancel document",
      title: "Cancel this document?",
      warningMessage:
        "The patient's link and the verification page will show the cancellation. No message goes out, so tell the patient if they already have a copy.",
      warningTitle: "This cannot be undone",
    },
    effects: {
      lettersMessage_one:
        "{{labels}} will stay valid, and may list these medicines. Correct or cancel what no longer holds.",
      lettersMessage_other:
        "{{labels}} will stay valid, and may list these medicines. Correct or cancel what no longer holds.",
      lettersTitle: "Signed with this prescription",
      subject: "what this changes",
      subtitle: "In the patient's medicine list",
    },
    links: {
      codeCopied: "Code copied",
      copyCode: "Copy code",
      copyFailed: "The code could not be copied.",
      openOriginal: "Open the original",
      originalHint: "The document that this one replaced",
      patientHistory: "Patient history",
      title: "Details",
    },
    moreActions: {
      cancel: "Cancel document",
      cancelHint: "Mark it as no longer valid",
      duplicate: "Duplicate",
      duplicateHint: "Start a new draft with the same content",
      subtitle: "An issued document cannot be edited.",
      title: "More actions",
    },
    notices: {
      cancelReason: "Reason for cancelling",
      deadLinkMessage: "Resend the document to give the patient a new link.",
      deadLinkTitle: "{{channelLabel}} link no longer opens",
      failedTitle: "{{channelLabel}} did not go out",
      openReplacement: "Open the replacement",
      unconfirmedTitle: "{{channelLabel}} not confirmed",
    },
    screen: {
      draftTitle: "This document is still a draft",
      openDraft: "Open the draft",
      subject: "the document",
      title: "Document",
    },
    signedAlerts: {
      offline: "Connect to see them.",
      reviewed: "Reviewed before signing",
      subtitle: "Not on the patient's copy",
      title: "Alerts at signing",
      unchecked: "Not checked: {{names}}",
    },
    statusBar: {
      correct: "Correct and replace",
      label: "Status",
    },
  },
  "pt-BR": {
    actionBar: {
      resend: "Reenviar",
      send: "Enviar",
      shareLink: "Compartilhar link",
      shareLinkShort: "Link",
      sharePdf: "Compartilhar PDF",
      sharePdfShort: "PDF",
    },
    cancelReasons: {
      mistake: "Emitido por engano",
      treatmentChanged: "Tratamento alterado",
      wrongPatient: "Paciente errado",
    },
    cancelScreen: {
      reason: "Motivo",
      reasonHint: "Fica no histórico. Não aparece no link do paciente.",
      submit: "Cancelar documento",
      title: "Cancelar documento?",
      warningMessage:
        "O link do paciente e a página de verificação mostrarão o cancelamento. Nenhuma mensagem é enviada, então avise o paciente se ele já tiver uma via.",
      warningTitle: "Não é possível desfazer",
    },
    effects: {
      lettersMessage_one:
        "{{labels}} continua valendo e pode citar estes medicamentos. Corrija ou cancele o que não se aplica mais.",
      lettersMessage_other:
        "{{labels}} continuam valendo e podem citar estes medicamentos. Corrija ou cancele o que não se aplica mais.",
      lettersTitle: "Assinado com esta receita",
      subject: "o que muda",
      subtitle: "Na lista de medicamentos do paciente",
    },
    links: {
      codeCopied: "Código copiado",
      copyCode: "Copiar código",
      copyFailed: "Não foi possível copiar o código.",
      openOriginal: "Abrir o original",
      originalHint: "O documento que este substituiu",
      patientHistory: "Histórico do paciente",
      title: "Detalhes",
    },
    moreActions: {
      cancel: "Cancelar documento",
      cancelHint: "Ele deixa de ser válido",
      duplicate: "Duplicar",
      duplicateHint: "Criar um rascunho com o mesmo conteúdo",
      subtitle: "Um documento emitido não pode ser editado.",
      title: "Mais ações",
    },
    notices: {
      cancelReason: "Motivo do cancelamento",
      deadLinkMessage: "Reenvie o documento para o paciente receber um novo link.",
      deadLinkTitle: "{{channelLabel}}: o link não abre mais",
      failedTitle: "{{channelLabel}} não enviado",
      openReplacement: "Abrir o substituto",
      unconfirmedTitle: "{{channelLabel}} não confirmado",
    },
    screen: {
      draftTitle: "Este documento ainda é um rascunho",
      openDraft: "Abrir o rascunho",
      subject: "o documento",
      title: "Documento",
    },
    signedAlerts: {
      offline: "Conecte-se para vê-los.",
      reviewed: "Revisado antes de assinar",
      subtitle: "Não constam na via do paciente",
      title: "Alertas na assinatura",
      unchecked: "Sem verificação: {{names}}",
    },
    statusBar: {
      correct: "Corrigir e substituir",
      label: "Situação",
    },
  },
});
