{% macro lead(icon_name, text, tone="brand") %}
<div class="lead">
  <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <p>{{ text }}</p>
</div>
{% endmacro %}

{% macro alert(text) %}
<div class="notice tone-danger" role="alert">{{ icon("alert-circle-outline") }}<div>{{ text }}</div></div>
{% endmacro %}

{# Other keyword arguments become attributes of the input. #}
{% macro field(name, label, error=none, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input class="input" id="{{ name }}" name="{{ name }}" required{{ kwargs|xmlattr }}
    {%- if error or hint %} aria-describedby="{{ name }}-message"{% endif %}
    {%- if error %} aria-invalid="true" autofocus{% endif %}>
  {% if error %}
  <p class="field-error" id="{{ name }}-message" role="alert" data-field="{{ name }}">{{ error }}</p>
  {% elif hint %}
  <p class="caption" id="{{ name }}-message">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro app_buttons() %}
<a class="button button-primary" href="{{ app_link }}">{{ icon("cellphone") }}{{ t("public.open_app") }}</a>
{% if organisation.app_download_url %}
<a class="button" href="{{ organisation.app_download_url }}">{{ icon("download") }}{{ t("public.get_app") }}</a>
{% endif %}
{% endmacro %}

{% macro sign_in_details(username=none) %}
<dl class="sign-in-details">
  <dt>{{ t("public.server_address") }}</dt>
  <dd{% if public_url %} class="selectable"{% endif %}>{{ public_url or t("public.this_address") }}</dd>
  {% if username %}
  <dt>{{ t("public.username") }}</dt>
  <dd class="selectable">{{ username }}</dd>
  {% endif %}
</dl>
{% endmacro %}

{# `key` has a {contact} placeholder. #}
{% macro contact_text(key) %}
{{- t(key, contact=organisation.help_contact or t("public.your_administrator")) -}}
{% endmacro %}

{% macro help_footer() %}
<p class="caption page-footer">{{ contact_text("public.help" if organisation.app_download_url else "public.help_with_app") }}</p>
{% endmacro %}
