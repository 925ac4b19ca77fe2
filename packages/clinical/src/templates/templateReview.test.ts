import { describe, expect, test } from "vitest";
import {
  createCompleteContent,
  createLetterContext,
} from "../../../../test/support/generalDocuments";
import {
  answerReview,
  parseBody,
  REVIEW_CONTEXT,
  reviewBody,
} from "../../../../test/support/templateReviews";
import { localizeFieldErrors, type FieldErrors } from "../common";
import { resolveMergeFields } from "../generalDocuments";
import {
  applyReviewAnswers,
  createInitialAnswers,
  validateReviewAnswers,
  type ReviewAnswers,
} from "./reviewChoices";
import { validateTemplateContent } from "./template";
import { listStarterTemplates } from "./templateChoices";
import { createTemplateReview, type TemplateReview } from "./templateReview";

const nextContext = createLetterContext({
  patient: { name: "Beatriz Souza", allergies: ["Latex"] },
});

function listDetailTexts(review: TemplateReview): string[] {
  return review.values.flatMap(({ details }) => details.map(({ text }) => text));
}

function getChoiceErrors(
  review: TemplateReview,
  answers = createInitialAnswers(review),
): FieldErrors {
  return localizeFieldErrors(validateReviewAnswers(review, answers), "en");
}

function listOpenChoices(review: TemplateReview, answers?: ReviewAnswers): string[] {
  return Object.values(getChoiceErrors(review, answers));
}

function createAnswers(choices: ReviewAnswers["choices"], editedTexts = {}): ReviewAnswers {
  return { choices, editedTexts };
}

function askForEveryDetail(review: TemplateReview): ReturnType<typeof applyReviewAnswers> {
  return applyReviewAnswers(
    review,
    answerReview(review, () => true),
  );
}

describe("a warning that only resembles the patient's details", () => {
  const bodyText =
    "Do not take aspirin or ibuprofen. Go to Hospital São João and ask for Dr Pedro Silva";
  const review = reviewBody({ bodyText });

  test("has each resemblance listed", () => {
    expect(listDetailTexts(review)).toEqual(["ibuprofen", "João", "Pedro Silva"]);
  });

  test("waits for a choice on each", () => {
    expect(listOpenChoices(review)).toEqual(Array(3).fill("Choose Keep or Ask each time."));
  });

  test("reaches the next patient unchanged when it is kept", () => {
    const template = applyReviewAnswers(review, answerReview(review));
    expect(resolveMergeFields(template.bodyText, {}, nextContext)).toBe(bodyText);
  });
});

describe("the full name, birth date, tax ID and contacts", () => {
  const review = reviewBody({
    bodyText: "João Pedro da Silva, 01/01/1990, 11144477735, (11) 98765-4321, ana@example.test",
  });

  test("have their merge fields preselected", () => {
    expect(applyReviewAnswers(review, createInitialAnswers(review)).bodyText).toBe(
      "{{patient.name}}, {{patient.birthDate}}, {{patient.taxId}}, {{patient.phone}}, {{patient.email}}",
    );
  });

  test("leave no choice open", () => {
    expect(listOpenChoices(review)).toEqual([]);
  });
});

test("each occurrence of a word has its own choice", () => {
  const review = reviewBody({ bodyText: "João, go to Hospital São João." });
  const answers = createAnswers({ "bodyText@0": "change", "bodyText@25": "keep" });
  expect(applyReviewAnswers(review, answers).bodyText).toBe("[[Name]], go to Hospital São João.");
});

