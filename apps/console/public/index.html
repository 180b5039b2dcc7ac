<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Deckle Console</title>
    <link rel="icon" href="/ops/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/ops/tokens.css" />
    <link rel="stylesheet" href="/ops/styles.css" />
    <script type="module" src="/ops/console.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
