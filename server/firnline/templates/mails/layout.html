{# Many mail clients drop style sheets, so the light theme is inline. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <link rel="stylesheet" href="{{ public_url }}/static/fonts.css">
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #0C141C !important; }
        .header { background: #1B344C !important; }
        .content { background: #15212D !important; color: #E8EFF5 !important; }
        .code { background: #1E2D3C !important; }
        .button { background: #E8EFF5 !important; color: #12202E !important; }
        .note { color: #9FB0C0 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F3F6F9;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; font: 16px/1.5 'Atkinson Hyperlegible Next', Helvetica, Arial, sans-serif; overflow-wrap: anywhere;">
      <tr>
        <td class="header" style="padding: 16px 20px; border-radius: 24px 24px 0 0; background: #16283A; color: #FFFFFF; font-size: 24px; font-weight: 700;">
          <img src="{{ public_url }}/static/logo.png" alt="" width="40" height="40" style="margin: 0 4px; vertical-align: middle;">
          <span style="vertical-align: middle;">Firnline</span>
        </td>
      </tr>
      <tr>
        <td class="content" style="padding: 24px; border-radius: 0 0 24px 24px; background: #FFFFFF; color: #12202E;">
          <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.2;">{{ subject }}</h1>
          <p style="margin: 0 0 24px;">{{ body }}</p>
          {% if code is defined %}
            <p class="code" style="margin: 0 0 16px; padding: 16px 0; border-radius: 16px; background: #E9F0F5; font-size: 28px; font-weight: 700; letter-spacing: 3px; text-align: center;">{{ code }}</p>
          {% endif %}
          {% if link is defined %}
            <a class="button" href="{{ link }}" style="display: block; margin-bottom: 24px; padding: 16px; border-radius: 28px; background: #16283A; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;">{{ link_label }}</a>
          {% endif %}
          <p class="note" style="margin: 0; color: #4C5D6E; font-size: 14px;">{{ note }}</p>
        </td>
      </tr>
      <tr>
        <td class="note" style="padding: 16px; color: #4C5D6E; font-size: 14px; text-align: center;">{{ _("Every run. Every day. Every season.") }}</td>
      </tr>
    </table>
  </body>
</html>
