<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Libreta</title>
    <script src="/auth/callback.js"></script>
  </head>
  <body></body>
</html>
