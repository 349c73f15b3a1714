{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("mail") }}{% endblock %}
{% block title %}{{ _("Check your inbox") }}{% endblock %}

{% block description %}
  {% set address %}<strong>{{ email }}</strong>{% endset %}
  {% block confirmation scoped %}
    {{ _("We sent a link to %(email)s.", email=address) }}
  {% endblock %}
  {{ _("Open it and choose a password, then come back here to sign in.") }}
{% endblock %}

{% block content %}
  <a class="button" href="{{ ui.build_sign_in_url(email) }}">{{ _("Sign in") }}</a>
  <a class="button outlined" href="{{ ui.build_url('', email) }}">{{ _("Get a new link") }}</a>
  <p class="note">{{ _("Nothing after a few minutes? Check your spam folder.") }}</p>
{% endblock %}
