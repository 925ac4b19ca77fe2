import { describe, expect, test } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import { addCalendarDays, type CalendarDate, type LocalizedFieldErrors } from "../common";
import type { DocumentKind } from "../generalDocuments";
import { blankDefinitionSchema } from "../generalDocuments/blankDefinition";
import { createEmptyBody, validateDocumentBody, type DocumentBody } from "./index";

const livingContext = createLetterContext();
const deathDate = addCalendarDays(livingContext.today, -3);
const context = { ...livingContext, patient: { ...livingContext.patient, deathDate } };

function validateBody(body: DocumentBody): LocalizedFieldErrors {
  return validateDocumentBody(body, context, null);
}

function buildCertificate(certificateStart: CalendarDate): DocumentBody {
  return { ...createEmptyBody("certificate"), certificateDays: 5, certificateStart };
}

function buildLetterWithLeave(start: CalendarDate): DocumentBody {
  return {
    ...createEmptyBody("other", "letter"),
    ...createCompleteContent("letter"),
    bodyText: "Leave from [[Start]] for [[Days]] days.",
    blanks: [
      blankDefinitionSchema.parse({ name: "Start", type: "date", role: "leaveStart" }),
      blankDefinitionSchema.parse({ name: "Days", type: "number", role: "leaveDays" }),
    ],
    blankValues: { Start: start, Days: "5" },
  };
}

function createVisitBuilder(kind: DocumentKind): (date: CalendarDate) => DocumentBody {
  return (date) => ({
    ...createEmptyBody("other", kind),
    ...createCompleteContent(kind, { date }),
  });
}

describe.each([
  ["a certificate's leave", "certificateStart", buildCertificate],
  ["a letter's leave", "blankValues.Start", buildLetterWithLeave],
  ["an attendance declaration's visit", "fields.date", createVisitBuilder("attendance")],
  ["a companion declaration's visit", "fields.date", createVisitBuilder("companion")],
  ["a fitness statement's examination", "fields.date", createVisitBuilder("fitness")],
])("%s", (_name, errorPath, buildBody) => {
  test("can be dated on the day of death", () => {
    expect(validateBody(buildBody(deathDate))).toEqual({});
  });

  test("cannot be dated after the death", () => {
    const errors = validateBody(buildBody(addCalendarDays(deathDate, 1)));

    expect(errors[errorPath]?.en).toBe("This date is after the patient's death.");
  });
});
