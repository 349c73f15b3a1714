{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ _("%(name)s invites you to Firnline", name=name) }}{% endblock %}
{% block description %}{{ _("Compare your ski days and seasons. Friends see your totals, never your tracks.") }}{% endblock %}

{% block content %}
  <dl class="invitation-code">
    <dt>{{ _("Invitation code") }}</dt>
    <dd>{{ code }}</dd>
  </dl>
  <a class="button" href="{{ app_url }}invite/{{ code }}">{{ _("Open in Firnline") }}</a>
  <p class="note">{{ _("No app yet? Install Firnline from the App Store or Google Play, then enter this code under Friends.") }}</p>
{% endblock %}
