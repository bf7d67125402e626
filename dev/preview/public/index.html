<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <!-- After a transport error, Firestore probes a Google URL. The preview stays on loopback. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="connect-src 'self' http://127.0.0.1:* ws://127.0.0.1:* blob: data:; img-src 'self' http://127.0.0.1:* blob: data:"
    />
    <title>Fleetwright</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/leaflet/leaflet.css" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/views.css" />
    <link rel="stylesheet" href="/desktop.css" />
    <script defer src="/main.js"></script>
  </head>
  <body></body>
</html>
