{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("clock", "warning") }}{% endblock %}
{% block title %}{{ _("This link no longer works") }}{% endblock %}
{% block description %}{{ _("It has expired or was already used. If you have chosen your password, sign in from the app.") }}{% endblock %}

{% block content %}
  <a class="button" href="{{ error.renewal_path }}?ui_locales={{ language }}">{{ _("Get a new link") }}</a>
  {{ ui.render_app_button("outlined") }}
{% endblock %}
