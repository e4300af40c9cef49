<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0C2749" />
    <title>Cert Prep</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0c2749;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #3f8cf3;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #fff">Cert Prep needs JavaScript. Cert Prep a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
