import type { LocalizedFieldErrors } from "../../common";
import { listNamedTeeth } from "../../generalDocuments";
import { DOCUMENT_TYPE_LABELS } from "../body";
import type { FactsOfType } from "../facts";
import type { ExamItem } from "../items";
import { MAX_EXAM_ITEM_COUNT } from "../limits";
import { findMergeFieldErrors, validateItems } from "./itemValidation";
import type { TypeDefinition } from "./typeDefinition";

const WORDING = {
  en: { title: "Exam request", indication: "Clinical indication" },
  "pt-BR": { title: "Solicitação de exames", indication: "Indicação clínica" },
};

const MESSAGES = {
  missingName: { en: "Enter the exam name.", "pt-BR": "Informe o nome do exame." },
  noItems: { en: "Add at least one exam.", "pt-BR": "Adicione ao menos um exame." },
  tooManyItems: {
    en: `An exam request holds at most ${MAX_EXAM_ITEM_COUNT} exams.`,
    "pt-BR": `Um pedido comporta no máximo ${MAX_EXAM_ITEM_COUNT} exames.`,
  },
};

/** In an exam, numbers with no word such as "tooth" are not known to be teeth. */
const WORD_PATTERN = /[a-z]{4}/i;

function validateItem(item: ExamItem): LocalizedFieldErrors {
  return item.examName.trim() ? findMergeFieldErrors(item) : { examName: MESSAGES.missingName };
}

export const examRequestDefinition: TypeDefinition<FactsOfType<"exam">> = {
  fieldNames: ["examItems"],

  validateTemplate({ examItems }) {
    const errors = validateItems("examItems", examItems, validateItem);
    if (examItems.length > MAX_EXAM_ITEM_COUNT) {
      errors.examItems = MESSAGES.tooManyItems;
    }
    return errors;
  },

  validateIssue({ examItems }): LocalizedFieldErrors {
    return examItems.length === 0 ? { examItems: MESSAGES.noItems } : {};
  },

  build({ examItems }, { professional }) {
    const wording = WORDING[professional.documentLanguage];
    const items = examItems.map(({ examName, indication }) => ({
      text: examName,
      details: indication ? [`${wording.indication}: ${indication}`] : [],
    }));
    return { title: wording.title, blocks: [{ type: "list", title: null, ordered: true, items }] };
  },

  extractFacts({ examItems }) {
    const examNames = examItems.map((item) => item.examName).filter(Boolean);
    const teeth = listNamedTeeth(
      examItems
        .flatMap((item) => [item.examName, item.indication])
        .filter((text) => WORD_PATTERN.test(text)),
    );
    return { type: "exam", examNames, ...(teeth.length > 0 && { teeth }) };
  },

  describe: ({ examNames }, language) => ({
    label: DOCUMENT_TYPE_LABELS.exam[language],
    summary: examNames.join(", "),
  }),

  buildSearchText: ({ examItems }) => examItems.map((item) => item.indication).join(" "),
};
