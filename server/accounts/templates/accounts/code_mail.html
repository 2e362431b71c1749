<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f5fa; color: #15151f; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #5f55f5; color: #ffffff; font-size: 22px; font-weight: 800">Ausculta</td>
      </tr>
      <tr>
        <td style="padding: 28px; border: 1px solid #dfdfec; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25">{{ title }}</h1>
          <p style="margin: 0 0 24px; color: #45455e">{{ introduction }}</p>
          <a href="{{ link }}" style="display: block; padding: 14px; border-radius: 14px; background: #5f55f5; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ action }}</a>
          <p style="margin: 24px 0 8px; color: #45455e">{{ code_label }}</p>
          <p style="margin: 0; padding: 14px 0; border-radius: 14px; background: #eae8ff; color: #4b41d8; font: 700 24px/1.25 Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center">{{ code }}</p>
          <p style="margin: 8px 0 0; color: #60607c; font-size: 14px">{{ validity }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #60607c; font-size: 13px; text-align: center">{{ disclaimer }}</td>
      </tr>
    </table>
  </body>
</html>
