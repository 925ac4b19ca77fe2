import { defineTranslations } from "../../i18n/defineTranslations";

export const recordExportTranslations = defineTranslations({
  en: {
    archive: {
      title: "Export all records",
      subtitle: "Everything in one ZIP file",
      fileName: "rubrica-records",
      contents: {
        subject: "the counts",
        title: "What it holds",
        subtitle:
          "Records open in any browser. There are also FHIR files, and a spreadsheet of patients that imports again.",
        patientCount: "Patients' records",
        documentCount: "Issued documents",
        attachmentCount: "Photos and PDFs",
        draftCount: "Drafts",
        templateCount: "Templates",
        protocolCount: "Protocols",
        size: "The PDFs and photos alone take {{size}}.",
      },
      confidentialTitle: "The file has no password",
      confidentialMessage:
        "It holds every patient's health data, private conditions included. Keep it where only you can open it.",
      unsyncedTitle_one: "{{count}} change is only on this phone",
      unsyncedTitle_other: "{{count}} changes are only on this phone",
      unsyncedMessage: "The file holds only what has synced.",
      reviewUnsynced: "Review",
      download: "Download",
      downloading: "Downloading",
      progress: "{{size}} so far",
      keepOpen: "Keep this screen open.",
      failedTitle: "The download did not finish",
      failedMessage: "Check your connection and the phone's free space, then download again.",
      readyTitle: "Ready to save",
      readyMessage: "Save it outside Rubrica. Signing out deletes this copy.",
      save: "Save or share",
      shareFailed: "The file could not be shared. Try again.",
    },
    detail: {
      title: "Documents",
      full: {
        label: "In full",
        hint: "Every word as issued, marked “Record copy”, with no signature or QR code.",
      },
      summary: {
        label: "Summaries",
        hint: "A line or two for each. The first page says that these are summaries.",
      },
    },
    downloadFailed: "The file could not be downloaded. Check your connection.",
    fhir: {
      title: "For another system",
      subtitle:
        "The whole record as a FHIR R4 file, whatever you choose above. Photos and PDFs are only listed.",
      share: "Share FHIR file",
      fileName: "patient-record",
    },
    period: {
      title: "Period",
      all: "Whole record",
      pastYear: "Past year",
      pastQuarter: "Past 90 days",
      custom: "Choose dates",
      from: "From",
      to: "To",
    },
    privacy: {
      title: "Private conditions",
      include: "Show them in the PDF",
      warning:
        "Medicines, results, documents, notes and files may still reveal them. The FHIR file always holds them.",
    },
    screen: {
      title: "Export record",
      sharePdf: "Share PDF",
      language: "Language",
    },
    sections: {
      title: "Include",
      emptyError: "Tick at least one section.",
      allergies: {
        label: "Allergies",
        hint: "As recorded today, and changes",
      },
      conditions: {
        label: "Conditions",
        hint: "Active, resolved and past procedures",
      },
      medicines: {
        label: "Medicines",
        hint: "Current, past and why they stopped",
      },
      results: {
        label: "Results",
        hint: "Measurements and laboratory values",
      },
      documents: {
        label: "Documents",
        hint: "All that were issued, without drafts",
      },
      notes: {
        label: "Notes",
        hint: "The patient's notes field, and each note with its addenda",
      },
      files: {
        label: "Files",
        hint: "The title and date of each photo or PDF",
      },
    },
  },
  "pt-BR": {
    archive: {
      title: "Cópia completa",
      subtitle: "Tudo em um arquivo ZIP",
      fileName: "rubrica-copia-completa",
      contents: {
        subject: "os totais",
        title: "O que ela contém",
        subtitle:
          "Os prontuários abrem em qualquer navegador. Há também arquivos FHIR e uma planilha de pacientes que pode ser importada de novo.",
        patientCount: "Prontuários",
        documentCount: "Documentos emitidos",
        attachmentCount: "Fotos e PDFs",
        draftCount: "Rascunhos",
        templateCount: "Modelos",
        protocolCount: "Protocolos",
        size: "Só os PDFs e as fotos ocupam {{size}}.",
      },
      confidentialTitle: "O arquivo não tem senha",
      confidentialMessage:
        "Ele contém os dados de saúde de todos os pacientes, inclusive condições sigilosas. Guarde-o onde só você possa abri-lo.",
      unsyncedTitle_one: "{{count}} alteração está só neste celular",
      unsyncedTitle_other: "{{count}} alterações estão só neste celular",
      unsyncedMessage: "O arquivo contém apenas o que já foi sincronizado.",
      reviewUnsynced: "Revisar",
      download: "Baixar",
      downloading: "Baixando",
      progress: "{{size}} até agora",
      keepOpen: "Mantenha esta tela aberta.",
      failedTitle: "Não foi possível baixar tudo",
      failedMessage: "Verifique a conexão e o espaço livre do celular, e baixe de novo.",
      readyTitle: "Pronta para salvar",
      readyMessage: "Salve-a fora do Rubrica. Sair da conta apaga esta cópia.",
      save: "Salvar ou compartilhar",
      shareFailed: "Não foi possível compartilhar o arquivo. Tente de novo.",
    },
    detail: {
      title: "Documentos",
      full: {
        label: "Na íntegra",
        hint: "Todo o texto emitido, marcado como “Cópia de prontuário”, sem assinatura nem código QR.",
      },
      summary: {
        label: "Resumos",
        hint: "Uma ou duas linhas para cada um. A primeira página informa que são resumos.",
      },
    },
    downloadFailed: "Não foi possível baixar o arquivo. Verifique sua conexão.",
    fhir: {
      title: "Para outro sistema",
      subtitle:
        "O prontuário inteiro em um arquivo FHIR R4, quaisquer que sejam as escolhas acima. Fotos e PDFs são apenas listados.",
      share: "Compartilhar FHIR",
      fileName: "prontuario",
    },
    period: {
      title: "Período",
      all: "Todo o prontuário",
      pastYear: "Último ano",
      pastQuarter: "Últimos 90 dias",
      custom: "Escolher datas",
      from: "De",
      to: "Até",
    },
    privacy: {
      title: "Condições sigilosas",
      include: "Mostrar no PDF",
      warning:
        "Medicamentos, resultados, documentos, anotações e arquivos ainda podem revelá-las. O arquivo FHIR sempre as inclui.",
    },
    screen: {
      title: "Exportar prontuário",
      sharePdf: "Compartilhar PDF",
      language: "Idioma",
    },
    sections: {
      title: "Incluir",
      emptyError: "Marque pelo menos uma seção.",
      allergies: {
        label: "Alergias",
        hint: "As atuais e suas alterações",
      },
      conditions: {
        label: "Condições",
        hint: "Ativas, resolvidas e procedimentos anteriores",
      },
      medicines: {
        label: "Medicamentos",
        hint: "Em uso, anteriores e o motivo da suspensão",
      },
      results: {
        label: "Resultados",
        hint: "Medidas e resultados de laboratório",
      },
      documents: {
        label: "Documentos",
        hint: "Todos os emitidos, sem os rascunhos",
      },
      notes: {
        label: "Anotações",
        hint: "As observações do cadastro e cada anotação com seus adendos",
      },
      files: {
        label: "Arquivos",
        hint: "O título e a data de cada foto ou PDF",
      },
    },
  },
});
