import { CARD_PAGE_STYLESHEET } from "./stylesheets";

/** The card's own inputs are styled for short codes. */
export const REPLY_PAGE_STYLESHEET = `${CARD_PAGE_STYLESHEET}
main { max-width: 600px; margin-top: 0; }
form { gap: 20px; }
.field, fieldset { display: grid; gap: 6px; border: 0; }
legend { margin-bottom: 6px; font-weight: 700; }
input { min-height: 50px; font-size: 1em; letter-spacing: normal; text-transform: none; }
textarea {
  width: 100%; padding: 12px 16px; border: 1px solid var(--secondary); border-radius: 14px;
  color: inherit; font: inherit; resize: vertical;
}
textarea[aria-invalid="true"] { border: 2px solid var(--danger); }
input[type="file"] { padding: 3px; border-color: var(--border); font-size: 0.9em; }
::file-selector-button {
  min-height: 44px; margin-right: 10px; padding: 0 12px; border: 0; border-radius: 11px;
  background: var(--page); color: var(--text); font: inherit; font-weight: 700;
}
.notice, .problem { padding: 12px 14px; border-radius: 14px; }
.notice { background: var(--page); font-weight: 700; }
.problem { border: 2px solid var(--danger); }
.problem h2 { color: var(--danger); font-size: 1em; }
.problem a { display: block; color: var(--danger); text-align: left; }
dd { white-space: pre-wrap; unicode-bidi: plaintext; }
dd.prose { font-weight: 400; }
@page { margin: 18mm; }
@media print { main { max-width: none; } .card { padding: 0; border: 0; } .notice { border: 1px solid; } }
`;
