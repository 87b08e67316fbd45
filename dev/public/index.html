<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Saywell</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font:
          14px system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        position: relative;
        overflow: clip;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
        outline: none;
      }
      #dev-panel {
        position: fixed;
        top: 0;
        left: 50%;
        translate: -50%;
        padding: 0 6px;
        border-radius: 0 0 6px 6px;
        font-size: 10px;
        background: Canvas;
      }
      #dev-panel[open] {
        padding: 8px;
        font-size: 14px;
      }
      #dev-panel > :not(summary) {
        display: block;
        margin-top: 8px;
      }
      dialog {
        width: min(880px, 90vw);
      }
      dialog iframe {
        width: 100%;
        height: 70vh;
        background: white;
      }
      dialog pre {
        white-space: pre-wrap;
      }
      /* Phone width in a desktop window. */
      @media (min-width: 900px) {
        #root {
          width: 390px;
          max-height: 844px;
          margin: auto;
          box-shadow: 0 0 24px #0004;
        }
        #dev-panel {
          left: 8px;
          translate: none;
          font-size: 14px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
