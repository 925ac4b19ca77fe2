import type { Localized } from "../common";
import type { LabelledValue, Printout } from "./printout";

const ENGLISH_LABELS = {
  patient: "Patient",
  civilName: "Civil name",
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
    civilName: "Nome civil",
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

/** Empty unless the printout leads with a social name. */
export function listCivilNameFields({ patient, language }: Printout): LabelledValue[] {
  const label = PRINTOUT_LABELS[language].civilName;
  return patient.civilName ? [{ label, value: patient.civilName }] : [];
}

/** What prints in small type under the patient's name. */
export function listPrintedPatientDetails(printout: Printout): LabelledValue[] {
  return [...printout.patient.details, ...listCivilNameFields(printout)];
}
