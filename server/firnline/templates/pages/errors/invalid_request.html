{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("alert", "warning") }}{% endblock %}
{% block title %}{{ _("Something went wrong") }}{% endblock %}
{% block description %}{{ _("Go back to Firnline and start again.") }}{% endblock %}
{% block content %}{{ ui.render_app_button() }}{% endblock %}
