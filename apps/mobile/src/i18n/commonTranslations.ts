import { defineTranslations } from "./defineTranslations";

/** The shared kit's text, and the words that several features use. */
export const commonTranslations = defineTranslations({
  en: {
    actions: {
      add: "Add",
      back: "Back",
      cancel: "Cancel",
      choose: "Choose",
      close: "Close",
      continue: "Continue",
      delete: "Delete",
      discard: "Discard",
      done: "Done",
      edit: "Edit",
      keep: "Keep",
      notNow: "Not now",
      remove: "Remove",
      retry: "Retry",
      save: "Save",
      undo: "Undo",
    },
    errors: {
      server: "Rubrica could not answer. Try again.",
      timeout: "Rubrica took too long to answer.",
      unknown: "Something went wrong. Try again.",
      unreachable: "Rubrica cannot be reached. Check your connection.",
    },
  },
  "pt-BR": {
    actions: {
      add: "Adicionar",
      back: "Voltar",
      cancel: "Cancelar",
      choose: "Escolher",
      close: "Fechar",
      continue: "Continuar",
      delete: "Excluir",
      discard: "Descartar",
      done: "Concluir",
      edit: "Editar",
      keep: "Manter",
      notNow: "Agora não",
      remove: "Remover",
      retry: "Tentar de novo",
      save: "Salvar",
      undo: "Desfazer",
    },
    errors: {
      server: "O Rubrica não conseguiu responder. Tente de novo.",
      timeout: "O Rubrica demorou demais para responder.",
      unknown: "Algo deu errado. Tente de novo.",
      unreachable: "Não foi possível acessar o Rubrica. Verifique sua conexão.",
    },
  },
});
