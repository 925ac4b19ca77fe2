import { defineTranslations } from "../../i18n/defineTranslations";

export const recordExportTranslations = defineTranslations({
  en: {
    account: {
      export: "Export all records",
      fileName: "rubrica-records",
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
    account: {
      export: "Exportar prontuários",
      fileName: "rubrica-prontuarios",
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
