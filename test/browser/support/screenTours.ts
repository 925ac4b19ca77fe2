import { expect, type Page } from "@playwright/test";
import type { SharedLink } from "@rubrica/clinical/documents";
import { KIND_CATALOG } from "@rubrica/clinical/generalDocuments";
import type { TestAccount } from "../../support/apiClient";
import { createCondition } from "../../support/conditionRecords";
import { generateEmail } from "../../support/credentials";
import { issuePlan, markTeeth, tickRow } from "../../support/dentalRecords";
import { createNote } from "../../support/historyRecords";
import {
  buildPortuguesePrescription,
  createPortuguesePatient,
  PORTUGUESE_EXAM_REQUEST,
  PORTUGUESE_LETTER,
} from "../../support/portugueseRecords";
import { createDraft, createPatient, issueDocument } from "../../support/records";
import { createProtocol, createTemplate } from "../../support/templateRecords";
import {
  enterPin,
  signIn,
  signUpAccount,
  signUpAccountWithoutPin,
  submitCredentials,
} from "./accounts";
import { chooseFiles, createPhotoFile } from "./attachments";
import { chooseSpreadsheet } from "./patientImport";
import { submitReplyWithFiles } from "./replies";
import { DUE_COURSE, failSend, REFUSED_PHONE, submitReply } from "./worklist";

/** A string presses the button, tab or choice whose name starts so, in English or Portuguese. */
export type Step = string | ((page: Page, account: TestAccount) => Promise<unknown>);

/** The steps from each stop to the next. A stop is named "Route" or "Route, what it shows". */
type Tour = Record<string, Step[]>;

function fillField(labelPattern: string, getText: (account: TestAccount) => string): Step {
  return (page, account) =>
    page
      .getByLabel(new RegExp(`^(${labelPattern})$`))
      .and(page.locator("input:visible, textarea:visible"))
      .fill(getText(account));
}

const openApp: Step = (page) => page.goto("/");
const pressPin: Step = (page, { pin }) => enterPin(page, pin);
const fillPassword = fillField("Password|Senha", ({ password }) => password);

const signInToClinic: Step = async (page, account) => {
  const { id } = await createPortuguesePatient(account);
  const { type, ...body } = PORTUGUESE_LETTER;
  await createDraft(account, id, PORTUGUESE_EXAM_REQUEST);
  await createDraft(account, id, buildPortuguesePrescription({ drugName: "Amoxicilina" }));
  await createTemplate(account, { name: "Retorno", type, body });
  await createProtocol(account, {
    name: "Exodontia",
    indication: "Exodontia simples",
    prescriptionItems: [{ drugName: "Dipirona", dose: "1 g", frequency: "A cada 6 horas" }],
    examItems: PORTUGUESE_EXAM_REQUEST.examItems,
    templateIds: ["extraction-aftercare"],
  });
  await signIn(page, account);
};

const signInWithOwnDocument: Step = async (page, account) => {
  const blanks = [
    {
      name: "Liberação",
      type: "choice",
      options: ["Total", "Apenas atividades sem contato físico"],
    },
    { name: "Modalidade", type: "text" },
    { name: "Peso (kg)", type: "number" },
    { name: "Reavaliação", type: "date", isOptional: true },
    { name: "Dentes traumatizados", type: "teeth", isOptional: true },
    { name: "Recomendações", type: "paragraph", isOptional: true },
  ];
  const bodyText = blanks.map(({ name }) => `${name}: [[${name}]]`).join("\n");
  await createPatient(account, { name: "Maria Auxiliadora Vasconcelos" });
  await createTemplate(account, {
    name: "Retorno ao esporte após traumatismo craniofacial",
    isPinned: true,
    body: { title: "Retorno ao esporte", bodyText, blanks },
  });
  await signIn(page, account);
};

const signInWithoutPin: Step = async (page) =>
  signIn(page, await signUpAccountWithoutPin({ specialty: null, documentLanguage: "pt-BR" }));

