import { expect, test } from "vitest";
import { findEnglishWords } from "../../../../test/support/findEnglishWords";
import { createCompleteContent } from "../../../../test/support/generalDocuments";
import { getPortugueseText } from "../../../../test/support/getPortugueseText";
import { parseBody, reviewBody } from "../../../../test/support/templateReviews";
import { documentKindSchema } from "../generalDocuments";
import { listBodyValues } from "./bodyValues";
import { BODY_VALUE_WORDING } from "./bodyValueWording";
import { createInitialAnswers, validateReviewAnswers } from "./reviewChoices";
import { validateTemplate } from "./template";

test.each(documentKindSchema.options)("the values of a %s have Portuguese labels", (kind) => {
  const values = listBodyValues(parseBody(createCompleteContent(kind)), "pt-BR");
  expect(values.flatMap(({ label }) => findEnglishWords(label))).toEqual([]);
});

test("the labels of items and certificates are Portuguese", () => {
  expect(findEnglishWords(getPortugueseText(BODY_VALUE_WORDING))).toEqual([]);
});

test("dates, choices and ticks are shown in Portuguese, and typed text as typed", () => {
  const fields = { date: "2027-01-07", partOfDay: "morning", purpose: "Blood tests" };
  const body = parseBody({ kind: "attendance", fields, diagnosisConsent: true });
  expect(listBodyValues(body, "pt-BR").map(({ text }) => text)).toEqual([
    "7 de janeiro de 2027",
    "Manhã",
    "Blood tests",
    "Sim",
  ]);
});

test("a review names its details, blanks and open choices in Portuguese", () => {
  const review = reviewBody({
    kind: "report",
    fields: { history: "Dor." },
    bodyText: `João Pedro da Silva, 37 anos, com a mãe Carla. João usa losartana desde 03/03/2026.
      Evita ibuprofeno. Dente 36. Rua das Flores, 10. 3333-4444, carla@example.test`,
  });
  const errors = validateReviewAnswers(review, createInitialAnswers(review));
  expect(findEnglishWords(getPortugueseText([review.values, errors]))).toEqual([]);
});

test("an empty template is refused in Portuguese", () => {
  expect(validateTemplate({ name: "", body: parseBody({}) })).toMatchObject({
    name: { "pt-BR": "Dê um nome a este modelo." },
    body: { "pt-BR": "Este modelo está vazio. Mantenha ou adicione algo para reutilizar." },
  });
});
