{% extends "pages/layout.html" %}
{% import "pages/macros.html" as ui with context %}

{% block title %}{{ _("Choose a password") }}{% endblock %}
{% block description %}{{ _("One last step and your account is ready.") }}{% endblock %}

{% block content %}
  {% call ui.render_form(_("Create account")) %}{{ ui.render_new_password_fields() }}{% endcall %}
{% endblock %}
