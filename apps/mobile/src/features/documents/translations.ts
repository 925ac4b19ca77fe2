import { defineTranslations } from "../../i18n/defineTranslations";

export const documentsTranslations = defineTranslations({
  en: {
    empty: {
      action: "Write a document",
      message: "Your drafts and issued documents appear here.",
      title: "Nothing issued yet",
    },
    filterChips: {
      from: "From {{date}}",
      remove: "Remove filter {{label}}",
      to: "To {{date}}",
    },
    filters: {
      all: "All",
      apply: "Apply filters",
      from: "From",
      month: "30 days",
      period: "Period",
      reset: "Reset",
      reversedRange: "Choose a day on or after the first one.",
      status: "Status",
      title: "Filters",
      to: "To",
      today: "Today",
      type: "Type",
      week: "7 days",
    },
    noMatch: {
      clearFilters: "Clear filters",
      message: "Try another word, status, type or period.",
      offlineMessage:
        "While you are offline, only the names, titles and summaries saved on this phone are searched.",
      showAll: "Show all documents",
      title: "No documents match",
    },
    row: {
      conflictCopy: "Copy from {{time}}",
    },
    screen: {
      search: "Search documents",
      searchPlaceholder: "Patient, drug, title or code",
      subject: "documents",
      subtitle: "Newest first",
      title: "Documents",
    },
  },
  "pt-BR": {
    empty: {
      action: "Criar documento",
      message: "Seus rascunhos e documentos emitidos aparecem aqui.",
      title: "Nada emitido ainda",
    },
    filterChips: {
      from: "Desde {{date}}",
      remove: "Remover filtro {{label}}",
      to: "Até {{date}}",
    },
    filters: {
      all: "Todos",
      apply: "Aplicar filtros",
      from: "De",
      month: "30 dias",
      period: "Período",
      reset: "Limpar",
      reversedRange: "Escolha uma data igual ou posterior à inicial.",
      status: "Situação",
      title: "Filtros",
      to: "Até",
      today: "Hoje",
      type: "Tipo",
      week: "7 dias",
    },
    noMatch: {
      clearFilters: "Limpar filtros",
      message: "Tente outra palavra, situação, tipo ou período.",
      offlineMessage:
        "Sem conexão, a busca cobre só os nomes, títulos e resumos salvos neste celular.",
      showAll: "Ver todos os documentos",
      title: "Nenhum documento encontrado",
    },
    row: {
      conflictCopy: "Cópia de {{time}}",
    },
    screen: {
      search: "Buscar documentos",
      searchPlaceholder: "Paciente, fármaco, título, código",
      subject: "os documentos",
      subtitle: "Recentes primeiro",
      title: "Documentos",
    },
  },
});
