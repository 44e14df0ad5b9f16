<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#17191d" />
    <meta
      name="description"
      content="Find poker clubs, book a seat and play at your club's tables." />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Feltside</title>
  </head>
  <body>
    <noscript>Feltside needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