const signInAsDentist: Step = async (page) => {
  const dentist = await signUpAccount({ profession: "dentist", documentLanguage: "pt-BR" });
  const { id } = await createPatient(dentist, { name: "Maria Auxiliadora Vasconcelos" });
  const plan = await issuePlan(dentist, id, [
    { procedure: "Tratamento endodôntico", teeth: "36", fee: "1150" },
    { procedure: "Exodontia de incluso", teeth: "38", fee: "650" },
    { procedure: "Coroa de cerâmica sobre núcleo", teeth: "16, 26, 36", fee: "11.400,50" },
  ]);
  await tickRow(dentist, plan, 0);
  await markTeeth(dentist, id, { teeth: ["18", "26"] });
  await signIn(page, dentist);
};

const goOffline: Step = async (page) => {
  await page.context().setOffline(true);
  await expect(page.getByRole("status").getByText(/offline|Sem conexão/)).toBeVisible();
};

const BACK = "Back$|Voltar$";
const CLOSE = "Close$|Fechar$";
const HOME = "Home$|Início$";
const PATIENTS = "Patients$|Pacientes$";
const PATIENT = "Maria Aux[^,]*, \\d";
const PATIENT_OPTIONS = "Patient options|Opções do paciente";
const FILTER_HISTORY = "Filter history|Filtrar histórico";
const NEW_DOCUMENT = "New document|Novo documento";
const PREVIEW = "Preview|Ver prévia";
const MORE_ACTIONS = "More actions|Mais ações";
const SEND_CODE = "Send code|Enviar código";
const ADD_PATIENT = "Add patient|Adicionar paciente";
const SAVE_PATIENT = "Save patient|Salvar paciente";

const FILL_PATIENT = [
  fillField("Full name|Nome completo", () => "Ana Teste"),
  fillField("Birth date|Data de nascimento", () => "1990-01-01"),
  "Female|Feminino",
];

const IMPORTED_LINES = [
  "Paciente;Nascimento;Sexo;Nome da mãe;Celular;Alergias;Parentesco do responsável",
  "Maria Auxiliadora Vasconcelos;03/04/1958;Feminino;Rosa;;dipirona;",
  "Maximiliano Bartolomeu de Albuquerque Figueiredo;05/06/1971;Masculino;Rita;123;nega;",
  "Ana Souza;;Feminino;Eva;(11) 98765-4321;;",
];

const PATIENT_IMPORT: Tour = {
  "Patients, empty with import": [signIn, PATIENTS],
  PatientImport: [
    (_page, account) =>
      createPatient(account, { name: "Maria Auxiliadora Vasconcelos", birthDate: "1958-04-03" }),
    "Import",
  ],
  "PatientImport, date question": [
    (page) => chooseSpreadsheet(page, IMPORTED_LINES.join("\n")),
    (page) => page.getByRole("radio", { name: /1958/ }).first().waitFor(),
  ],
  "PatientImport, counts": ["3 (April|de abril)", "Add new allergies|Adicionar novas alergias"],
  "PatientImport, column sheet": ["Nome da mãe"],
  "PatientImport, invalid rows": [CLOSE, "Invalid|Inválidos"],
  "PatientImport, result": [
    "Import(ar)? 1",
    (page) => page.getByText(/1 (patient imported|paciente importado)/).waitFor(),
  ],
  "PatientImport, recent imports": ["Done|Concluir", "Import"],
  "PatientImport, undo sheet": ["Undo|Desfazer"],
};

const SIGNED_OUT: Tour = {
  SignIn: [openApp],
  PasswordRecovery: ["Forgot password|Esqueceu a senha"],
  PasswordReset: [fillField("E-mail", generateEmail), SEND_CODE],
  "SignUp, errors": [openApp, "Create an account|Criar uma conta", "Continu"],
  "SignUp, second step": [
    fillField("Full name|Nome completo", () => "Marta Lima"),
    "Doctor|Medicina",
    fillField("Council number|Nº do conselho", () => "123456"),
    fillField("Council state|UF do conselho", () => "SP"),
    "Continu",
  ],
  EmailCode: [openApp, (page, account) => submitCredentials(page, account)],
};

