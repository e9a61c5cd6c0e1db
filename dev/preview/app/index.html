<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Farperch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/sheet.css" />
    <style>
      @font-face {
        font-family: Geist-Regular;
        src: url(/static/Geist-Regular.ttf);
      }
      @font-face {
        font-family: Geist-Italic;
        src: url(/static/Geist-Italic.ttf);
      }
      @font-face {
        font-family: Geist-SemiBold;
        src: url(/static/Geist-SemiBold.ttf);
      }
      @font-face {
        font-family: GeistMono-Regular;
        src: url(/static/GeistMono-Regular.ttf);
      }
      @font-face {
        font-family: SourceSerif4-Bold;
        src: url(/static/SourceSerif4-Bold.ttf);
      }
      * {
        scrollbar-width: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #13110e;
        color-scheme: dark;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A phone's sheet clears the home bar by itself, and its switch keeps the thumb's colour when on. */
      [role='dialog'] [data-testid='sheet-content'] > div {
        margin-bottom: env(safe-area-inset-bottom);
      }
      div:has(+ input[role='switch']) {
        background: white !important;
      }
      #root {
        display: flex;
      }
      #building {
        margin: auto;
        color: #cfc4b2;
        font: 15px Geist-Regular;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="building">
        <p>Building the app. The first time takes a minute.</p>
        <progress></progress>
      </div>
    </div>
    <script>
      const poll = setInterval(async () => {
        const bar = document.querySelector('#building progress')
        if (bar) bar.value = await (await fetch('/demo/progress', { method: 'POST' })).json()
        else clearInterval(poll)
      }, 500)
    </script>
    <script defer src="/static/sql-wasm.js"></script>
    <script defer src="/dev/preview/app/main.bundle?platform=web"></script>
  </body>
</html>
