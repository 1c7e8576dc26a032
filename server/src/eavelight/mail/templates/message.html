<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F9F7FC;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#0F1117">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;background:#FFFFFF;border:1px solid #E8DDF9;border-radius:16px;overflow:hidden">
      <tr>
        <td style="padding:24px 28px;background:#24104F;border-bottom:4px dotted #FFC65C;color:#FFFFFF;font-size:20px;font-weight:700">{{ sender_name }}</td>
      </tr>
      <tr>
        <td style="padding:28px">
          {% for paragraph in content.paragraphs %}
          <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if content.highlight %}
          <p style="margin:0 0 20px;font-size:32px;line-height:40px;font-weight:700">{{ content.highlight }}</p>
          {% endif %}
          {% if content.action %}
          <p style="margin:0 0 24px"><a href="{{ content.action.url }}" style="display:inline-block;padding:12px 24px;background:#6D29D9;border-radius:12px;color:#FFFFFF;font-weight:600;text-decoration:none">{{ content.action.label }}</a></p>
          {% endif %}
          <p style="margin:0;color:#4B5263;font-size:13px;line-height:18px">{{ content.footer }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
