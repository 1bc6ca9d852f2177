<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Ohmward</title>
  </head>
  <body>
    <script>
      localStorage.setItem("hostedPageReturnUrl", location.href);
      window.close();
    </script>
  </body>
</html>
