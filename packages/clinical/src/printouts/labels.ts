import type { Localized } from "../common";

const ENGLISH_LABELS = {
  patient: "Patient",
  verificationCode: "Verification code",
  verifyAt: "Check this document at",
  replyTitle: "Reply online",
  replyInstructions: "Scan the QR code. No account is needed.",
  qrCode: "QR code of the verification address",
  signature: "Signature",
  issuedOn: "Issued on",
  atTime: "at",
  cancelledOn: "Cancelled on",
  signingStatement: "Signed electronically in Rubrica, without a digital certificate.",
  page: "Page",
  ofPageCount: "of",
};

export const PRINTOUT_LABELS: Localized<typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  "pt-BR": {
    patient: "Paciente",
    verificationCode: "Código de verificação",
    verifyAt: "Confira este documento em",
    replyTitle: "Responder on-line",
    replyInstructions: "Leia o código QR. Não é preciso ter conta.",
    qrCode: "Código QR do endereço de verificação",
    signature: "Assinatura",
    issuedOn: "Emitido em",
    atTime: "às",
    cancelledOn: "Cancelado em",
    signingStatement: "Assinado eletronicamente no Rubrica, sem certificado digital.",
    page: "Página",
    ofPageCount: "de",
  },
};
