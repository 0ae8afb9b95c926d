<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Stillmere</title>
    <script>
      // Expo serves "/" without the isolation headers of metro.config.js, which SQLite needs.
      // "/(tabs)" has them and is the same route.
      if (location.pathname === "/") location.replace(`/(tabs)${location.search}`);
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #131233;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
