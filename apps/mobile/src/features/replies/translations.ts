import { defineTranslations } from "../../i18n/defineTranslations";

export const repliesTranslations = defineTranslations({
  en: {
    actions: { accept: "Accept", dismiss: "Dismiss", restore: "Restore" },
    done: {
      accept: "Added to the history",
      dismiss: "Reply dismissed",
      restore: "Reply restored",
      strike: "Marked as entered in error",
    },
    files: { name: "{{type}} {{position}}", title: "Files" },
    links: { history: "Patient history", letter: "Open the letter", title: "Related" },
    list: {
      dismissed: "Dismissed",
      new: "New",
      subject: "the replies",
      title: "Replies not in the history",
    },
    medicines: {
      hint: "A reply changes no medicine. Record here what you decide.",
      outside: "Prescribed elsewhere",
      subject: "the medicines",
      title: "Medicines",
    },
    notices: {
      cancelledMessage: "Open the letter to see why, and check that this reply still applies.",
      cancelledTitle: "The letter was cancelled",
      dismissedMessage:
        "It is not in the history, and is deleted {{dayCount}} days after it was dismissed.",
      dismissedTitle: "Dismissed",
      newMessage:
        "Anyone who holds the letter can write here, and the name and council number were not checked. Accept adds the reply and its files to the history.",
      struckMessage: "Marked on {{date}}. Letters and exports leave its content out.",
      struckRemark: "Left out of letters and exports.",
      struckTitle: "Entered in error",
    },
    screen: {
      photoSubject: "the photo",
      received: "Received {{time}}",
      subject: "the reply",
      title: "Reply",
    },
    sender: { inHistory: "In the history", unconfirmed: "Unconfirmed sender" },
    strike: {
      confirm: "Mark as error",
      message:
        "The reply stays on the timeline, struck out, and its files are deleted. This cannot be undone.",
      open: "Entered in error",
      title: "Mark this reply as entered in error?",
    },
  },
  "pt-BR": {
    actions: { accept: "Aceitar", dismiss: "Dispensar", restore: "Restaurar" },
    done: {
      accept: "Adicionada ao histórico",
      dismiss: "Resposta dispensada",
      restore: "Resposta restaurada",
      strike: "Marcada como registrada por engano",
    },
    files: { name: "{{type}} {{position}}", title: "Arquivos" },
    links: { history: "Histórico do paciente", letter: "Abrir a carta", title: "Relacionados" },
    list: {
      dismissed: "Dispensada",
      new: "Nova",
      subject: "as respostas",
      title: "Respostas fora do histórico",
    },
    medicines: {
      hint: "Uma resposta não altera nenhum medicamento. Registre aqui o que você decidir.",
      outside: "Prescrito por outro profissional",
      subject: "os medicamentos",
      title: "Medicamentos",
    },
    notices: {
      cancelledMessage:
        "Abra a carta para ver o motivo e confira se esta resposta ainda se aplica.",
      cancelledTitle: "A carta foi cancelada",
      dismissedMessage:
        "Ela não está no histórico e é excluída {{dayCount}} dias depois de dispensada.",
      dismissedTitle: "Dispensada",
      newMessage:
        "Qualquer pessoa que tenha a carta pode escrever aqui, e o nome e o número no conselho não foram conferidos. Aceitar adiciona a resposta e seus arquivos ao histórico.",
      struckMessage: "Marcada em {{date}}. Seu conteúdo fica fora de cartas e exportações.",
      struckRemark: "Fica fora de cartas e exportações.",
      struckTitle: "Registrada por engano",
    },
    screen: {
      photoSubject: "a foto",
      received: "Recebida em {{time}}",
      subject: "a resposta",
      title: "Resposta",
    },
    sender: { inHistory: "No histórico", unconfirmed: "Remetente não confirmado" },
    strike: {
      confirm: "Marcar engano",
      message:
        "A resposta continua no histórico, riscada, e seus arquivos são excluídos. Não é possível desfazer.",
      open: "Registrada por engano",
      title: "Marcar esta resposta como registrada por engano?",
    },
  },
});
