import {
  localizeFieldErrors,
  type Language,
  type Localized,
  type LocalizedFieldErrors,
} from "@rubrica/clinical/common";
import { formatVerificationPath } from "@rubrica/clinical/printouts";
import {
  describeQuestion,
  getAnswerFieldName,
  MAX_REPLY_FILE_COUNT,
  QUESTION_KEYS,
  type ReplyFormValues,
} from "@rubrica/clinical/replies";
import type { VNode } from "preact";
import type { PublicPage } from "./cardPage";
import type { KeyedDocument } from "./keyedDocument";
import { REPLY_LABELS } from "./replyLabels";
import { buildReplyPage, LetterDetails } from "./replyPages";

const ACCEPTED_FILE_TYPES = "image/jpeg,image/png,image/webp,application/pdf";
const FILE_POSITIONS = Array.from({ length: MAX_REPLY_FILE_COUNT }, (_, index) => index + 1);

/** A submission that was not stored. */
export type Refusal = {
  statusCode: number;
  values: ReplyFormValues;
  hasFiles: boolean;
  /** Keyed by field name. */
  errors?: LocalizedFieldErrors;
  /** For a cause that is in no field, such as a limit. */
  message?: Localized;
};

type TextFieldProps = {
  name: string;
  label: string;
  hint?: string;
  /** Without it, the field is one required line. */
  rowCount?: number;
  value: string | undefined;
  error: string | undefined;
};

// No `maxlength`: a browser would silently cut pasted text.
function TextField({ name, label, hint, rowCount, value, error }: TextFieldProps): VNode {
  const describingIds = [hint && `${name}-hint`, error && `${name}-error`].filter(Boolean);
  const controlProps = {
    id: name,
    name,
    value,
    "aria-invalid": error !== undefined,
    "aria-describedby": describingIds.join(" ") || undefined,
  };
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {hint && (
        <p id={`${name}-hint`} class="secondary">
          {hint}
        </p>
      )}
      {rowCount ? (
        <textarea {...controlProps} rows={rowCount} />
      ) : (
        <input {...controlProps} required autocomplete={name === "name" ? "name" : undefined} />
      )}
      {error && (
        <p id={`${name}-error`} class="error">
          {error}
        </p>
      )}
    </div>
  );
}

/** One input for each file, so that a phone can take three photos in turn. */
function FileFields({ language, refusal }: { language: Language; refusal?: Refusal }): VNode {
  const labels = REPLY_LABELS[language];
  const error = refusal?.errors?.files?.[language];
  return (
    <fieldset id="files">
      <legend>{labels.files}</legend>
      <p class="secondary">{labels.filesHint}</p>
      {error && <p class="error">{error}</p>}
      {refusal?.hasFiles && <p class="error">{labels.chooseFilesAgain}</p>}
      {FILE_POSITIONS.map((position) => (
        <input
          type="file"
          name="files"
          accept={ACCEPTED_FILE_TYPES}
          aria-label={labels.formatFile(position)}
        />
      ))}
    </fieldset>
  );
}

function RefusalSummary({ language, refusal }: { language: Language; refusal: Refusal }): VNode {
  const labels = REPLY_LABELS[language];
  const errors = localizeFieldErrors(refusal.errors ?? {}, language);
  return (
    <div class="problem" role="alert">
      <h2>{labels.notSent}</h2>
      <p>{refusal.message?.[language] ?? labels.fixFields}</p>
      {Object.entries(errors).map(([name, error]) => (
        <a href={`#${name}`}>{error}</a>
      ))}
      {refusal.hasFiles && <a href="#files">{labels.chooseFilesAgain}</a>}
    </div>
  );
}

/** Asks no identity question, so it shows nothing of the patient and no typed text of the letter. */
export function buildReplyFormPage(
  document: KeyedDocument,
  tickedQuestions: string[],
  refusal?: Refusal,
): PublicPage {
  const { language } = document;
  const labels = REPLY_LABELS[language];
  const values = refusal?.values ?? {};
  // A correction may have unticked a question that the sender has already answered.
  const questions = QUESTION_KEYS.filter(
    (question) => tickedQuestions.includes(question) || values[getAnswerFieldName(question)],
  );

  function getFieldState(name: string): Pick<TextFieldProps, "name" | "value" | "error"> {
    return { name, value: values[name], error: refusal?.errors?.[name]?.[language] };
  }

  return buildReplyPage(
    { statusCode: refusal?.statusCode ?? 200, language, title: labels.formTitle },
    <>
      {refusal && <RefusalSummary language={language} refusal={refusal} />}
      <dl>
        <LetterDetails document={document} />
      </dl>
      {document.replacedById && <p class="notice">{labels.correctedNotice}</p>}
      {/* With no action, a link of the summary would leave its fragment on the next page. */}
      <form
        method="post"
        action={`${formatVerificationPath(document)}/reply`}
        enctype="multipart/form-data"
      >
        <TextField {...getFieldState("name")} label={labels.name} />
        <TextField
          {...getFieldState("registration")}
          label={labels.registration}
          hint={labels.registrationHint}
        />
        {questions.map((question) => {
          const { label, wording } = describeQuestion(question, language);
          const state = getFieldState(getAnswerFieldName(question));
          return <TextField {...state} label={label} hint={wording} rowCount={3} />;
        })}
        <TextField
          {...getFieldState("text")}
          label={labels.text}
          hint={labels.textHint}
          rowCount={8}
        />
        <FileFields language={language} refusal={refusal} />
        <p class="notice">{labels.urgentNotice}</p>
        <button>{labels.send}</button>
      </form>
    </>,
  );
}