const NEW_ACCOUNT: Tour = {
  "Home, empty": [signInWithoutPin],
  "Templates, empty": ["Templates|Modelos"],
  "Protocols, empty": [BACK, "Protocol"],
  "DecisionSupport, drug": [
    BACK,
    "Decision support|Apoio à decisão",
    fillField("Drug name|Nome do fármaco", () => "Amoxicilina"),
    "Look up$|Consultar$",
  ],
  "DecisionSupport, list": [
    "Check a list|Verificar lista",
    fillField("Drugs|Fármacos", () => "sinvastatina, claritromicina, zorbamina"),
    "Add drug|Adicionar fármaco",
  ],
  "Documents, empty": [BACK, "Documents$|Documentos$"],
  "Patients, empty": [PATIENTS],
  "PatientForm, errors": [ADD_PATIENT, SAVE_PATIENT],
  "PatientForm, leave sheet": [...FILL_PATIENT, BACK],
  "PatientDetail, empty": ["Keep editing|Continuar editando", SAVE_PATIENT],
  "PatientDetail, delete sheet": [PATIENT_OPTIONS, "Delete patient|Excluir paciente"],
  "PatientForm, duplicate sheet": [CLOSE, BACK, ADD_PATIENT, ...FILL_PATIENT, SAVE_PATIENT],
  "DocumentWizard, first PIN": [
    "Open |Abrir ",
    NEW_DOCUMENT,
    "Attendance|Declaração de comparecimento",
    PREVIEW,
    "Issue|Emitir",
  ],
};

const SETTINGS: Tour = {
  More: [signIn, "More$|Mais$"],
  "UnsyncedWork, empty": ["Waiting to sync|A sincronizar"],
  Settings: [BACK, "Settings|Configurações"],
  Profile: ["Profile|Perfil"],
  Letterhead: [BACK, "Letterhead|Timbre"],
  TimeZone: [BACK, "Time zone|Fuso"],
  "Settings, app language sheet": [BACK, "App language|Idioma do aplicativo"],
  "Settings, document language sheet": [CLOSE, "Document language|Idioma dos documentos"],
  "Settings, sign-out sheet": [CLOSE, "Sign out|Sair"],
  Pin: [CLOSE, "Change PIN|Alterar PIN"],
  PinRecovery: ["Forgot PIN|Esqueceu o PIN"],
  "PinRecovery, second step": [fillPassword, SEND_CODE],
  ChangePassword: [BACK, "Change password|Alterar senha"],
  SignedInPhones: [BACK, "Signed-in phones|Celulares conectados"],
  "SignedInPhones, sign-out sheet": ["Sign out Unknown|Desconectar Modelo"],
  Archive: [CLOSE, BACK, "Export all records|Exportar cópia completa"],
  "Archive, downloaded": [
    "Download|Baixar",
    (page) => page.getByRole("button", { name: /Save or share|Salvar ou/ }).waitFor(),
  ],
  DataDeletion: [BACK, "Request data deletion|Solicitar exclusão"],
  "DataDeletion, sheet": [fillPassword, "Request deletion|Solicitar exclusão"],
  ChangeEmail: [CLOSE, BACK, "Change e-mail|Alterar e-mail"],
  ConfirmEmail: [fillField("New e-mail|Novo e-mail", generateEmail), fillPassword, SEND_CODE],
  "Lock screen": [openApp, (page) => page.getByRole("group", { name: "PIN" }).waitFor()],
};

const PATIENT_RECORD: Tour = {
  Home: [signInToClinic],
  Patients: [PATIENTS],
  PatientDetail: [PATIENT],
  "PatientDetail, medicine sheet": ["Valsartana"],
  "PatientDetail, filter sheet": [CLOSE, FILTER_HISTORY],
  "PatientDetail, selection": [CLOSE, "Select entries|Selecionar", "Certificate|Atestado"],
  "PatientDetail, options sheet": ["Cancel selection|Cancelar seleção", PATIENT_OPTIONS],
  "PatientDetail, death sheet": ["Record death|Registrar óbito"],
  PatientForm: [CLOSE, PATIENT_OPTIONS, "Edit patient|Editar cadastro"],
  RecordExport: [BACK, PATIENT_OPTIONS, "Export", "Choose dates|Escolher datas"],
  NoteForm: [BACK, "Add note|Anotar"],
  "DocumentWizard, another document": ["Add another document|Adicionar outro documento"],
  "PatientDetail, medicines": [BACK, "Medicines$|Medicação$"],
  "PatientDetail, past medicine": [
    "(Options for|Opções de) Sinvastatina",
    "Show as text|Ver em texto",
  ],
  StopMedicine: [
    "(Stop|Suspender) Valsartana",
    "Adverse reaction|Reação adversa",
    "Serious|Grave",
    "Add to allergies|Incluir nas alergias",
  ],
  OutsideMedicine: [
    "Stop medicine|Suspender medicamento",
    "Add a medicine prescribed elsewhere|Adicionar prescrição externa",
  ],
  "PastMedicine, errors": [
    BACK,
    "Add a past medicine|Adicionar medicamento anterior",
    "Save medicine|Salvar medicamento",
  ],
  NoteDetail: [
    BACK,
    "Timeline|Histórico",
    FILTER_HISTORY,
    "Note$|Anotação$",
    "Apply filters|Aplicar filtros",
    "Visit|Consulta",
  ],
  NoteAmendment: ["Add addendum|Incluir adendo"],
  "NoteAmendment, error": [BACK, "Mark as error|Marcar engano"],
};

