{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("clock", "warning") }}{% endblock %}
{% block title %}{{ _("This page has expired") }}{% endblock %}
{% block description %}{{ _("Nothing was changed. Check that your browser allows cookies.") }}{% endblock %}
{% block content %}{{ ui.render_retry_button() }}{% endblock %}
