{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("clock", "warning") }}{% endblock %}
{% block title %}{{ _("Too many attempts") }}{% endblock %}

{% block description %}
  {# NOTE: delay reads like "in 15 minutes". #}
  {{ _("You can try again %(delay)s.", delay=error.retry_after | format_timedelta(add_direction=true)) }}
{% endblock %}

{% block content %}{{ ui.render_retry_button() }}{% endblock %}
