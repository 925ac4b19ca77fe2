import { foldText, getLastDay, parseDayCount, type CalendarDate } from "../common";
import type { BlankDefinition, BlankRole } from "./blankDefinition";
import { getBlankValue, parseBlankDate } from "./blankValues";
import type { GeneralContent } from "./content";
import { isValidLeaveDayCount, type Leave } from "./leave";
import { listBlankNames } from "./typedTexts";

/** One definition for each blank in the texts, in order of first use and named as it is there. */
export function listBlanks(content: GeneralContent): BlankDefinition[] {
  const definitions = new Map(content.blanks?.map((blank) => [foldText(blank.name), blank]));
  return listBlankNames(content).map((name) => ({
    type: "text",
    ...definitions.get(foldText(name)),
    name,
  }));
}

/** The definitions whose blank is in the texts, in their stored order. */
export function listUsedDefinitions(content: GeneralContent): BlankDefinition[] {
  if (!content.blanks?.length) return [];
  const usedKeys = new Set(listBlankNames(content).map(foldText));
  return content.blanks.filter(({ name }) => usedKeys.has(foldText(name)));
}

/** For a copy, whose dates start afresh. */
export function removeDateValues({ blanks, blankValues }: GeneralContent): Record<string, string> {
  const dateKeys = (blanks ?? [])
    .filter(({ type }) => type === "date")
    .map(({ name }) => foldText(name));
  return Object.fromEntries(
    Object.entries(blankValues).filter(([name]) => !dateKeys.includes(foldText(name))),
  );
}

function getRoleValue(content: GeneralContent, role: BlankRole): string {
  const blank = listUsedDefinitions(content).find((definition) => definition.role === role);
  return blank ? getBlankValue(content.blankValues, blank.name) : "";
}

export function getBlankLeaveStart(content: GeneralContent): CalendarDate | null {
  return parseBlankDate(getRoleValue(content, "leaveStart"));
}

export function hasLeaveBlanks(content: GeneralContent): boolean {
  const roles = listUsedDefinitions(content).map(({ role }) => role);
  return roles.includes("leaveStart") && roles.includes("leaveDays");
}

/** Null until the blanks hold a first day and a valid number of days. */
export function getBlankLeave(content: GeneralContent): Leave | null {
  if (!hasLeaveBlanks(content)) return null;
  const firstDay = getBlankLeaveStart(content);
  const dayCount = parseDayCount(getRoleValue(content, "leaveDays"));
  if (!firstDay || !isValidLeaveDayCount(dayCount)) return null;
  return { firstDay, lastDay: getLastDay(firstDay, dayCount) };
}
