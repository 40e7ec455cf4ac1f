<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#27c2bf" />
    <title>Rehasport</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #27c2bf;
      }
      #root {
        display: flex;
      }
      body {
        hyphens: auto;
        hyphenate-limit-chars: 15;
      }
    </style>
  </head>
  <body>
    <noscript>Bitte schalten Sie JavaScript ein. Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
