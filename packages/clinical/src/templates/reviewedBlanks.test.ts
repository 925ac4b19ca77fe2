import { expect, test } from "vitest";
import { answerReview, reviewBody } from "../../../../test/support/templateReviews";
import type { DocumentBody } from "../documents";
import { applyReviewAnswers } from "./reviewChoices";
import { validateTemplateContent } from "./template";

const BLANKS = [{ name: "Diet", type: "choice", options: ["Soft", "Liquid"], isOptional: true }];

function saveAsTemplate(bodyText: string): DocumentBody {
  const review = reviewBody({
    title: "Note",
    bodyText,
    blanks: BLANKS,
    blankValues: { Diet: "Soft" },
  });
  return applyReviewAnswers(review, answerReview(review));
}

test("a template keeps a blank's definition and not its answer", () => {
  const { blanks, blankValues } = saveAsTemplate("Diet: [[Diet]]");
  expect({ blanks, blankValues }).toEqual({ blanks: BLANKS, blankValues: {} });
});

test("an optional blank whose label named the patient can still be saved", () => {
  expect(validateTemplateContent(saveAsTemplate("Diet of João Pedro da Silva: [[Diet]]"))).toEqual(
    {},
  );
});

test("the review shows a choice's options", () => {
  const { values } = reviewBody({ title: "Note", bodyText: "[[Diet]]", blanks: BLANKS });
  expect(values.at(-1)).toMatchObject({
    label: "Blank “Diet”",
    text: "Choice · optional\nSoft\nLiquid",
  });
});
