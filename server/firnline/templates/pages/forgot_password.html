{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ _("Forgot your password?") }}{% endblock %}
{% block description %}{{ _("We’ll email you a link to choose a new one.") }}{% endblock %}

{% block content %}
  {% call ui.render_form(_("Send link")) %}
    {{ ui.render_email_field(email, has_error) }}
  {% endcall %}
  <a class="button outlined" href="{{ ui.build_sign_in_url(email) }}">{{ _("Back to sign-in") }}</a>
{% endblock %}
