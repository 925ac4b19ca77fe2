import { foldText } from "../common";
import { getStartDate, groupSteps, type Steps } from "../documents";
import { resolveIngredients } from "../drugs";
import { getMedicineKeys, type MedicineKeys } from "./medicineKeys";
import type { MedicineRecord, RecordedItem } from "./records";

/** An item or a taper, linked to its versions in the documents that correct one another. */
export type TracedCourse = {
  /** A corrected course's first item has the `startDate` that it inherits. */
  items: Steps<RecordedItem>;
  /** Those of the first step. */
  keys: MedicineKeys;
  lastStepKeys: MedicineKeys;
  record: MedicineRecord;
  /** Id of the first item of the chain; shared by all its versions. */
  originId: string;
  /** The record that first prescribed the item. It sets the order within a day. */
  origin: MedicineRecord;
};

type Matcher = (original: TracedCourse, corrected: TracedCourse, hasSameIndex: boolean) => boolean;

function isSameMedicine({ keys: first }: TracedCourse, { keys: second }: TracedCourse): boolean {
  return first.ingredients === second.ingredients && first.route === second.route;
}

function differsOnlyInStrength(original: TracedCourse, corrected: TracedCourse): boolean {
  const fieldNames = ["drugName", "form", "route", "dose", "frequency"] as const;
  return fieldNames.every((name) => original.items[0][name] === corrected.items[0][name]);
}

function isMisspelling(original: TracedCourse, corrected: TracedCourse): boolean {
  const originalName = original.items[0].drugName;
  return (
    original.keys.product === corrected.keys.product &&
    foldText(originalName)[0] === foldText(corrected.items[0].drugName)[0] &&
    resolveIngredients(originalName).length === 0
  );
}

/** Strictest first. */
const MATCHERS: Matcher[] = [
  (original, corrected) =>
    isSameMedicine(original, corrected) && original.keys.regimen === corrected.keys.regimen,
  differsOnlyInStrength,
  isSameMedicine,
  (original, corrected) => original.keys.ingredients === corrected.keys.ingredients,
  // The corrected strength names another set of ingredients.
  (original, corrected) => original.items[0].drugName === corrected.items[0].drugName,
  (original, corrected, hasSameIndex) => hasSameIndex && isMisspelling(original, corrected),
];

/** A start that the correction prints stands, and removing a start that is still to come means now. */
function inheritStartDate(original: TracedCourse, corrected: TracedCourse): void {
  const [firstStep, ...laterSteps] = corrected.items;
  const startDate = getStartDate(original.items[0], original.record.date);
  if (firstStep.startDate || firstStep.startDelayDays || startDate > corrected.record.date) return;
  corrected.items = [{ ...firstStep, startDate }, ...laterSteps];
}

function inheritLineage(originalCourses: TracedCourse[], correctedCourses: TracedCourse[]): void {
  const matchedCourses = new Set<TracedCourse>();
  for (const isMatch of MATCHERS) {
    for (const [correctedIndex, corrected] of correctedCourses.entries()) {
      if (matchedCourses.has(corrected)) continue;
      const original = originalCourses.find(
        (candidate, index) =>
          !matchedCourses.has(candidate) && isMatch(candidate, corrected, index === correctedIndex),
      );
      if (!original) continue;
      matchedCourses.add(original).add(corrected);
      corrected.originId = original.originId;
      corrected.origin = original.origin;
      inheritStartDate(original, corrected);
    }
  }
}

/** `records` ordered so that each replacement follows the record that it replaces. */
function sortByChain(records: MedicineRecord[]): MedicineRecord[] {
  const pendingRecords = new Map(records.map((record) => [record.id, record]));
  return records.flatMap(({ id }) => {
    const chain: MedicineRecord[] = [];
    let record = pendingRecords.get(id);
    while (record) {
      chain.push(record);
      pendingRecords.delete(record.id);
      record = record.replacesId ? pendingRecords.get(record.replacesId) : undefined;
    }
    return chain.reverse();
  });
}

/** Every course of `records`, cancelled ones included. */
export function traceCourses(records: MedicineRecord[]): TracedCourse[] {
  const coursesByRecordId = new Map<string, TracedCourse[]>();
  for (const record of sortByChain(records)) {
    const courses = groupSteps(record.items).map((items) => {
      const keys = getMedicineKeys(items[0]);
      const lastStep = items.slice(1).at(-1);
      const lastStepKeys = lastStep ? getMedicineKeys(lastStep) : keys;
      return { items, keys, lastStepKeys, record, originId: items[0].id, origin: record };
    });
    if (record.replacesId) inheritLineage(coursesByRecordId.get(record.replacesId) ?? [], courses);
    coursesByRecordId.set(record.id, courses);
  }
  return [...coursesByRecordId.values()].flat();
}
