import {
  formatLongDate,
  formatShortDate,
  getLastDay,
  joinParts,
  type Language,
} from "../../common";
import { formatIcdCodeList } from "../../conditions";
import {
  addAgreementLine,
  findLeaveStartProblem,
  findMergeProblem,
  INVALID_LEAVE_DAYS_MESSAGE,
  isValidLeaveDayCount,
  resolveMergeFields,
  toPrintedContent,
  validateBlankValues,
  validateDisclosures,
  validateGeneralTemplate,
} from "../../generalDocuments";
import { getDisplayName } from "../../patients";
import type {
  DocumentContext,
  LabelledValue,
  PrintoutBlock,
  PrintoutExcerpt,
} from "../../printouts";
import { DOCUMENT_TYPE_LABELS, type DocumentBody } from "../body";
import type { FactsOfType } from "../facts";
import { formatDayCount } from "./formatDayCount";
import type { TypeDefinition } from "./typeDefinition";

// The shape of an ICD-10 (J11.1, J111) or ICD-11 (1E32, CA40.0) code.
const ICD_CODE = /^([A-Z]\d[A-Z\d]|[A-Z\d][A-Z]\d[A-Z\d])(\.?[A-Z\d]{1,4})?$/i;
const ICD_CODE_SEPARATOR = /[\s,;/+]+/;

const MESSAGES = {
  invalidIcdCode: {
    en: "Enter only the ICD code, such as J11.1.",
    "pt-BR": "Informe apenas o código CID, como J11.1.",
  },
  missingStart: {
    en: "Choose the first day of leave.",
    "pt-BR": "Escolha o primeiro dia do afastamento.",
  },
  missingDiagnosisConsent: {
    en: "Confirm that the patient agreed, or remove the ICD code.",
    "pt-BR": "Confirme que o paciente autorizou ou remova o CID.",
  },
};

const WORDING = {
  en: {
    titles: { doctor: "Medical certificate", dentist: "Dental certificate" },
    certify: (patientName: string, days: string) =>
      `I certify that ${patientName} is under my care and needs ${days} of leave.`,
    formatLeave: (days: string) => `${days} of leave`,
    formatStart: (date: string) => `from ${date}`,
    leave: "Leave",
    firstDay: "First day",
    lastDay: "Last day",
    icdCode: "ICD code",
    consent: "The patient agreed to the diagnosis appearing on this document.",
  },
  "pt-BR": {
    titles: { doctor: "Atestado médico", dentist: "Atestado odontológico" },
    certify: (patientName: string, days: string) =>
      `Atesto, para os devidos fins, que ${patientName} está sob meus cuidados e necessita de ${days} de afastamento.`,
    formatLeave: (days: string) => `${days} de afastamento`,
    formatStart: (date: string) => `a partir de ${date}`,
    leave: "Afastamento",
    firstDay: "Primeiro dia",
    lastDay: "Último dia",
    icdCode: "CID",
    consent: "O(a) paciente autorizou a inclusão do diagnóstico neste documento.",
  },
};

function isIcdCodeList(text: string): boolean {
  const codes = text.split(ICD_CODE_SEPARATOR).filter(Boolean);
  return codes.length > 0 && codes.every((code) => ICD_CODE.test(code));
}

function listLeaveFields(body: DocumentBody, language: Language): LabelledValue[] {
  const { certificateDays, certificateStart } = body;
  if (!isValidLeaveDayCount(certificateDays) || !certificateStart) return [];
  const wording = WORDING[language];
  const lastDay = getLastDay(certificateStart, certificateDays);
  return [
    { label: wording.leave, value: formatDayCount(certificateDays, language) },
    { label: wording.firstDay, value: formatLongDate(certificateStart, language) },
    { label: wording.lastDay, value: formatLongDate(lastDay, language) },
  ];
}

export function buildCertificateExcerpt(
  body: DocumentBody,
  { professional }: DocumentContext,
): PrintoutExcerpt {
  const { documentLanguage: language, profession } = professional;
  return { title: WORDING[language].titles[profession], fields: listLeaveFields(body, language) };
}

