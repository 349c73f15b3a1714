{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block badge %}{{ ui.render_badge("alert", "warning") }}{% endblock %}

{% block title -%}
  {{ {
    "accepted": _("This invitation was already used"),
    "expired": _("This invitation has expired"),
    "revoked": _("This invitation was withdrawn"),
    "unknown": _("We can’t find this invitation"),
  }[state] }}
{%- endblock %}

{% block description %}{{ _("Ask your friend for a new one, or invite them from the app.") }}{% endblock %}
{% block content %}{{ ui.render_app_button() }}{% endblock %}
