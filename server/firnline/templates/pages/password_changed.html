{% extends "pages/account_created.html" %}

{% block title %}{{ _("Password changed") }}{% endblock %}
