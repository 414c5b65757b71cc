<!doctype html>
<html lang="en">
  <head>
    <title>The browser host, with no screens</title>
  </head>
  <body>
    <script type="module" src="./page.ts"></script>
  </body>
</html>
