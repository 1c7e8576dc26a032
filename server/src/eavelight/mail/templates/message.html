{# Mail clients support only tables and inline styles. #}
{% set font = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif" %}
{% set button = "display:inline-block;margin:0 8px 8px 0;padding:12px 24px;border-radius:12px;font-weight:600;text-decoration:none" %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F9F7FC;{{ font }};font-size:16px;line-height:24px;color:#0F1117">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:540px;table-layout:fixed;background:#FFFFFF;border:1px solid #E8DDF9;border-radius:16px;overflow:hidden">
      <tr>
        <td bgcolor="#24104F" style="background-image:linear-gradient(135deg,#140B33,#4C1D95);padding:0 28px 24px">
          <div aria-hidden="true" style="height:24px;margin-bottom:8px;overflow:hidden;color:#FFC65C;font-size:13px;line-height:24px;letter-spacing:16px;word-break:break-all;text-shadow:0 0 8px #FFC65C">{{ "●" * 24 }}</div>
          <table role="presentation" cellpadding="0" cellspacing="0">
            <tr>
              {% if sender.logo_url %}
              <td style="padding-right:14px"><img src="{{ sender.logo_url }}" alt="" height="48" style="display:block;max-width:140px;object-fit:contain;background:#FFFFFF;border-radius:12px"></td>
              {% endif %}
              <td style="color:#FFFFFF;font-size:20px;line-height:26px;font-weight:700">{{ sender.name }}</td>
            </tr>
          </table>
        </td>
      </tr>
      <tr>
        <td style="padding:28px 28px 20px;overflow-wrap:break-word">
          <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{ content.subject }}</h1>
          {% for paragraph in content.paragraphs if paragraph %}
          <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% for quote in content.quotes %}
          <div style="margin:0 0 16px;padding:12px 16px;background:#F4F0FA;border-radius:4px 16px 16px 16px">
            <div style="color:#6D29D9;font-size:13px;font-weight:600">{{ quote.author }}</div>
            <div style="white-space:pre-line">{{ quote.text }}</div>
          </div>
          {% endfor %}
          {% if content.highlight %}
          <p style="margin:0 0 20px;padding:16px;background:#F4F0FA;border-radius:12px;font-size:26px;line-height:34px;font-weight:700;text-align:center">{{ content.highlight }}</p>
          {% endif %}
          {% if content.action %}
          <p style="margin:0 0 12px">
            <a href="{{ content.action.url }}" style="{{ button }};background:#6D29D9;color:#FFFFFF">{{ content.action.label }}</a>
            {% if content.secondary_action %}
            <a href="{{ content.secondary_action.url }}" style="{{ button }};background:#F0EAFB;color:#6D29D9">{{ content.secondary_action.label }}</a>
            {% endif %}
          </p>
          {% endif %}
          {% if content.footer %}
          <p style="margin:0 0 8px;color:#4B5263;font-size:13px;line-height:18px">{{ content.footer }}</p>
          {% endif %}
        </td>
      </tr>
    </table>
    {% if sender.contact_lines %}
    <p style="max-width:540px;margin:16px auto 0;color:#4B5263;font-size:13px;line-height:20px;text-align:center">
      <strong>{{ sender.name }}</strong>
      {% for line in sender.contact_lines %}
      <br>{{ line }}
      {% endfor %}
    </p>
    {% endif %}
  </body>
</html>
