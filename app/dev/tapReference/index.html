<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tap reference</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
