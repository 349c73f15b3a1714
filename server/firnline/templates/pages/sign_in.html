{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ pgettext("title", "Sign in") }}{% endblock %}
{% block description %}{{ _("Every run. Every day. Every season.") }}{% endblock %}

{% block content %}
  {% call ui.render_form(_("Sign in")) %}
    {{ ui.render_email_field(email) }}
    {{ ui.render_password_field("current-password", has_error, _("Wrong email or password.")) }}
    <a class="link" href="{{ ui.build_url('/auth/forgot-password', email) }}">{{ _("Forgot your password?") }}</a>
  {% endcall %}
  <p class="divider">{{ _("New to Firnline?") }}</p>
  <a class="button outlined" href="{{ ui.build_url('/auth/register', email) }}">{{ _("Create account") }}</a>
{% endblock %}
