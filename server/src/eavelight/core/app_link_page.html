<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
    <style>
      body {
        display: grid;
        place-content: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 24px;
        background: linear-gradient(#140b33, #4c1d95);
        color: #fff;
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
      }
      a {
        justify-self: center;
        margin-top: 16px;
        padding: 12px 24px;
        border-radius: 12px;
        background: #fff;
        color: #6d29d9;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>{{ title }}</h1>
    <p>{{ message }}</p>
    <a href="{{ url }}">Open Eavelight</a>
  </body>
</html>
