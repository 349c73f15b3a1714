<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#0E1C2B">
    <meta name="robots" content="noindex">
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:image" content="{{ public_url }}/static/icon.png">
    <title>{{ self.title() }} · Firnline</title>
    <link rel="icon" href="/static/icon.png">
    <link rel="stylesheet" href="/static/fonts.css">
    <link rel="stylesheet" href="/static/theme.css">
    <link rel="stylesheet" href="/static/layout.css">
    <link rel="stylesheet" href="/static/forms.css">
    <script type="module" src="/static/forms.js"></script>
  </head>
  <body>
    <header><img src="/static/logo.svg" alt="" width="44" height="44">Firnline</header>
    <main>
      {% block badge %}{% endblock %}
      <h1>{% block title %}{% endblock %}</h1>
      <p class="description">{% block description %}{% endblock %}</p>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