function formatStatement(body: DocumentBody, context: DocumentContext): string {
  const { bodyText, blankValues } = toPrintedContent(body, context.professional.documentLanguage);
  return resolveMergeFields(bodyText, blankValues, context);
}

function formatLeaveSummary(
  { dayCount, startDate }: FactsOfType<"certificate">,
  language: Language,
): string {
  if (dayCount === null) return "";
  const { formatLeave, formatStart } = WORDING[language];
  const start = startDate && formatStart(formatShortDate(startDate, language));
  return joinParts([formatLeave(formatDayCount(dayCount, language)), start], " ");
}

export const certificateDefinition: TypeDefinition<FactsOfType<"certificate">> = {
  getThirdPartyLabel: () => "certificate",
  fieldNames: [
    "certificateDays",
    "rejectedDaysText",
    "certificateStart",
    "icdCode",
    "diagnosisConsent",
    "agreedConditionsChecksum",
    "confirmedMedicines",
    "bodyText",
    "blanks",
    "blankValues",
  ],

  validateTemplate(body) {
    const { certificateDays, icdCode } = body;
    // Finds misspelt merge fields in `bodyText`.
    const errors = validateGeneralTemplate(body);
    if (certificateDays !== null && !isValidLeaveDayCount(certificateDays)) {
      errors.certificateDays = INVALID_LEAVE_DAYS_MESSAGE;
    }
    if (icdCode.trim() && !isIcdCodeList(icdCode)) errors.icdCode = MESSAGES.invalidIcdCode;
    return errors;
  },

  validateIssue(body, context, original) {
    const { certificateDays, certificateStart } = body;
    const errors = validateDisclosures(body, context);
    if (certificateDays === null) errors.certificateDays = INVALID_LEAVE_DAYS_MESSAGE;
    const startProblem = certificateStart
      ? findLeaveStartProblem(certificateStart, context, original?.certificateStart ?? null)
      : MESSAGES.missingStart;
    if (startProblem) errors.certificateStart = startProblem;
    if (body.icdCode.trim() && !body.diagnosisConsent) {
      errors.diagnosisConsent = MESSAGES.missingDiagnosisConsent;
    }
    const { bodyText, blankValues } = toPrintedContent(body, context.professional.documentLanguage);
    const mergeProblem = findMergeProblem(bodyText, blankValues, context);
    if (mergeProblem) errors.bodyText = mergeProblem;
    return { ...errors, ...validateBlankValues(body, context, original) };
  },

  build(body, context) {
    const { documentLanguage: language, profession } = context.professional;
    const wording = WORDING[language];
    const blocks: PrintoutBlock[] = [];

    if (isValidLeaveDayCount(body.certificateDays)) {
      const days = formatDayCount(body.certificateDays, language);
      blocks.push({
        type: "text",
        title: null,
        text: wording.certify(getDisplayName(context.patient), days),
      });
    }
    const leaveFields = listLeaveFields(body, language);
    if (leaveFields.length > 0) blocks.push({ type: "fields", title: null, fields: leaveFields });
    const statement = formatStatement(body, context);
    if (statement.trim()) blocks.push({ type: "text", title: null, text: statement });
    if (body.icdCode && body.diagnosisConsent) {
      const value = formatIcdCodeList(body.icdCode);
      blocks.push(
        { type: "fields", title: null, fields: [{ label: wording.icdCode, value }] },
        { type: "text", title: null, text: wording.consent },
      );
    }
    return {
      title: wording.titles[profession],
      blocks: addAgreementLine(blocks, wording.consent, body, context),
    };
  },

  extractFacts: ({ certificateDays, certificateStart }) => ({
    type: "certificate",
    dayCount: certificateDays,
    startDate: certificateStart,
  }),

  describe: (facts, language) => ({
    label: DOCUMENT_TYPE_LABELS.certificate[language],
    summary: formatLeaveSummary(facts, language),
  }),

  buildSearchText(body, context) {
    const statement = context ? formatStatement(body, context) : body.bodyText;
    return joinParts([formatIcdCodeList(body.icdCode), statement], " ");
  },
};
