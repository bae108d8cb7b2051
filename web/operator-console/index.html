<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1A1A1A" />
    <meta name="robots" content="noindex" />
    <link rel="icon" type="image/svg+xml" href="../shared/assets/favicon.svg" />
    <title>Hanip Operator Console</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.jsx"></script>
  </body>
</html>
