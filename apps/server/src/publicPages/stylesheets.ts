import { BASE_STYLESHEET } from "../print/stylesheets";

const CONTROL_STYLESHEET = `
button {
  min-height: 50px; padding: 0 24px; border: 0; border-radius: 14px;
  background: var(--primary); color: white; font: inherit; font-weight: 700; cursor: pointer;
}
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
@media screen { body { padding: 16px 12px 32px; background: var(--page); } }
`;

export const CARD_PAGE_STYLESHEET = `${BASE_STYLESHEET}${CONTROL_STYLESHEET}
main { max-width: 440px; margin: 5vh auto 0; }
.brand { margin-bottom: 16px; color: var(--primary); font-size: 1.4em; font-weight: 800; text-align: center; }
.card, form { display: grid; gap: 14px; }
.card { padding: 24px 20px; border: 1px solid var(--border); border-radius: 22px; background: white; }
h1 { font-size: 1.4em; line-height: 1.25; }
.card > h2 { font-size: 1.1em; }
label, dd, .error { font-weight: 700; }
input {
  width: 100%; min-height: 54px; padding: 0 16px; border: 1px solid var(--secondary); border-radius: 14px;
  color: inherit; font: inherit; font-size: 1.3em; letter-spacing: 0.15em; text-transform: uppercase;
}
input[aria-invalid="true"] { border: 2px solid var(--danger); }
.error, .danger { color: var(--danger); }
.success { color: var(--success); }
dl > div { padding: 10px 0; border-top: 1px solid var(--border); }
a { padding: 10px 0; color: var(--primary); font-weight: 700; text-align: center; }
`;

/** Added to the printout's own stylesheet. */
export const DOCUMENT_PAGE_STYLESHEET = `${CONTROL_STYLESHEET}
@media screen {
  main { max-width: 820px; margin: 0 auto; }
  .toolbar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 16px; margin-bottom: 16px; }
  .toolbar p { flex: 1 1 10em; }
  .address-warning { width: 100%; }
  .printout { padding: clamp(16px, 5vw, 60px); border: 1px solid var(--border); border-radius: 14px; background: white; }
}
@media print { .toolbar { display: none; } }
`;

/** Added to the printouts' stylesheet, on the page of a link with several documents. */
export const DOCUMENT_LIST_STYLESHEET = `${DOCUMENT_PAGE_STYLESHEET}
nav, .withdrawn { padding: 20px 16px; border: 1px solid var(--border); border-radius: 14px; background: white; }
nav h1 { font-size: 1.4em; line-height: 1.25; }
nav ol { margin-top: 8px; padding-left: 1.9em; }
nav a { display: block; padding: 10px 0; color: var(--primary); font-weight: 700; }
.position { margin-bottom: 8px; padding-top: 28px; }
.toolbar form { display: flex; flex-wrap: wrap; gap: 8px; }
.toolbar button { flex: 1 1 auto; padding: 0 16px; }
.omitted { margin-bottom: 8px; }
.omitted h2, .withdrawn h2 { font-size: 1.1em; }
.outlined { border: 1px solid var(--primary); background: white; color: var(--primary); }
.withdrawn { display: grid; gap: 12px; border-color: var(--danger); }
.withdrawn h2 { color: var(--danger); }
@media print { nav, .position { display: none; } .document + .document { break-before: page; } }
`;