const createPatientWithConditions: Step = async (_page, account) => {
  const { id } = await createPatient(account);
  for (const condition of [
    { name: "Hipertensão arterial", icdCode: "I10", since: "2012" },
    { name: "Transtorno de ansiedade generalizada", since: "2019-03-21", isPrivate: true },
    { name: "Pressão alta" },
    { name: "Prótese valvar mitral", kind: "procedure", icdCode: "Z95.2", since: "2015-03" },
    { name: "Pneumonia", icdCode: "J18.9", status: "resolved" },
  ]) {
    await createCondition(account, id, condition);
  }
};

const CONDITION_NAME = "Condition or past procedure|Condição ou procedimento anterior";

const CONDITIONS: Tour = {
  Conditions: [createPatientWithConditions, signIn, PATIENTS, "Ana Teste", "Conditions|Condições"],
  "ConditionForm, suggestions": [
    "Add condition|Adicionar condição",
    fillField(CONDITION_NAME, () => "hipert"),
  ],
  "ConditionForm, duplicate and error": [
    "Hypertension, I10|Hipertensão arterial, I10",
    fillField("Since|Desde", () => "03/12"),
    "Save condition|Salvar condição",
  ],
  "ConditionForm, cleared code": [
    BACK,
    "Discard$|Descartar$",
    "Prótese",
    fillField(CONDITION_NAME, () => "Prótese mitral metálica"),
  ],
  "ConditionForm, removal sheet": ["Remove"],
};

const DOCUMENTS: Tour = {
  Documents: [signInToClinic, "Documents$|Documentos$"],
  "Documents, filter sheet": ["Filt"],
  "DocumentDetail, cancelled": [CLOSE, "Maria Aux.*Cancel"],
  DocumentDetail: [BACK, "Maria Aux.*Valsartana"],
  ResendDocument: ["Send|Enviar"],
  "DocumentDetail, actions sheet": [BACK, MORE_ACTIONS],
  CancelDocument: ["Cancel document|Cancelar documento"],
  "TemplateEditor, review": [BACK, MORE_ACTIONS, "Save as template|Salvar como modelo"],
  "DocumentWizard, correction": [
    BACK,
    "Discard$|Descartar$",
    "Correct and replace|Corrigir e substituir",
  ],
  "DocumentWizard, medicine": ["Edit medicine 1|Editar o medicamento 1"],
  "DocumentWizard, taper": ["Edit medicine 2|Editar o medicamento 2"],
  "DocumentWizard, options sheet": ["Draft options|Opções do rascunho"],
  "DocumentWizard, preview": [CLOSE, PREVIEW],
};

const TEMPLATES_AND_BATCHES: Tour = {
  Templates: [signInToClinic, "Templates|Modelos"],
  TemplateEditor: ["Retorno"],
  "TemplateEditor, starter": [BACK, "Patient under my care|Paciente sob meus cuidados"],
  "Templates, type sheet": [BACK, "New template|Novo modelo"],
  "TemplateEditor, certificate": ["Certificate|Atestado"],
  Protocols: [BACK, BACK, "Protocol"],
  ProtocolEditor: ["Exodontia"],
  "ProtocolEditor, empty": [BACK, "New protocol|Novo protocolo"],
  ApplyProtocol: [BACK, BACK, PATIENTS, PATIENT, "Apply protocol|Aplicar protocolo"],
  "ApplyProtocol, blanks": ["Exodontia"],
  SignTogether: [BACK, BACK, "Sign together|Assinar juntos"],
  "SignTogether, PIN sheet": ["Prescription|Receita", "Issue|Emitir"],
  SendDocuments: [pressPin],
};

