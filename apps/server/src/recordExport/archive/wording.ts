import type { Language, Localized } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";

/** Without extensions. Each is a slug, as `toSlug` gives. */
const ENGLISH_FILE_NAMES = {
  archive: "rubrica-records",
  index: "index",
  patients: "patients",
  patient: "patient",
  record: "record",
  documents: "documents",
  document: "document",
  cancelled: "cancelled",
  files: "files",
  file: "file",
  replies: "replies",
  drafts: "drafts",
  templates: "templates",
  protocols: "protocols",
};

export const ARCHIVE_FILE_NAMES: Localized<typeof ENGLISH_FILE_NAMES> = {
  en: ENGLISH_FILE_NAMES,
  "pt-BR": {
    archive: "rubrica-copia-completa",
    index: "indice",
    patients: "pacientes",
    patient: "paciente",
    record: "prontuario",
    documents: "documentos",
    document: "documento",
    cancelled: "cancelados",
    files: "arquivos",
    file: "arquivo",
    replies: "respostas",
    drafts: "rascunhos",
    templates: "modelos",
    protocols: "protocolos",
  },
};

const ENGLISH_WORDING = {
  title: "All records",
  confidential:
    "These files hold patients' health data, private conditions included, and have no password. Keep them where only you can open them.",
  unpackFirst: "Unpack the whole ZIP file first, or the links will not open.",
  patients: "Patients",
  sheet: "Spreadsheet of patients, which Rubrica can import",
  templates: "Templates",
  protocols: "Protocols",
  drafts: "Drafts",
  draftNotice: "Not signed or issued. Not valid as documents.",
  replies: "Replies not yet reviewed",
  replyNotice: "These came through a letter's reply form, and were not accepted into the history.",
  fhir: "FHIR R4 file, for another system",
  openDocument: "Open the document",
  openCancelledDocument: "Open the cancelled document",
  openFile: "Open the file",
  file: "File",
  fileDetails: "In the “files” folder. Each opens from its entry in the timeline.",
  private: "Private",
  civilName: "Civil name",
  born: "Born",
  archived: "Archived",
  deceased: "Deceased",
  procedures: "Past procedures",
  resolvedConditions: "Resolved conditions",
  directory: "Folder",
  yes: "Yes",
  sexes: { female: "Female", male: "Male", other: "Other" },
};

export const ARCHIVE_WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    title: "Cópia completa",
    confidential:
      "Estes arquivos contêm dados de saúde de pacientes, inclusive condições sigilosas, e não têm senha. Guarde-os onde só você possa abri-los.",
    unpackFirst: "Extraia todo o arquivo ZIP primeiro, ou os links não vão abrir.",
    patients: "Pacientes",
    sheet: "Planilha de pacientes, que o Rubrica pode importar",
    templates: "Modelos",
    protocols: "Protocolos",
    drafts: "Rascunhos",
    draftNotice: "Não assinados nem emitidos. Não valem como documentos.",
    replies: "Respostas ainda não revisadas",
    replyNotice:
      "Chegaram pelo formulário de resposta de uma carta e não foram aceitas no histórico.",
    fhir: "Arquivo FHIR R4, para outro sistema",
    openDocument: "Abrir o documento",
    openCancelledDocument: "Abrir o documento cancelado",
    openFile: "Abrir o arquivo",
    file: "Arquivo",
    fileDetails: "Na pasta “arquivos”. Abra cada um pela linha do tempo.",
    private: "Em sigilo",
    civilName: "Nome civil",
    born: "Nascimento",
    archived: "Arquivado",
    deceased: "Óbito",
    procedures: "Procedimentos anteriores",
    resolvedConditions: "Condições resolvidas",
    directory: "Pasta",
    yes: "Sim",
    sexes: { female: "Feminino", male: "Masculino", other: "Outro" },
  },
};

export function markPrivate(text: string, language: Language): string {
  return `[${ARCHIVE_WORDING[language].private}] ${text}`;
}

export function markPrivateConditions(conditions: Condition[], language: Language): Condition[] {
  return conditions.map((condition) =>
    condition.isPrivate ? { ...condition, name: markPrivate(condition.name, language) } : condition,
  );
}
