import {
  countDaysBetween,
  formatLongDate,
  formatShortDate,
  getLastDay,
  joinParts,
  type Language,
} from "../../common";
import {
  addAgreementLine,
  findMergeProblem,
  resolveMergeFields,
  validateDisclosures,
  validateGeneralTemplate,
} from "../../generalDocuments";
import type {
  DocumentContext,
  LabelledValue,
  PrintoutBlock,
  PrintoutExcerpt,
} from "../../printouts";
import { DOCUMENT_TYPE_LABELS, type DocumentBody } from "../body";
import type { FactsOfType } from "../facts";
import {
  MAX_CERTIFICATE_ADVANCE_DAYS,
  MAX_CERTIFICATE_BACKDATE_DAYS,
  MAX_CERTIFICATE_DAYS,
} from "../limits";
import { formatDayCount } from "./formatDayCount";
import type { TypeDefinition } from "./typeDefinition";

// The shape of an ICD-10 (J11.1, J111) or ICD-11 (1E32, CA40.0) code.
const ICD_CODE = /^([A-Z]\d[A-Z\d]|[A-Z\d][A-Z]\d[A-Z\d])(\.?[A-Z\d]{1,4})?$/i;
const ICD_CODE_SEPARATOR = /[\s,;/+]+/;

const MESSAGES = {
  invalidDayCount: {
    en: `Days of leave must be between 1 and ${MAX_CERTIFICATE_DAYS}.`,
    "pt-BR": `O afastamento deve ter de 1 a ${MAX_CERTIFICATE_DAYS} dias.`,
  },
  invalidIcdCode: {
    en: "Enter only the ICD code, such as J11.1.",
    "pt-BR": "Informe apenas o código CID, como J11.1.",
  },
  missingStart: {
    en: "Choose the first day of leave.",
    "pt-BR": "Escolha o primeiro dia do afastamento.",
  },
  startTooEarly: {
    en: `Leave cannot start more than ${MAX_CERTIFICATE_BACKDATE_DAYS} days in the past.`,
    "pt-BR": `O afastamento não pode ter começado há mais de ${MAX_CERTIFICATE_BACKDATE_DAYS} dias.`,
  },
  startTooLate: {
    en: "Leave must start within a year. Check the year of this date.",
    "pt-BR": "O afastamento deve começar em até um ano. Confira o ano desta data.",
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

function isValidDayCount(dayCount: number | null): dayCount is number {
  return dayCount !== null && dayCount >= 1 && dayCount <= MAX_CERTIFICATE_DAYS;
}

function isIcdCodeList(text: string): boolean {
  const codes = text.split(ICD_CODE_SEPARATOR).filter(Boolean);
  return codes.length > 0 && codes.every((code) => ICD_CODE.test(code));
}

function listLeaveFields(body: DocumentBody, language: Language): LabelledValue[] {
  const { certificateDays, certificateStart } = body;
  if (!isValidDayCount(certificateDays) || !certificateStart) return [];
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
  fieldNames: [
    "certificateDays",
    "rejectedDaysText",
    "certificateStart",
    "icdCode",
    "diagnosisConsent",
    "agreedConditionsChecksum",
    "confirmedMedicines",
    "bodyText",
    "blankValues",
  ],

  validateTemplate(body) {
    const { certificateDays, icdCode } = body;
    // Finds misspelt merge fields in `bodyText`.
    const errors = validateGeneralTemplate(body);
    if (certificateDays !== null && !isValidDayCount(certificateDays)) {
      errors.certificateDays = MESSAGES.invalidDayCount;
    }
    if (icdCode.trim() && !isIcdCodeList(icdCode)) errors.icdCode = MESSAGES.invalidIcdCode;
    return errors;
  },

  validateIssue(body, context, original) {
    const { certificateDays, certificateStart } = body;
    const errors = validateDisclosures(body, context);
    if (certificateDays === null) errors.certificateDays = MESSAGES.invalidDayCount;
    if (!certificateStart) {
      errors.certificateStart = MESSAGES.missingStart;
    } else if (
      countDaysBetween(certificateStart, context.today) > MAX_CERTIFICATE_BACKDATE_DAYS &&
      certificateStart !== original?.certificateStart
    ) {
      errors.certificateStart = MESSAGES.startTooEarly;
    } else if (countDaysBetween(context.today, certificateStart) > MAX_CERTIFICATE_ADVANCE_DAYS) {
      errors.certificateStart = MESSAGES.startTooLate;
    }
    if (body.icdCode.trim() && !body.diagnosisConsent) {
      errors.diagnosisConsent = MESSAGES.missingDiagnosisConsent;
    }
    const mergeProblem = findMergeProblem(body.bodyText, body.blankValues, context);
    if (mergeProblem) errors.bodyText = mergeProblem;
    return errors;
  },

  build(body, context) {
    const { documentLanguage: language, profession } = context.professional;
    const wording = WORDING[language];
    const blocks: PrintoutBlock[] = [];

    if (isValidDayCount(body.certificateDays)) {
      const days = formatDayCount(body.certificateDays, language);
      blocks.push({ type: "text", title: null, text: wording.certify(context.patient.name, days) });
    }
    const leaveFields = listLeaveFields(body, language);
    if (leaveFields.length > 0) blocks.push({ type: "fields", title: null, fields: leaveFields });
    if (body.bodyText.trim()) {
      const text = resolveMergeFields(body.bodyText, body.blankValues, context);
      blocks.push({ type: "text", title: null, text });
    }
    if (body.icdCode && body.diagnosisConsent) {
      blocks.push(
        { type: "fields", title: null, fields: [{ label: wording.icdCode, value: body.icdCode }] },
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

  buildSearchText({ icdCode, bodyText, blankValues }, context) {
    const statement = context ? resolveMergeFields(bodyText, blankValues, context) : bodyText;
    return joinParts([icdCode, statement], " ");
  },
};
