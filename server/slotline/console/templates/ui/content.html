{# `variant`: secondary, primary, danger (leads to a confirm page), destructive (confirms), plain.
   `tone`: brand, neutral, accent, success, warning, danger. #}

{% macro button(label, variant="secondary", icon_name=none) %}
<button class="button button-{{ variant }}"{{ kwargs|attributes }}>{{ icon(icon_name) if icon_name }}{{ label }}</button>
{% endmacro %}

{% macro link_button(label, href, variant="secondary", icon_name=none) %}
<a class="button button-{{ variant }}" href="{{ href }}"{{ kwargs|attributes }}>{{ icon(icon_name) if icon_name }}{{ label }}</a>
{% endmacro %}

{% macro tag(text, tone="brand") %}
<span class="tag tone-{{ tone }}">{{ text }}</span>
{% endmacro %}

{% macro status_tag(status) %}
{% set tones = {"pending": "warning", "approved": "success", "rejected": "danger", "cancelled": "neutral"} %}
{{ tag(t("common.status." ~ status), tones[status]) }}
{% endmacro %}

{% macro notice(text, tone="brand") %}
{% set icons = {"success": "check-circle-outline", "warning": "alert-outline", "danger": "alert-circle-outline"} %}
<div class="notice tone-{{ tone }}"{{ kwargs|attributes }}>
  {{ icon(icons.get(tone, "information-outline")) }}
  <div>{{ text }}{{ caller() if caller is defined }}</div>
</div>
{% endmacro %}

{# Call it after the fields are rendered: it shows the errors that none of them showed. #}
{% macro refusal_notice() %}
{% if refusal %}
{{ notice(refusal.list_undisplayed_messages()|join(" ") or t("errors.check_fields"), "danger", role="alert") }}
{% endif %}
{% endmacro %}

{# The body of the call is the next action. #}
{% macro empty_state(icon_name, title, text=none) %}
<div class="empty-state">
  <span class="icon-tile tone-brand">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  {% if text %}<p class="muted">{{ text }}</p>{% endif %}
  {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{# Put several in a <div class="stats">. #}
{% macro stat(label, value, detail=none, href=none) %}
{% set element = "a" if href else "div" %}
<{{ element }} class="card stat"{{ {"href": href}|attributes }}>
  <span class="caption">{{ label }}</span>
  <strong>{{ value }}</strong>
  {% if detail %}<span class="caption">{{ detail }}</span>{% endif %}
</{{ element }}>
{% endmacro %}

{# `items` is a list of (label, href, is_current). #}
{% macro tabs(items, label) %}
<nav class="tabs" aria-label="{{ label }}">
  {% for text, href, is_current in items %}
  <a href="{{ href }}"{% if is_current %} aria-current="page"{% endif %}>{{ text }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{# An item of a <ul class="list">. The body of the call is its action. #}
{% macro list_item(icon_name, title, detail=none, tone="brand") %}
<li class="list-item">
  <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <div class="list-item-text">
    <strong>{{ title }}</strong>
    {% if detail %}<p class="caption">{{ detail }}</p>{% endif %}
  </div>
  {{ caller() if caller is defined }}
</li>
{% endmacro %}

{# A password or link, with a button that copies it. #}
{% macro secret(value, label=none) %}
<div class="field">
  {% if label %}<span class="caption">{{ label }}</span>{% endif %}
  <div class="secret">
    <code>{{ value }}</code>
    <button class="button" type="button" data-copy="{{ value }}" data-copied-label="{{ t('common.copied') }}">{{ icon("content-copy") }}<span aria-live="polite">{{ t("common.copy") }}</span></button>
  </div>
</div>
{% endmacro %}
