{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ _("Create your account") }}{% endblock %}
{% block description %}{{ _("We’ll email you a link to confirm your address and choose a password.") }}{% endblock %}

{% block content %}
  {% call ui.render_form(_("Send link")) %}
    {{ ui.render_email_field(email, has_error) }}
  {% endcall %}
  <p class="divider">{{ _("Already have an account?") }}</p>
  <a class="button outlined" href="{{ ui.build_sign_in_url(email) }}">{{ _("Sign in") }}</a>
{% endblock %}
