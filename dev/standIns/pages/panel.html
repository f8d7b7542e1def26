<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Porchline development</title>
  <link rel="stylesheet" href="panel.css" />
  <body>
    <script src="panel.js"></script>
  </body>
</html>
