{% macro render_icon(name) %}
  <svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{% endmacro %}

{% macro render_badge(icon_name, tone="info") %}
  <div class="badge {{ tone }}">{{ render_icon(icon_name) }}</div>
{% endmacro %}

{# Keeps the app's authorization request and the typed address from one page to the next. #}
{% macro build_url(path, email) -%}
  {{ path }}?{{ dict(query, login_hint=email) | urlencode }}
{%- endmacro %}

{# A page reached from a mail has no authorization request, so sign-in starts in the app. #}
{% macro build_sign_in_url(email) -%}
  {{ build_url("/auth/authorize", email) if "client_id" in query else app_url }}
{%- endmacro %}

{% macro render_form(submit_label) %}
  <form method="post" novalidate>
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {{ caller() }}
    <button class="button" type="submit">{{ submit_label }}</button>
  </form>
{% endmacro %}

{% macro render_error(message) %}
  <p class="error" id="error" role="alert">{{ render_icon("alert") }}{{ message }}</p>
{% endmacro %}

{% macro render_email_field(email, has_error=false, is_readonly=false) %}
  <label for="email">{{ _("Email") }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username"
    autocapitalize="none" spellcheck="false" required {{ "readonly" if is_readonly else "" }}
    {% if has_error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
  {% if has_error %}
    {{ render_error(_("Enter an email address such as name@example.com.")) }}
  {% endif %}
{% endmacro %}

{% macro render_password_field(autocomplete, has_error, error_message) %}
  <label for="password">{{ _("Password") }}</label>
  <div class="password-field">
    <input id="password" name="password" type="password" autocomplete="{{ autocomplete }}"
      autocapitalize="none" spellcheck="false" required
      {% if has_error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
    <button id="password-toggle" type="button" aria-pressed="false">
      {{ render_icon("eye") }}<span class="visually-hidden">{{ _("Show password") }}</span>
    </button>
  </div>
  {% if has_error %}
    {{ render_error(error_message) }}
  {% endif %}
{% endmacro %}

{% macro render_new_password_fields() %}
  {{ render_email_field(email, is_readonly=true) }}
  {{ render_password_field("new-password", has_error,
    _("Use %(min_length)s to %(max_length)s characters.", min_length=min_length, max_length=max_length)) }}
  {% if not has_error %}
    <p class="hint">{{ _("At least %(min_length)s characters.", min_length=min_length) }}</p>
  {% endif %}
{% endmacro %}

{% macro render_app_button(variant="") %}
  <a class="button {{ variant }}" href="{{ app_url }}">{{ _("Open Firnline") }}</a>
{% endmacro %}

{% macro render_retry_button() %}
  <a class="button" href="?{{ query | urlencode }}">{{ _("Try again") }}</a>
{% endmacro %}
