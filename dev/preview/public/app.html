<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"><p class="page-message">Loading…</p></div>
    <script src="/bundles/app.js"></script>
  </body>
</html>
