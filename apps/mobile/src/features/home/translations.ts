import { defineTranslations } from "../../i18n/defineTranslations";

export const homeTranslations = defineTranslations({
  en: {
    greeting: {
      afternoon: "Good afternoon",
      evening: "Good evening",
      morning: "Good morning",
    },
    newDocument: {
      certificate: "New certificate",
      exam: "New exam request",
      other: "New document",
      prescription: "New prescription",
      title: "Write, sign and send",
    },
    noDocuments: {
      addPatient: "Add a patient",
      title: "No documents yet — add a patient to start",
      write: "Write your first document",
    },
    recentDocuments: {
      subject: "recent documents",
      title: "Recent documents",
    },
    screen: {
      search: "Search patients",
    },
    shortcuts: {
      DecisionSupport: "Decision support",
      Protocols: "Protocols",
      Settings: "Settings",
      Templates: "Templates",
    },
  },
  "pt-BR": {
    greeting: {
      afternoon: "Boa tarde",
      evening: "Boa noite",
      morning: "Bom dia",
    },
    newDocument: {
      certificate: "Novo atestado",
      exam: "Novo pedido de exames",
      other: "Novo documento",
      prescription: "Nova receita",
      title: "Escreva, assine e envie",
    },
    noDocuments: {
      addPatient: "Adicionar paciente",
      title: "Nenhum documento ainda — comece adicionando um paciente",
      write: "Criar o primeiro documento",
    },
    recentDocuments: {
      subject: "os documentos recentes",
      title: "Documentos recentes",
    },
    screen: {
      search: "Buscar pacientes",
    },
    shortcuts: {
      DecisionSupport: "Apoio à decisão",
      Protocols: "Protocolos",
      Settings: "Configurações",
      Templates: "Modelos",
    },
  },
});
