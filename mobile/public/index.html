<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbfaf7;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size: at zero, a list would mount all of its rows and lose its place. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone, a field of several lines grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Korean has spaces, and reads best when its lines end at them. */
      :lang(ko) {
        word-break: keep-all;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0d10;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
