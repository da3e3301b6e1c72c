<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>%WEB_TITLE%</title>
    <!-- Relative to the page, so that an app installed from an invitation starts with its code. -->
    <link rel="manifest" href="?manifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0d0f1a;
        color: #fff;
      }
      /* A word that is longer than its line then breaks between syllables. */
      html:not(:lang(en)) {
        -webkit-hyphens: auto;
        -webkit-hyphenate-limit-before: 6;
        -webkit-hyphenate-limit-after: 4;
        hyphens: auto;
        hyphenate-limit-chars: 13 5 4;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #7c819b transparent;
      }
      :focus-visible {
        outline: 3px solid #a8801f;
        outline-offset: 2px;
      }
      input:focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
