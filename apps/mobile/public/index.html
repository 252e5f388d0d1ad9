<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Visiting cards, bill books, banners and more, from a print shop near you."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#151311" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #faf7f2;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #151311;
        }
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the script has drawn something. */
      #root:empty {
        background: url(/icons/192.png) center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Printmarket needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
