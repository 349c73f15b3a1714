{% extends "pages/link_sent.html" %}

{% block confirmation %}
  {{ _("If there is an account for %(email)s, a link is on its way.", email=address) }}
{% endblock %}
