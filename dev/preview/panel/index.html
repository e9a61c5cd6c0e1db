<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Farperch preview</title>
    <link rel="icon" href="data:," />
    <script>
      // A frame gets no safe-area insets, so a phone or tablet has the app itself.
      if (innerWidth < 780 || matchMedia('(pointer: coarse)').matches) location.replace('/app')
    </script>
    <style>
      @font-face {
        font-family: Body;
        src: url(/static/Geist-Regular.ttf);
      }
      @font-face {
        font-family: Title;
        src: url(/static/SourceSerif4-Bold.ttf);
      }
      body {
        display: flex;
        justify-content: center;
        gap: 40px;
        margin: 24px;
        padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
          env(safe-area-inset-left);
        background: #26231f;
        color: #f6efe1;
        font: 14px/20px Body;
        color-scheme: dark;
      }
      iframe {
        flex: none;
        position: sticky;
        top: 24px;
        max-height: calc(100vh - 48px);
        border: 0;
        border-radius: 24px;
        background: #13110e;
      }
      #panel {
        width: 360px;
      }
      h1 {
        margin: 0;
        font: 30px/35px Title;
      }
      h2 {
        margin: 20px 0 8px;
        color: #a39885;
        font-size: 11px;
        letter-spacing: 1.2px;
        text-transform: uppercase;
      }
      p,
      ol {
        margin: 8px 0;
        color: #cfc4b2;
      }
      ol {
        padding-left: 20px;
      }
      label {
        display: block;
        padding: 2px 0;
      }
      button {
        margin: 6px 6px 0 0;
        padding: 8px 12px;
        border: 1px solid #f6efe138;
        border-radius: 10px;
        background: #13110e;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Farperch" src="/app" width="390" height="844"></iframe>
    <div id="panel"></div>
    <script defer src="/dev/preview/panel/main.bundle?platform=web"></script>
  </body>
</html>