const OWN_DOCUMENTS: Tour = {
  "DocumentWizard, My documents": [signInWithOwnDocument, NEW_DOCUMENT],
  "DocumentWizard, typed blanks": ["Retorno ao esporte", PATIENT],
  "DocumentWizard, list of blanks": ["Change these blanks|Alterar estas lacunas"],
  "DocumentWizard, blank sheet": ["Liberação"],
  "DocumentWizard, blank removal sheet": ["Remove blank|Remover lacuna"],
  "TemplateEditor, own document": [
    "Keep$|Manter$",
    CLOSE,
    BACK,
    BACK,
    "Create a document|Criar um documento",
  ],
  "TemplateEditor, new blank sheet": [
    fillField("Text|Texto", () => "Repouso por [[Dias]] e "),
    "Insert Blank|Inserir Lacuna",
    "Add blank|Adicionar lacuna",
  ],
};

const FORMS: Tour = {
  "DocumentWizard, types": [signInToClinic, NEW_DOCUMENT],
  "DocumentWizard, patients": ["Certificate$|Atestado$"],
  "DocumentWizard, certificate": [PATIENT],
  "DocumentWizard, change of dose": [
    BACK,
    BACK,
    "Prescription|Receita",
    PATIENT,
    "Add medicine|Adicionar medicamento",
    fillField("Drug name|Nome do medicamento", () => "Metformina"),
    fillField("Dose", () => "2 comprimidos"),
    "Once a day|Uma vez ao dia",
    "Replaces it|Substitui",
  ],
  "DocumentWizard, exam": [BACK, BACK, "Exam request|Pedido", PATIENT, "Add exam|Adicionar exame"],
  ...Object.fromEntries(
    KIND_CATALOG.map(({ kind, label }) => [
      `DocumentWizard, ${kind}`,
      [BACK, BACK, `${label.en}$|${label["pt-BR"]}$`, PATIENT],
    ]),
  ),
  "DocumentWizard, tooth sheet": [BACK, BACK, "Dental|Plano", PATIENT, "Teeth|Dentes"],
  "DocumentWizard, signature sheet": [
    CLOSE,
    BACK,
    BACK,
    "Informed consent|Consent|Termo",
    PATIENT,
    fillField("Procedure|Procedimento", () => "Biópsia de pele"),
    fillField("Risks|Riscos", () => "Sangramento"),
    "Sign on|Assinar na tela",
  ],
};

const DENTISTRY: Tour = {
  "PatientDetail, teeth": [signInAsDentist, PATIENTS, PATIENT, "Teeth$|Dentes$"],
  "PatientDetail, missing teeth sheet": ["Missing teeth|Dentes ausentes"],
  Tooth: [CLOSE, "Tooth 36|Dente 36"],
  "Tooth, sheet": ["Mark as missing|Marcar como ausente"],
  TreatmentPlan: [CLOSE, BACK, "Plan of|Plano de \\d"],
  "TreatmentPlan, tick sheet": ["Exodontia"],
  "TreatmentPlan, undo sheet": [CLOSE, "Tratamento"],
};

const takePhoto: Step = async (page) =>
  chooseFiles(page, /^(Camera|Câmera)$/, [await createPhotoFile()]);

const FILES: Tour = {
  AttachmentForm: [signInAsDentist, PATIENTS, PATIENT, "Add photo|Adicionar foto", takePhoto],
  AttachmentViewer: ["Save$|Salvar$", "Photo|Foto"],
  "AttachmentViewer, withdrawal sheet": ["Withdraw|Retirar"],
};

const OTHER_VALUE = "Other value|Outra medida";

