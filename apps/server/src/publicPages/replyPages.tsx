import { formatLongDate, joinParts, type Language } from "@rubrica/clinical/common";
import {
  describeQuestion,
  getAnswerFieldName,
  QUESTION_KEYS,
  type ReplyContent,
  type ReplyFormValues,
} from "@rubrica/clinical/replies";
import type { VNode } from "preact";
import type { Receipt } from "../replies/storeReply";
import { buildCardPage, type PublicPage } from "./cardPage";
import type { KeyedDocument } from "./keyedDocument";
import { REPLY_LABELS } from "./replyLabels";
import { REPLY_PAGE_STYLESHEET } from "./replyStylesheet";

export function buildReplyPage(...parameters: Parameters<typeof buildCardPage>): PublicPage {
  return { ...buildCardPage(...parameters), stylesheet: REPLY_PAGE_STYLESHEET };
}

type DetailProps = { label: string; value: string | undefined; isProse?: boolean };

function Detail({ label, value, isProse }: DetailProps): VNode | null {
  if (!value) return null;
  return (
    <div>
      <dt class="secondary">{label}</dt>
      <dd class={isProse ? "prose" : undefined}>{value}</dd>
    </div>
  );
}

export function LetterDetails({ document }: { document: KeyedDocument }): VNode {
  const labels = REPLY_LABELS[document.language];
  return (
    <>
      <Detail label={labels.recipient} value={document.issuerName} />
      <Detail label={labels.letterCode} value={document.code} />
    </>
  );
}

type ReplyTextsProps = Pick<ReplyContent, "questionAnswers" | "text"> & { language: Language };

function ReplyTexts({ questionAnswers, text, language }: ReplyTextsProps): VNode {
  return (
    <>
      {questionAnswers.map((answer) => (
        <Detail
          isProse
          label={describeQuestion(answer.question, language).wording}
          value={answer.text}
        />
      ))}
      <Detail isProse label={REPLY_LABELS[language].text} value={text} />
    </>
  );
}

export function buildReceiptPage(
  document: KeyedDocument,
  { date, time }: Receipt,
  content: ReplyContent,
  fileNames: string[],
): PublicPage {
  const { language } = document;
  const labels = REPLY_LABELS[language];
  return buildReplyPage(
    { statusCode: 200, language, title: labels.receiptTitle, tone: "success" },
    <>
      <p class="notice">{labels.urgentNotice}</p>
      <p>{labels.receiptHint}</p>
      <dl>
        <Detail label={labels.received} value={`${formatLongDate(date, language)}, ${time}`} />
        <LetterDetails document={document} />
        <Detail
          label={labels.sender}
          value={joinParts([content.senderName, content.senderRegistration], "\n")}
        />
        <ReplyTexts {...content} language={language} />
        <Detail isProse label={labels.receivedFiles} value={fileNames.join("\n")} />
      </dl>
    </>,
  );
}

/** Does not say which cause applies. `values` are those of a form that was sent too late. */
export function buildClosedFormPage(language: Language, values: ReplyFormValues = {}): PublicPage {
  const labels = REPLY_LABELS[language];
  const text = values.text ?? "";
  const questionAnswers = QUESTION_KEYS.map((question) => ({
    question,
    text: values[getAnswerFieldName(question)] ?? "",
  })).filter((answer) => answer.text);
  return buildReplyPage(
    { statusCode: 410, language, title: labels.closedTitle },
    <>
      <p>{labels.closedMessage}</p>
      {(text || questionAnswers.length > 0) && (
        <>
          <p class="error">{labels.unsentText}</p>
          <dl>
            <ReplyTexts questionAnswers={questionAnswers} text={text} language={language} />
          </dl>
        </>
      )}
    </>,
  );
}

export function buildUnknownLetterPage(language: Language): PublicPage {
  const { unknownTitle: title, unknownMessage } = REPLY_LABELS[language];
  return buildReplyPage({ statusCode: 404, language, title }, <p>{unknownMessage}</p>);
}

/** For a submission whose body was not read, so that only the sender's browser holds the text. */
export function buildRetryPage(statusCode: number, language: Language): PublicPage {
  const { notSent: title, retryMessage } = REPLY_LABELS[language];
  return buildReplyPage({ statusCode, language, title, tone: "danger" }, <p>{retryMessage}</p>);
}
