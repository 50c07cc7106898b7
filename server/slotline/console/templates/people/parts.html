{% import "ui.html" as ui with context %}

{% macro status_tag(status) %}
{% set tones = {"active": "success", "invited": "brand", "new": "warning", "deactivated": "neutral"} %}
{{ ui.tag(t("people.status." ~ status), tones[status]) }}
{% endmacro %}

{% macro name_cell(user, shows_email=false) %}
<td>
  <div class="person">
    <span class="avatar tone-{{ 'brand' if user.active else 'neutral' }}" aria-hidden="true">{{ user.display_name.split()[:2]|map("first")|join|upper }}</span>
    <div>
      <a href="{{ url('people', user.id) }}">{{ user.display_name }}</a>
      <p class="caption"><span class="username">{{ user.username }}</span>{% if shows_email and user.email %} · {{ user.email }}{% endif %}</p>
    </div>
  </div>
</td>
{% endmacro %}

{% macro breadcrumb(user=none) %}
<a href="{{ url('people') }}">{{ t("navigation.people") }}</a>
{%- if user %} · <a href="{{ url('people', user.id) }}">{{ user.display_name }}</a>{% endif %}
{% endmacro %}

{% macro account_fields(form, group_options, role_hint=none) %}
<div class="fields">
  {{ ui.text_field(form, "display_name", t("people.name"), required=true, maxlength=100, autocomplete="off") }}
  {{ ui.text_field(form, "username", t("people.username"), required=true, maxlength=100, autocomplete="off", autocapitalize="none", spellcheck="false") }}
</div>
<div class="fields">
  {{ ui.text_field(form, "email", t("people.email"), inputmode="email", maxlength=254, autocomplete="off", autocapitalize="none", spellcheck="false", hint=t("people.email_hint")) }}
  {{ ui.select(form, "language", t("people.language"), t.list_options("languages", languages), hint=t("people.language_hint")) }}
</div>
<div>
  {{ ui.radio_group(form, "role", t("people.role"), [
    ("member", t("people.roles.member"), t("people.role_hints.member")),
    ("admin", t("people.roles.admin"), role_hint or t("people.role_hints.admin")),
  ]) }}
  {{ ui.checkbox(form, "is_operator", t("people.roles.operator"), t("people.role_hints.operator")) }}
</div>
{% if group_options %}
{{ ui.checkbox_group(form, "group_ids", t("navigation.groups"), group_options) }}
{% endif %}
{% endmacro %}

{# `purpose` is "invitation" or "reset". #}
{% macro method_field(form, methods, purpose, is_new=false) %}
{% set options = [] %}
{% for method in methods %}
{% set key = "people.methods." ~ method ~ ("_" ~ purpose if method in ("email", "link") else "") %}
{% set hint_suffix = "_new_hint" if is_new and method in ("password", "directory") else "_hint" %}
{% do options.append((method, t(key), t(key ~ hint_suffix))) %}
{% endfor %}
{{ ui.radio_group(form, "method", t("people.methods.label"), options, hint=t("people.errors.public_url_missing") if "link" not in methods) }}
{% endmacro %}
