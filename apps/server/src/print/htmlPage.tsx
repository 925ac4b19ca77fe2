import type { Language } from "@rubrica/clinical/common";
import type { ComponentChildren } from "preact";
import { renderToString } from "preact-render-to-string";

export type HtmlPage = {
  language: Language;
  title: string;
  /** Inserted unescaped. User text must pass through `toCssString`. */
  stylesheet: string;
  content: ComponentChildren;
};

export function renderHtmlPage({ language, title, stylesheet, content }: HtmlPage): string {
  const html = renderToString(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: stylesheet }} />
      </head>
      <body>{content}</body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
