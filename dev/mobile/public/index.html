<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rubrica</title>
    <style>
      html {
        height: 100%;
        background: #123b43;
      }
      /* The transform makes the body contain fixed-position sheets too. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* As on a phone, focus inside an opening sheet cannot scroll the view that clips it. */
      [aria-modal="true"] [style*="overflow: hidden"] {
        overflow: clip !important;
      }
      /* As on a phone, a covered screen keeps its layout and a text area grows with its text. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a line's direction ignores its isolated values, which dir="auto" reads. */
      div[dir="auto"] {
        unicode-bidi: plaintext;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
