<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <title>Padak console</title>
    <link rel="icon" href="/src/assets/medal.svg" type="image/svg+xml" />
  </head>
  <body>
    <noscript>Turn on JavaScript to use the Padak console.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