const MEASUREMENTS: Tour = {
  ValuesForm: [signInToClinic, PATIENTS, PATIENT, "Add values|Adicionar medidas"],
  "ValuesForm, search": [OTHER_VALUE, fillField("Find a value|Medida ou exame", () => "hemo")],
  "ValuesForm, errors": [
    "White cells|Leucócitos",
    fillField("(White cells|Leucócitos) .*", () => "250.000"),
    fillField("(Blood pressure|Pressão arterial) .*", () => "13x8"),
    fillField("(Weight|Peso) .*", () => "725"),
    "Save values|Salvar medidas",
  ],
  "ValuesForm, custom": [OTHER_VALUE, "Not listed|Não está na lista"],
  ValuesDetail: [
    BACK,
    "Discard$|Descartar$",
    FILTER_HISTORY,
    "Values$|Medidas e resultados$",
    "Apply filters|Aplicar filtros",
    "(Measurements and results|Medidas e resultados), ",
  ],
  "ValuesDetail, sheet": ["Strike out|Anular"],
  "PatientDetail, results": [
    CLOSE,
    BACK,
    BACK,
    "Results$|Resultados$",
    ".*(Show what was|Ver o que estava)",
  ],
  "PatientDetail, value list": ["Show as list|Ver lista"],
};

const signInWithFullWorklist: Step = async (page, account) => {
  const { id } = await createPatient(account, {
    name: "Maria Auxiliadora Vasconcelos de Albuquerque",
    phone: REFUSED_PHONE,
  });
  const prescription = buildPortuguesePrescription({ drugName: "Valsartana", ...DUE_COURSE });
  const fields = { specialty: "Cardiologia", question: "O sopro é inocente?" };
  const referral = await issueDocument(account, id, { type: "other", kind: "referral", fields });
  await failSend(account, [referral.id, (await issueDocument(account, id, prescription)).id]);
  await submitReply(referral, "Sopro inocente.");
  const letter = await issueDocument(account, id, { ...PORTUGUESE_LETTER, bodyText: "Retorne." });
  const { url } = await account.post<SharedLink>("/documents/link", { documentIds: [letter.id] });
  await page.request.post(url, { form: { answer: "1990" } });
  await createDraft(account, id, PORTUGUESE_EXAM_REQUEST);
  await signIn(page, account);
};

const WORKLIST: Tour = {
  "Home, counts": [signInWithFullWorklist],
  "DocumentDetail, shared link": ["Maria Aux.*(Viewed|Visualizado)"],
  "DocumentDetail, revocation sheet": ["Revoke|Revogar"],
  "Worklist, failed sends": [CLOSE, BACK, "Failed sends|Envios com falha"],
  "Worklist, dismissed row": ["Dismiss|Dispensar"],
  "Worklist, replies": [BACK, "New replies|Novas respostas"],
  "Worklist, renewals": [BACK, "Renewals due|Renovações pendentes"],
  "Worklist, awaited answers": [BACK, "Answers awaited|Aguardando resposta"],
  "Worklist, drafts": [BACK, "Unsigned drafts|Rascunhos a assinar"],
  "Worklist, discard sheet": ["Discard|Descartar"],
  "Worklist, empty": ["Discard$|Descartar$"],
};

const signInWithReply: Step = async (page, account) => {
  const { id } = await createPortuguesePatient(account);
  const fields = { specialty: "Cardiologia", question: "Há risco?" };
  const letter = await issueDocument(account, id, {
    type: "other",
    kind: "referral",
    fields,
  });
  await submitReplyWithFiles(letter, {
    name: "Maximiliano Teixeira de Vasconcelos Sobrinho",
    "answer-anticoagulants": "Manter a varfarina se o RNI estiver abaixo de 3,5.",
    text: "Paciente estável. Suspendi a metformina e iniciei bisoprolol 2,5 mg.",
  });
  await signIn(page, account);
};

const REPLIES: Tour = {
  ReplyDetail: [signInWithReply, "New replies|Novas respostas", "Read|Ler"],
  ReplyPhoto: ["Photo 1|Foto 1"],
  "DocumentDetail, new reply": [BACK, "Open the letter|Abrir a carta"],
  "ReplyDetail, accepted": [
    BACK,
    "Accept|Aceitar",
    (page) => page.getByText(/^(In the history|No histórico)$/).waitFor(),
  ],
  "PatientDetail, reply": ["Patient history|Histórico do paciente"],
  "ReplyDetail, error sheet": [BACK, "Entered in error|Registrada por engano"],
};

const createExamRequest: Step = async (_page, account) => {
  const { id } = await createPatient(account, { name: "Maria Auxiliadora Vasconcelos" });
  const examItems = [{ examName: "Hemoglobina glicada" }, { examName: "Radiografia de tórax" }];
  await issueDocument(account, id, { type: "exam", examItems });
};

