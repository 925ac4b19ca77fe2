import type { Localized } from "@rubrica/clinical/common";
import { REPLY_FORM_OPEN_DAYS } from "@rubrica/clinical/replies";

const ENGLISH_LABELS = {
  formTitle: "Reply to this letter",
  recipient: "To",
  letterCode: "Letter's verification code",
  urgentNotice:
    "Nobody watches these replies for urgent matters. If this cannot wait, phone the clinic or use an emergency service.",
  correctedNotice:
    "This letter was corrected after it was printed. Ask the patient for the corrected version, which will receive your reply.",
  name: "Your name",
  registration: "Your council number",
  registrationHint: "Such as CRM 12345/SP or CRO 12345/SP.",
  text: "Your reply",
  textHint: "Your findings and advice, and the answers to any other questions in the letter.",
  files: "Files (optional)",
  filesHint: "Up to 3 photos or PDFs, of 10 MB each.",
  formatFile: (position: number) => `File ${position}`,
  chooseFilesAgain: "Choose your files again: a page cannot keep them.",
  send: "Send reply",
  notSent: "Your reply was not sent",
  fixFields: "Correct what is marked below. Your text was kept.",
  receiptTitle: "Your reply was received",
  receiptHint:
    "It enters the patient's record once the recipient has read and accepted it. You can print this receipt from your browser's menu.",
  received: "Received",
  sender: "From",
  receivedFiles: "Files",
  closedTitle: "This letter takes no replies online",
  closedMessage: `The form closes ${REPLY_FORM_OPEN_DAYS} days after a letter is issued, or when the letter is cancelled or its issuer leaves Rubrica. Contact the clinic, or give your reply to the patient on paper.`,
  unsentText:
    "Unless you already have its receipt, this was not received. You can copy or print it.",
  unknownTitle: "This address does not work",
  unknownMessage: "Scan the QR code on the letter again, or check each character of its address.",
  retryMessage:
    "The server cannot take it now. Do not close this page or go back. Wait a minute, then reload this page and agree to send the form again: your text goes with it.",
};

export const REPLY_LABELS: Localized<typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  "pt-BR": {
    formTitle: "Responder a esta carta",
    recipient: "Para",
    letterCode: "Código de verificação da carta",
    urgentNotice:
      "Ninguém acompanha estas respostas para casos urgentes. Se não puder esperar, ligue para a clínica ou procure um serviço de emergência.",
    correctedNotice:
      "Esta carta foi corrigida depois de impressa. Peça ao paciente a versão corrigida, que receberá sua resposta.",
    name: "Seu nome",
    registration: "Seu número no conselho",
    registrationHint: "Por exemplo, CRM 12345/SP ou CRO 12345/SP.",
    text: "Sua resposta",
    textHint: "Sua avaliação e conduta, e as respostas a outras questões da carta.",
    files: "Arquivos (opcional)",
    filesHint: "Até 3 fotos ou PDFs, de 10 MB cada.",
    formatFile: (position) => `Arquivo ${position}`,
    chooseFilesAgain: "Escolha os arquivos de novo: a página não consegue guardá-los.",
    send: "Enviar resposta",
    notSent: "Sua resposta não foi enviada",
    fixFields: "Corrija o que está marcado abaixo. Seu texto foi mantido.",
    receiptTitle: "Sua resposta foi recebida",
    receiptHint:
      "Ela entra no prontuário do paciente depois de lida e aceita por quem emitiu a carta. Você pode imprimir este comprovante pelo menu do navegador.",
    received: "Recebida em",
    sender: "De",
    receivedFiles: "Arquivos",
    closedTitle: "Esta carta não recebe respostas on-line",
    closedMessage: `O formulário fecha ${REPLY_FORM_OPEN_DAYS} dias após a emissão da carta, ou quando ela é cancelada ou o emissor deixa o Rubrica. Fale com a clínica ou entregue sua resposta ao paciente em papel.`,
    unsentText:
      "Se você não tem o comprovante, este texto não foi recebido. Você pode copiá-lo ou imprimi-lo.",
    unknownTitle: "Este endereço não funciona",
    unknownMessage: "Leia de novo o código QR da carta ou confira cada caractere do endereço.",
    retryMessage:
      "O servidor não pode recebê-la agora. Não feche esta página nem volte. Aguarde um minuto, recarregue a página e confirme o reenvio do formulário: seu texto vai junto.",
  },
};
