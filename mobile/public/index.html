<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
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
        background: #fbf8f2;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The splash screen, for as long as the app's code is on its way. */
      #root:empty {
        background: url('/favicon.ico') center / 48px no-repeat;
      }
      :focus-visible {
        outline: 2px solid #2a66ae;
        outline-offset: 2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0f16;
        }
        :focus-visible {
          outline-color: #8db8ee;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Wine Tasting Booking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
