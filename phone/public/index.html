<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#ffffff" />
    <title>まちガイド Town Guide</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="stylesheet" href="/app/vendor/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript
      >JavaScript を有効にしてください。This guide needs JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>
