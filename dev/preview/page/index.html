<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Otobanko</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <main id="phone"></main>
    <div id="panel"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
