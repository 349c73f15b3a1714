{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("check") }}{% endblock %}
{% block title %}{{ _("Your account is ready") }}{% endblock %}
{% block description %}{{ _("Go back to Firnline on your phone and sign in with your new password.") }}{% endblock %}
{% block content %}{{ ui.render_app_button() }}{% endblock %}
