<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ t("title") }} · Ohmward</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#f0f6f3, #050510);
        --surface: light-dark(#ffffff, #101126);
        --border: light-dark(#d5ded9, #262948);
        --text: light-dark(#14181c, #f0f4ff);
        --muted: light-dark(#56606b, #9aa3b8);
        --accent: light-dark(#04704f, #00e88a);
        --info: light-dark(#0b6a84, #2fd8f5);
        --danger: light-dark(#b91c1c, #ff6b7a);
        --on-accent: light-dark(#ffffff, #04140c);
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 440px; margin: 0 auto; padding: 48px 24px; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; gap: 12px; font-size: 22px; font-weight: 600; }
      header span, button { background: linear-gradient(135deg, var(--accent), var(--info)); color: var(--on-accent); }
      header span { display: grid; place-items: center; width: 48px; height: 48px; border-radius: 14px; font-size: 30px; }
      h1 { margin: 32px 0 8px; font-size: 30px; line-height: 1.2; }
      p { color: var(--muted); }
      p[role="alert"] { color: var(--danger); }
      label { display: block; margin: 24px 0 8px; font-weight: 600; }
      input, button { width: 100%; min-height: 52px; font: inherit; }
      input { padding: 0 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); color: inherit; }
      button { margin-top: 16px; border: 0; border-radius: 26px; font-weight: 700; cursor: pointer; }
    </style>
  </head>
  <body>
    <main>
      <header><span aria-hidden="true">Ω</span>Ohmward</header>
      <h1>{{ t("title") }}</h1>
      {% if step == "email" %}
      <p>{{ t("explanation") }}</p>
      <form method="post" action="delete-account">
        <label for="email">{{ t("email_label") }}</label>
        <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
        {% if error_key %}<p role="alert">{{ t(error_key) }}</p>{% endif %}
        <button>{{ t("send_code") }}</button>
      </form>
      {% elif step == "code" %}
      <p>{{ t("code_sent") }}</p>
      <form method="post" action="delete-account-confirmation">
        <input name="email" type="hidden" value="{{ email }}" />
        <label for="code">{{ t("code_label") }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        {% if error_key %}<p role="alert">{{ t(error_key) }}</p>{% endif %}
        <button>{{ t("title") }}</button>
      </form>
      {% else %}
      <p role="status">{{ t("done") }}</p>
      {% endif %}
    </main>
  </body>
</html>
