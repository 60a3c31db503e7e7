<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'"
    />
    <title>%WEB_TITLE%</title>
    <script>
      document.documentElement.dataset.theme = localStorage.getItem('photo-organizer.theme');
    </script>
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f5f5f5, #0f2027);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      :focus-visible {
        outline: 2px solid light-dark(#414d63, #ffffff);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
