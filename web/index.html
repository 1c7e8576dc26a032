<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#140b33" />
    <!-- The path of a proposal link is its access token: keep it out of referrers and indexes. -->
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Eavelight</title>
    <link rel="icon" type="image/svg+xml" href="../assets/brand/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="../assets/brand/logo.svg" width="128" height="128" alt="" /></div>
    <noscript>Turn on JavaScript to open this page.</noscript>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
