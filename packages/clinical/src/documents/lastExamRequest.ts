import { z } from "zod";
import { foldText, hasVisibleText } from "../common";
import { examItemSchema, type ExamItem } from "./items";

export const lastExamRequestSchema = z.object({
  /** Null when the patient has no exam request that is issued and not cancelled. */
  request: z
    .object({ documentId: z.uuid(), date: z.iso.date(), examItems: z.array(examItemSchema) })
    .nullable(),
});
export type LastExamRequest = z.output<typeof lastExamRequestSchema>;

export function isFilledExamItem({ examName, indication }: ExamItem): boolean {
  return hasVisibleText(examName + indication);
}

/** The `earlierItems` whose exam `items` lack, ignoring case, accents and spacing. */
export function listMissingExams(items: ExamItem[], earlierItems: ExamItem[]): ExamItem[] {
  const nameKeys = new Set(items.map((item) => foldText(item.examName)));
  return earlierItems.filter((item) => !nameKeys.has(foldText(item.examName)));
}
