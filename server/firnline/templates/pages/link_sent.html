{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("mail") }}{% endblock %}
{% block title %}{{ _("Check your inbox") }}{% endblock %}

{% block description %}
  {% set address %}<strong>{{ email }}</strong>{% endset %}
  {% if is_registration %}
    {{ _("We sent a link to %(email)s.", email=address) }}
  {% else %}
    {{ _("If there is an account for %(email)s, a link is on its way.", email=address) }}
  {% endif %}
  {{ _("Open it and choose a password, then come back here to sign in.") }}
{% endblock %}

{% block content %}
  <a class="button" href="{{ ui.build_sign_in_url(email) }}">{{ _("Sign in") }}</a>
  <a class="button outlined" href="{{ ui.build_url('', email) }}">{{ _("Get a new link") }}</a>
  <p class="note">{{ _("Nothing after a few minutes? Check your spam folder.") }}</p>
{% endblock %}
