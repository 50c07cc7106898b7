{# `options` is a list of (value, label), or for a group also (value, label, hint).
   Other keyword arguments become attributes: required=true, min=1, autocomplete="off". #}
{% from "ui/content.html" import button, link_button with context %}

{% macro form(action, values={}, class="stack", multipart=false) %}
{% set state = create_form_state(action, values) %}
<form method="post" action="{{ action }}" class="{{ 'card stack' if class == 'card' else class }}"{% if multipart %} enctype="multipart/form-data"{% endif %}{{ kwargs|attributes }}>
  <input type="hidden" name="_token" value="{{ form_token }}">
  <input type="hidden" name="_action" value="{{ state.action }}">
  <input type="hidden" name="_page" value="{{ page_path }}">
  <input type="hidden" name="_baseline" value="{{ state.baseline }}">
  {{ caller(state) }}
</form>
{% endmacro %}

{% macro form_actions(label, cancel_url=none, variant="primary") %}
<div class="row form-actions">
  {{ button(label, variant) }}
  {{ link_button(t("common.cancel"), cancel_url, "plain") if cancel_url }}
</div>
{% endmacro %}

{% macro field_attributes(form, name, attributes) %}
{% set id = form.build_field_id(name) %}
{{- dict(attributes, id=id, name=name)|attributes }} aria-describedby="{{ id }}-messages"
{%- if form.display_error(name) %} aria-invalid="true"{% endif %}
{% endmacro %}

{# The field's stored value: as it is, or as its labels in `options`. #}
{% macro stored_text(form, name, options) -%}
{% set value = form.get_stored_value(name) %}
{% if options %}
{% set values = [value] if value is string else value %}
{% for option in options if option[0]|string in values %}{{ option[1] }}{{ ", " if not loop.last }}{% endfor %}
{% else %}{{ value }}{% endif %}
{%- endmacro %}

{% macro field_messages(form, name, hint=none, options=none) %}
{% set error = form.display_error(name) %}
<div class="field-messages" id="{{ form.build_field_id(name) }}-messages">
  {%- if error %}<p class="field-error" data-field="{{ name }}">{{ error }}</p>{% endif %}
  {%- if form.is_changed_by_another(name) %}
  {% set text = stored_text(form, name, options).unescape() %}
  <p class="field-change">{{ t("common.changed_to", value=text) if text else t("common.cleared") }}</p>
  {% endif %}
  {%- if hint %}<p class="caption">{{ hint }}</p>{% endif -%}
</div>
{% endmacro %}

{% macro text_field(form, name, label, type="text", hint=none) %}
<div class="field">
  <label for="{{ form.build_field_id(name) }}">{{ label }}</label>
  <input class="input" type="{{ type }}" value="{{ form.get_value(name) if type != 'password' }}"{{ field_attributes(form, name, kwargs) }}>
  {{ field_messages(form, name, hint) }}
</div>
{% endmacro %}

{% macro textarea(form, name, label, hint=none, rows=3) %}
<div class="field">
  <label for="{{ form.build_field_id(name) }}">{{ label }}</label>
  <textarea class="input" rows="{{ rows }}"{{ field_attributes(form, name, kwargs) }}>{{ form.get_value(name) }}</textarea>
  {{ field_messages(form, name, hint) }}
</div>
{% endmacro %}

{# `attribute_markup` is the rendered attributes of the select element. #}
{% macro select_control(attribute_markup, options, selected_value) %}
<div class="select">
  <select class="input"{{ attribute_markup }}>
    {% for value, text in options %}
    <option value="{{ value }}"{% if value|string == selected_value|string %} selected{% endif %}>{{ text }}</option>
    {% endfor %}
  </select>
  {{ icon("chevron-down") }}
</div>
{% endmacro %}

{% macro select(form, name, label, options, hint=none) %}
<div class="field">
  <label for="{{ form.build_field_id(name) }}">{{ label }}</label>
  {{ select_control(field_attributes(form, name, kwargs), options, form.get_value(name)) }}
  {{ field_messages(form, name, hint, options) }}
</div>
{% endmacro %}

{# The browser refuses a file above `max_bytes` before it uploads it. #}
{% macro file_field(form, name, label, hint=none, max_bytes=none) %}
<div class="field">
  <label for="{{ form.build_field_id(name) }}">{{ label }}</label>
  <input class="input" type="file"{{ field_attributes(form, name, kwargs) }}
    {%- if max_bytes %} data-max-bytes="{{ max_bytes }}" data-size-message="{{ t('errors.body_too_large', megabytes=max_bytes // 1048576) }}"{% endif %}>
  {{ field_messages(form, name, hint) }}
</div>
{% endmacro %}

{% macro checkbox(form, name, label, hint=none) %}
<div>
  {% if not kwargs.get("disabled") %}<input type="hidden" name="{{ name }}" value="false">{% endif %}
  <label class="choice">
    <input type="checkbox" value="true"{% if form.get_value(name) == "true" %} checked{% endif %}{{ field_attributes(form, name, kwargs) }}>
    <span>{{ label }}{% if hint %} <span class="caption">{{ hint }}</span>{% endif %}</span>
  </label>
  {{ field_messages(form, name, options=[("true", t("common.yes")), ("false", t("common.no"))]) }}
</div>
{% endmacro %}

{% macro choices(type, input_name, options, selected_values) %}
{% for option in options %}
<label class="choice">
  <input type="{{ type }}" name="{{ input_name }}" value="{{ option[0] }}"{% if option[0]|string in selected_values %} checked{% endif %}>
  <span>{{ option[1] }}{% if option[2:] and option[2] %} <span class="caption">{{ option[2] }}</span>{% endif %}</span>
</label>
{% endfor %}
{% endmacro %}

{# A long list scrolls, under a field that filters it. #}
{% macro checkbox_group(form, name, label, options, hint=none) %}
{% set is_long = options|length > 12 %}
<fieldset class="field" aria-describedby="{{ form.build_field_id(name) }}-messages">
  <legend>{{ label }}</legend>
  <input type="hidden" name="{{ name }}[]" value="">
  {% if is_long %}
  <input class="input" type="search" data-filters-choices aria-label="{{ t('common.filter_list') }}" placeholder="{{ t('common.filter_list') }}">
  {% endif %}
  <div class="choices{{ ' choices-long' if is_long }}">{{ choices("checkbox", name ~ "[]", options, form.get_value(name) or []) }}</div>
  {{ field_messages(form, name, hint, options) }}
</fieldset>
{% endmacro %}

{% macro radio_group(form, name, label, options, hint=none) %}
<fieldset class="field" aria-describedby="{{ form.build_field_id(name) }}-messages">
  <legend>{{ label }}</legend>
  <div>{{ choices("radio", name, options, [form.get_value(name)]) }}</div>
  {{ field_messages(form, name, hint, options) }}
</fieldset>
{% endmacro %}
