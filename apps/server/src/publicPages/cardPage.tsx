import type { Language } from "@rubrica/clinical/common";
import type { ComponentChildren, ComponentProps, VNode } from "preact";
import type { HtmlPage } from "../print/htmlPage";
import { PAGE_LABELS, type NoticeName } from "./labels";
import { CARD_PAGE_STYLESHEET } from "./stylesheets";

export type PublicPage = HtmlPage & { statusCode: number };

type CardOptions = {
  statusCode: number;
  language: Language;
  title: string;
  tone?: "success" | "danger";
};

export function buildCardPage(
  { tone, ...options }: CardOptions,
  content?: ComponentChildren,
): PublicPage {
  return {
    ...options,
    stylesheet: CARD_PAGE_STYLESHEET,
    content: (
      <main>
        <p class="brand">Rubrica</p>
        <div class="card">
          <h1 class={tone}>{options.title}</h1>
          {content}
        </div>
      </main>
    ),
  };
}

export function buildNoticePage(
  statusCode: number,
  name: NoticeName,
  language: Language,
): PublicPage {
  const { title, message } = PAGE_LABELS[language].notices[name];
  return buildCardPage({ statusCode, language, title }, <p>{message}</p>);
}

type FieldProps = ComponentProps<"input"> & { name: string; label: string; error: string | null };

export function Field({ name, label, error, ...inputProps }: FieldProps): VNode {
  const errorId = `${name}-error`;
  return (
    <>
      <label for={name}>{label}</label>
      <input
        {...inputProps}
        id={name}
        name={name}
        required
        autocomplete="off"
        aria-invalid={error !== null}
        aria-describedby={error ? errorId : undefined}
      />
      {error && (
        <p id={errorId} class="error" role="alert">
          {error}
        </p>
      )}
    </>
  );
}
