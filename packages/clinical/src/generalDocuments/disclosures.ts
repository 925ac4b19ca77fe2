import { listNestedTexts, type Localized, type LocalizedFieldErrors } from "../common";
import type { Condition } from "../conditions";
import type { DocumentContext, LetterMedicine, PrintoutBlock } from "../printouts";
import { formatStatedCondition, isStatedByDefault, listTickedConditions } from "./conditionTicks";
import type { GeneralContent } from "./content";
import {
  findConditionsField,
  findMedicinesField,
  listUsedMergeFields,
  usesMedicines,
} from "./historyFields";
import { isSelectedBy, listTickedMedicines } from "./medicineTicks";
import { computeChecksum, isSameMedicine, maskTickId } from "./tickIds";

/*
 * Two approvals guard what a document takes from the record. Each stores what it covered, because
 * the record can change while the draft does not.
 */

/** Neither approval is copied to another document or patient. */
export const NO_DISCLOSURE_APPROVALS = { agreedConditionsChecksum: null, confirmedMedicines: null };

/** The conditions that `content` prints for a reader who is not a colleague. */
export function listConditionsToAgree(
  content: GeneralContent,
  conditions: Condition[] = [],
): Condition[] {
  const field = findConditionsField(content);
  if (field?.isForColleague || conditions.length === 0) return [];
  if (field) return listTickedConditions(field, content.fields, conditions);
  const isMerged = listUsedMergeFields(content).includes("patient.conditions");
  return isMerged ? conditions.filter(isStatedByDefault) : [];
}

export function computeConditionsChecksum(conditions: Condition[]): string {
  const keys = conditions.map(({ id, name, icdCode }) => [id, name, icdCode].join());
  return computeChecksum(keys.sort().join("\n"));
}

export function areConditionsAgreed(content: GeneralContent, conditions: Condition[]): boolean {
  return content.agreedConditionsChecksum === computeConditionsChecksum(conditions);
}

export function hasPrivateCondition({ conditions = [] }: DocumentContext): boolean {
  return conditions.some(({ isPrivate }) => isPrivate);
}

/** The ones of `medicines` that `content` ticks or merges. */
export function listPrintedMedicines(
  content: GeneralContent,
  medicines: LetterMedicine[],
): LetterMedicine[] {
  const field = findMedicinesField(content);
  if (!field) return usesMedicines(content) ? medicines : [];
  return listTickedMedicines(field, content.fields, medicines).map(({ medicine }) => medicine);
}

/** Masked, so that the document does not name a medicine that is unticked afterwards. */
export function createMedicineConfirmation(medicines: LetterMedicine[]): string[] {
  return medicines.map(({ id }) => maskTickId(id));
}

/** A confirmation covers every dose of its medicine, since another dose reveals nothing more. */
export function isMedicineConfirmed(
  { confirmedMedicines }: GeneralContent,
  medicine: LetterMedicine,
): boolean {
  return (confirmedMedicines ?? []).some(
    (tick) => isSelectedBy(medicine, tick) || isSameMedicine(maskTickId(medicine.id), tick),
  );
}

export function joinNames(items: { name: string }[]): string {
  return [...new Set(items.map(({ name }) => name))].join("; ");
}

function formatMissingAgreement(conditions: Condition[]): Localized {
  return {
    en: `Tick that the patient agreed, or leave out: ${joinNames(conditions)}.`,
    "pt-BR": `Marque que o paciente autorizou ou deixe de fora: ${joinNames(conditions)}.`,
  };
}

function formatMissingConfirmation(medicines: LetterMedicine[]): Localized {
  return {
    en: `A medicine may reveal a private condition. Confirm or leave out: ${joinNames(medicines)}.`,
    "pt-BR": `Um medicamento pode revelar uma condição sigilosa. Confirme ou deixe de fora: ${joinNames(medicines)}.`,
  };
}

export function validateDisclosures(
  content: GeneralContent,
  context: DocumentContext,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  const conditions = listConditionsToAgree(content, context.conditions);
  if (conditions.length > 0 && !areConditionsAgreed(content, conditions)) {
    const path = content.diagnosisConsent ? "agreedConditionsChecksum" : "diagnosisConsent";
    errors[path] = formatMissingAgreement(conditions);
  }

  const unconfirmedMedicines = hasPrivateCondition(context)
    ? listPrintedMedicines(content, context.medicines).filter(
        (medicine) => !isMedicineConfirmed(content, medicine),
      )
    : [];
  if (unconfirmedMedicines.length > 0)
    errors.confirmedMedicines = formatMissingConfirmation(unconfirmedMedicines);
  return errors;
}

function findBlockIndex(blocks: PrintoutBlock[], excerpt: string): number {
  return blocks.findIndex((block) =>
    listNestedTexts(block).some(({ text }) => text.includes(excerpt)),
  );
}

/** Prints `agreementLine` beneath the agreed conditions, unless a typed diagnosis already has it. */
export function addAgreementLine(
  blocks: PrintoutBlock[],
  agreementLine: string,
  content: GeneralContent,
  context: DocumentContext,
): PrintoutBlock[] {
  const conditions = listConditionsToAgree(content, context.conditions);
  if (conditions.length === 0 || !areConditionsAgreed(content, conditions)) return blocks;
  if (findBlockIndex(blocks, agreementLine) !== -1) return blocks;

  const language = context.professional.documentLanguage;
  const blockIndexes = conditions.map((condition) =>
    findBlockIndex(blocks, formatStatedCondition(condition, language)),
  );
  const lineIndex = Math.max(...blockIndexes) + 1;
  const lineBlock: PrintoutBlock = { type: "text", title: null, text: agreementLine };
  return [...blocks.slice(0, lineIndex), lineBlock, ...blocks.slice(lineIndex)];
}
