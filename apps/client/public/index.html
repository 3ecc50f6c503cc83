<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0F5C40" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      :root { color-scheme: light dark; }
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #f6f5f1; }
      #root { display: flex; }
      :focus-visible { outline: 2px solid #0f5c40; outline-offset: 2px; }
      @media (prefers-color-scheme: dark) {
        body { background: #0e1412; }
        :focus-visible { outline-color: #63d2a2; }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
