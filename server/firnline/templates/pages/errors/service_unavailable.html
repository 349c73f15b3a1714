{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("alert", "warning") }}{% endblock %}
{% block title %}{{ _("Something went wrong") }}{% endblock %}
{% block description %}{{ _("Firnline is unavailable right now. Try again in a moment.") }}{% endblock %}
{% block content %}{{ ui.render_retry_button() }}{% endblock %}