describe("a new blank", () => {
  test("does not take the name of the author's blank", () => {
    const template = askForEveryDetail(
      reviewBody({ bodyText: "Stop losartan and start [[Medicine]]" }),
    );
    expect(template.bodyText).toBe("Stop [[Medicine 2]] and start [[Medicine]]");
  });

  test("avoids names in other fields, however they are written", () => {
    const review = reviewBody({
      title: "[[ médicine ]] or [[MEDICINE  2]]",
      bodyText: "Stop losartan",
    });
    expect(askForEveryDetail(review).bodyText).toBe("Stop [[Medicine 3]]");
  });

  test.each([
    ["pt-BR", "en", "Current or past medicine", "[[Medicamento]]"],
    ["en", "pt-BR", "Medicamento em uso ou anterior", "[[Medicine]]"],
  ] as const)(
    "is named in the document language %s for a reader of %s",
    (documentLanguage, language, expectedLabel, expectedBlank) => {
      const professional = { ...REVIEW_CONTEXT.professional, documentLanguage };
      const body = parseBody({ bodyText: "losartana" });
      const review = createTemplateReview(body, { ...REVIEW_CONTEXT, professional }, language);
      expect(review.values[0]?.details[0]?.label[language]).toBe(expectedLabel);
      expect(askForEveryDetail(review).bodyText).toBe(expectedBlank);
    },
  );

  test("is shared by equal values only", () => {
    const review = reviewBody({
      title: "About tooth 36",
      bodyText: "Restore tooth 16. Extract tooth 36.",
    });
    expect(askForEveryDetail(review)).toMatchObject({
      title: "About tooth [[Tooth]]",
      bodyText: "Restore tooth [[Tooth 2]]. Extract tooth [[Tooth]].",
    });
  });
});

describe("a narrative section", () => {
  const fields = {
    history: "{{patient.name}}, {{patient.age}}, has had [[Symptom]].",
    findings: "Echo on 3 March 2026.",
  };
  const review = reviewBody({ kind: "report", fields });

  test("waits for Keep or Clear", () => {
    expect(listOpenChoices(review)).toEqual(Array(2).fill("Choose Keep or Clear."));
  });

  test("is saved with its merge fields when it is kept", () => {
    expect(applyReviewAnswers(review, answerReview(review)).fields).toEqual(fields);
  });

  test("asks about its details once it is kept", () => {
    const answers = createAnswers({ "fields.history": "keep", "fields.findings": "keep" });
    expect(listOpenChoices(review, answers)).toEqual(["Choose Keep or Ask each time."]);
  });

  test("goes, with its details, when it is cleared", () => {
    const answers = createAnswers({ "fields.history": "keep", "fields.findings": "change" });
    expect(listOpenChoices(review, answers)).toEqual([]);
    expect(applyReviewAnswers(review, answers).fields).toEqual({ history: fields.history });
  });

  test("leaves a template that is refused when every one is cleared", () => {
    const answers = createAnswers({ "fields.history": "change", "fields.findings": "change" });
    const errors = validateTemplateContent(applyReviewAnswers(review, answers));
    expect(localizeFieldErrors(errors, "en")).toEqual({
      body: "This template is empty. Keep or add something to reuse.",
    });
  });
});

describe("an item's fields", () => {
  const item = {
    drugName: "Amoxicillin",
    quantity: "30 for Fabio Nunes",
    instructions: "Take the amoxicillin with food",
  };
  const review = createTemplateReview(
    parseBody({ prescriptionItems: [item] }, "prescription"),
    {
      ...REVIEW_CONTEXT,
      patient: { ...REVIEW_CONTEXT.patient, name: "Fabio Nunes" },
    },
    "en",
  );
  const quantityPath = "prescriptionItems.0.quantity";
  const choices = { [quantityPath]: "change", "prescriptionItems.0.instructions": "keep" } as const;

  test("wait for Keep or Edit, even for the full name", () => {
    expect(getChoiceErrors(review)).toEqual({
      [quantityPath]: "Choose Keep or Edit.",
      "prescriptionItems.0.instructions": "Choose Keep or Edit.",
    });
  });

  test("still wait when Edit is chosen and nothing is changed", () => {
    expect(listOpenChoices(review, createAnswers(choices))).toEqual([
      "Change this text, or choose Keep.",
    ]);
  });

  test("are saved as kept or edited", () => {
    const template = applyReviewAnswers(review, createAnswers(choices, { [quantityPath]: "30" }));
    expect(template.prescriptionItems).toMatchObject([{ ...item, quantity: "30" }]);
    expect(validateTemplateContent(template)).toEqual({});
  });

  test("forget an edit when Keep is chosen after it", () => {
    const answers = createAnswers({ [quantityPath]: "keep" }, { [quantityPath]: "30" });
    expect(applyReviewAnswers(review, answers).prescriptionItems).toMatchObject([item]);
  });

  test("include an exam's name and indication", () => {
    const examItems = [
      { examName: "Periapical X-ray of tooth 36", indication: "Pain since 12/12/2026" },
    ];
    expect(listDetailTexts(reviewBody({ examItems }, "exam"))).toEqual(["36", "12/12/2026"]);
  });
});

