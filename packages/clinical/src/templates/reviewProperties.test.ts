import fc from "fast-check";
import { expect, test } from "vitest";
import { createCompleteContent } from "../../../../test/support/generalDocuments";
import { answerReview, parseBody, REVIEW_CONTEXT } from "../../../../test/support/templateReviews";
import type { DocumentBody } from "../documents";
import { documentKindSchema, mapTypedTexts } from "../generalDocuments";
import {
  applyReviewAnswers,
  getDetailId,
  getPlaceholders,
  type ReviewAnswers,
} from "./reviewChoices";
import { createTemplateReview, type TemplateReview } from "./templateReview";

const PATIENT_PHRASES = [
  "João Pedro da Silva",
  "João",
  "Silva",
  "111.444.777-35",
  "98765-4321",
  "ana@example.test",
  "01/01/1990",
  "ibuprofeno",
  "losartan 50 mg",
  "amoxicillin",
  "aged 37",
  "3 March 2026",
  "tooth 36",
];
const OTHER_PHRASES = [
  "rest",
  "por 7 dias",
  "🦷",
  "İß",
  "$&",
  "[a]",
  "[[Medicine]]",
  "[[Name 2]]",
  "[[date]]",
  "{{today}}",
];

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...PATIENT_PHRASES, ...OTHER_PHRASES),
      fc.constantFrom(" ", ", ", ". ", "\n", " ("),
    ),
    {
      minLength: 1,
      maxLength: 6,
    },
  )
  .map((parts) => parts.flat().join(""));
const textsArbitrary = fc.array(textArbitrary, { minLength: 12, maxLength: 12 });

const generalArbitrary = fc
  .tuple(fc.constantFrom(...documentKindSchema.options), textsArbitrary)
  .map(([kind, texts]) => {
    const remainingTexts = [...texts];
    return parseBody(
      mapTypedTexts(createCompleteContent(kind), (text) => remainingTexts.pop() ?? text),
    );
  });

const bodyArbitrary = fc.oneof(
  { arbitrary: generalArbitrary, weight: 4 },
  textArbitrary.map((bodyText) =>
    parseBody(
      { certificateDays: 3, certificateStart: "2027-01-07", icdCode: "J11", bodyText },
      "certificate",
    ),
  ),
  textsArbitrary.map(([dose, frequency, form, route, instructions]) =>
    parseBody(
      {
        prescriptionItems: [
          {
            drugName: "Losartan",
            dose,
            frequency,
            form,
            route,
            instructions,
            relationToCurrent: "adds",
          },
        ],
      },
      "prescription",
    ),
  ),
  textsArbitrary.map(([examName, indication]) =>
    parseBody({ examItems: [{ examName, indication }] }, "exam"),
  ),
);

/** Every filled leaf of `value` by path, read without the code under test. */
function listLeaves(value: unknown, path = ""): [path: string, leaf: unknown][] {
  if (typeof value !== "object" || value === null) return value ? [[path, value]] : [];
  return Object.entries(value).flatMap(([key, child]) =>
    listLeaves(child, path ? `${path}.${key}` : key),
  );
}

function assertForEveryBody(check: (review: TemplateReview, body: DocumentBody) => void): void {
  fc.assert(
    fc.property(bodyArbitrary, (body) =>
      check(createTemplateReview(body, REVIEW_CONTEXT, "en"), body),
    ),
  );
}

function keepEverything(review: TemplateReview): ReviewAnswers {
  const entries = Object.keys(answerReview(review).choices).map((id) => [id, "keep"] as const);
  return { choices: Object.fromEntries(entries), editedTexts: {} };
}

test("with everything kept, the template differs from the document only in what is listed as left out", () => {
  assertForEveryBody((review, body) => {
    const omittedPaths = review.omittedValues.map(({ path }) => path);
    const expectedLeaves = listLeaves(body).filter(([path]) => !omittedPaths.includes(path));
    const template = applyReviewAnswers(review, keepEverything(review));
    expect(new Map(listLeaves(template))).toEqual(new Map(expectedLeaves));
  });
});

test("writing each listed detail back over its placeholder gives the document again", () => {
  assertForEveryBody((review) => {
    const answers = answerReview(review, () => true);
    const placeholders = getPlaceholders(review, answers);
    let json = JSON.stringify(applyReviewAnswers(review, answers));
    for (const value of review.values) {
      for (const detail of value.details) {
        const placeholder = placeholders.get(getDetailId(value, detail));
        if (placeholder)
          json = json.replaceAll(placeholder, () => JSON.stringify(detail.text).slice(1, -1));
      }
    }
    // Texts that differ only in a line break share a blank.
    expect(json.replaceAll("\\n", " ")).toBe(JSON.stringify(review.body).replaceAll("\\n", " "));
  });
});

test("no detail of the patient stays in a text without being listed", () => {
  assertForEveryBody((review) => {
    const unlistedTexts = review.values.flatMap(({ text, details }) =>
      [0, ...details.map(({ endIndex }) => endIndex)].map((startIndex, index) =>
        text.slice(startIndex, details[index]?.startIndex),
      ),
    );
    expect(
      PATIENT_PHRASES.filter((phrase) => unlistedTexts.some((text) => text.includes(phrase))),
    ).toEqual([]);
  });
});
