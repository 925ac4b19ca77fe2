import type { Language } from "@rubrica/clinical/common";
import { PRINTOUT_LABELS, type LabelledValue } from "@rubrica/clinical/printouts";
import type { VNode } from "preact";

/** Added to the stylesheet of each page that can hold a `ReplyLink`. */
export const REPLY_LINK_STYLESHEET = `
a.reply-link {
  padding: 11px 24px; border: 2px solid var(--primary); border-radius: 14px; background: white;
  color: var(--primary); font-weight: 700; text-align: center; text-decoration: none;
}
`;

export function ReplyLink({ path, language }: { path: string; language: Language }): VNode {
  return (
    <a class="reply-link" href={path}>
      {PRINTOUT_LABELS[language].replyTitle}
    </a>
  );
}

export function DetailList({ details }: { details: LabelledValue[] }): VNode {
  return (
    <dl>
      {details.map(({ label, value }) => (
        <div>
          <dt class="secondary">{label}</dt>
          <dd>
            <bdi>{value}</bdi>
          </dd>
        </div>
      ))}
    </dl>
  );
}