describe("a certificate", () => {
  const review = reviewBody(
    {
      certificateDays: 3,
      certificateStart: "2027-01-07",
      icdCode: "F32",
      diagnosisConsent: true,
      bodyText: "João Pedro da Silva must avoid [[Activity]].",
      blankValues: { Activity: "driving" },
    },
    "certificate",
  );

  test("offers its ICD code with Keep or Clear", () => {
    expect(getChoiceErrors(review)).toEqual({
      icdCode: "Choose Keep or Clear.",
    });
  });

  test("lists what no template holds", () => {
    expect(review.omittedValues.map(({ label, text }) => `${label}: ${text}`)).toEqual([
      "Start date: 7 January 2027",
      "Agreed to show the diagnosis: Yes",
      "Answer to “Activity”: driving",
    ]);
  });

  test("keeps nothing of its patient once the code is cleared", () => {
    const { choices } = createInitialAnswers(review);
    expect(applyReviewAnswers(review, createAnswers({ ...choices, icdCode: "change" }))).toEqual(
      parseBody(
        { certificateDays: 3, bodyText: "{{patient.name}} must avoid [[Activity]]." },
        "certificate",
      ),
    );
  });
});

test("a guardian whom the notes repeat is listed", () => {
  const content = createCompleteContent("consent", {
    signer: "guardian",
    guardianName: "Carla Nunes",
  });
  expect(listDetailTexts(reviewBody({ ...content, bodyText: "Explained to Carla." }))).toContain(
    "Carla",
  );
});

test("an insurer is listed where the text repeats it, and not in its own field", () => {
  const fields = { insurer: "Vida Plena", justification: "Vida Plena covers it." };
  expect(askForEveryDetail(reviewBody({ kind: "insurer-letter", fields })).fields).toEqual({
    insurer: "Vida Plena",
    justification: "[[Insurer]] covers it.",
  });
});

test("a later start is shown as the delay that replaces its date", () => {
  const prescriptionItems = [{ drugName: "Amoxicillin", startDate: "2027-01-10" }];
  const { values, omittedValues } = reviewBody({ prescriptionItems }, "prescription");
  expect([values.at(-1), ...omittedValues]).toMatchObject([
    { label: "Medicine 1 · Starts after (days)", text: "3" },
    { label: "Medicine 1 · Start date", text: "10 January 2027" },
  ]);
});

test("a duration that its field rejected blocks the reviewed template", () => {
  const review = reviewBody(
    { prescriptionItems: [{ drugName: "Amoxicillin", rejectedDaysText: "7-10" }] },
    "prescription",
  );
  const errors = validateTemplateContent(applyReviewAnswers(review, answerReview(review)));
  expect(Object.keys(errors)).toEqual(["prescriptionItems.0.rejectedDaysText"]);
});

test("a plan's teeth are listed as left out", () => {
  const rows = [{ teeth: "36", procedure: "Crown", fee: "900" }];
  expect(reviewBody({ kind: "dental-plan", fields: { rows } }).omittedValues).toMatchObject([
    { label: "Procedure 1 · Teeth", text: "36" },
  ]);
});

test.each(["en", "pt-BR"] as const)(
  "a dentist's starter wording in %s has no detail to review",
  (language) => {
    const professional = { ...REVIEW_CONTEXT.professional, profession: "dentist" as const };
    const reviews = listStarterTemplates(language).map(({ body }) =>
      createTemplateReview(body, { ...REVIEW_CONTEXT, professional }, language),
    );
    expect(reviews.flatMap(listDetailTexts)).toEqual([]);
  },
);
