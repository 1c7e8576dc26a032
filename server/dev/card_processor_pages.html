<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test card processor</title>
    <style>
      body { max-width: 360px; margin: 48px auto; padding: 0 16px; font: 16px/24px system-ui; }
      small { padding: 4px 8px; border-radius: 6px; background: #fef3c7; color: #92400e; }
      button { width: 100%; height: 48px; margin-bottom: 12px; border: 1px solid #cbd5e1;
        border-radius: 8px; background: #fff; font: inherit; font-weight: 600; }
      button:first-child { border: 0; background: #1e293b; color: #fff; }
      [role='alert'] { color: #b91c1c; }
    </style>
  </head>
  <body>
    <small>Test card processor. No money moves.</small>
    <p>{{ caption }}</p>
    <h1>{{ heading }}</h1>
    {% if error %}<p role="alert">{{ error }}</p>{% endif %}
    <form method="post">
      {% for value, label in actions.items() %}
      <button name="action" value="{{ value }}">{{ label }}</button>
      {% endfor %}
    </form>
    <a href="{{ return_url }}">Back</a>
  </body>
</html>