const ANSWERS: Tour = {
  "DocumentDetail, awaited": [createExamRequest, signIn, "Documents$|Documentos$", "Maria Aux"],
  "DocumentDetail, no answer expected": ["No answer expected|Sem resposta esperada"],
  "RecordAnswer, empty": ["Record answer|Registrar resposta", "Save answer|Salvar resposta"],
  RecordAnswer: [
    fillField("Answer|Resposta", () => "Radiografia sem alterações."),
    fillField("HbA1c.*", () => "7,1"),
    takePhoto,
  ],
  "DocumentDetail, answered": ["Save answer|Salvar resposta"],
  "AttachmentViewer, answer": ["Photo,|Foto,"],
  "NoteDetail, answer": [BACK, "Answer,|Resposta,"],
  "PatientDetail, answers": [BACK, BACK, PATIENTS, PATIENT],
};

const signInWithDuplicate: Step = async (page, account) => {
  await createPortuguesePatient(account);
  const { id } = await createPatient(account, {
    name: "Maria Auxiliadora Vasconcellos",
    birthDate: "1990-10-01",
    notes: "Prefere a manhã.",
  });
  await issueDocument(account, id, buildPortuguesePrescription({ drugName: "Amoxicilina" }));
  await signIn(page, account);
};

const addNoteAfterMerge: Step = async (page, account) => {
  await expect(page.getByRole("button", { name: new RegExp(PATIENT_OPTIONS) })).toBeVisible();
  const { items } = await account.get("/patients");
  await createNote(account, items[0].id, { text: "Retorno sem queixas." });
};

const MERGE = "Merge records|Unificar cadastros";
const UNDO_MERGE = "Undo merge|Desfazer unificação";

const MERGES: Tour = {
  "PatientForm, tax ID in use": [
    signInWithDuplicate,
    PATIENTS,
    "Maria Auxiliadora Vasconcellos",
    PATIENT_OPTIONS,
    "Edit patient|Editar cadastro",
    fillField("Tax ID.*|CPF.*", () => "111.444.777-35"),
    SAVE_PATIENT,
  ],
  MergePatients: ["Merge the two|Unificar os dois"],
  "MergePatients, confirmation": ["Kept record: 1 Jan 1990|Cadastro mantido: 01/01/1990", MERGE],
  ChooseDuplicate: [CLOSE, BACK, PATIENT_OPTIONS, MERGE],
  "ChooseDuplicate, merged": [
    PATIENT,
    "Duplicate: 1 Jan 1990|Duplicado: 01/01/1990",
    MERGE,
    "Same person|É a mesma",
    pressPin,
    addNoteAfterMerge,
    PATIENT_OPTIONS,
    MERGE,
  ],
  UndoMerge: [UNDO_MERGE],
  "UndoMerge, done": [UNDO_MERGE, pressPin],
};

const OFFLINE: Tour = {
  "PatientForm, offline": [
    (_page, account) => createPatient(account),
    signIn,
    goOffline,
    PATIENTS,
    ADD_PATIENT,
    ...FILL_PATIENT,
    fillField("E-mail", generateEmail),
  ],
  "PatientDetail, offline": [
    SAVE_PATIENT,
    "Add note|Anotar",
    fillField("Note|Anotação", () => "Visita domiciliar."),
    "Save note|Salvar anotação",
  ],
  "Home, offline": [BACK, HOME],
  UnsyncedWork: [(page) => page.context().setOffline(false), "Some work|Falha ao sincronizar"],
  MoveWork: ["Move to a patient|Mover para outro paciente"],
  ComparePatients: [BACK, "Move to the existing|Mover para o cadastro"],
  "ComparePatients, sheet": ["On this phone|Neste celular", "Continu"],
};

export const TOURS = {
  "signed-out": SIGNED_OUT,
  "new-account": NEW_ACCOUNT,
  settings: SETTINGS,
  "patient-record": PATIENT_RECORD,
  condition: CONDITIONS,
  measurement: MEASUREMENTS,
  document: DOCUMENTS,
  "template and batch": TEMPLATES_AND_BATCHES,
  form: FORMS,
  "own document": OWN_DOCUMENTS,
  dentistry: DENTISTRY,
  file: FILES,
  worklist: WORKLIST,
  reply: REPLIES,
  answer: ANSWERS,
  merge: MERGES,
  import: PATIENT_IMPORT,
  offline: OFFLINE,
};
