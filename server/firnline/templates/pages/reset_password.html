{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ _("Choose a new password") }}{% endblock %}
{% block description %}{{ _("Saving it signs you out on all your devices.") }}{% endblock %}

{% block content %}
  {% call ui.render_form(_("Save password")) %}{{ ui.render_new_password_fields() }}{% endcall %}
{% endblock %}
