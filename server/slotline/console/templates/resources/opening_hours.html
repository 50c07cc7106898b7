{% extends "resources/layout.html" %}
{% import "resources/macros.html" as parts with context %}
{% set tab = "opening-hours" %}

{% block tab_content %}
{% call(form) ui.form(url("resources", resource.id, "opening-hours"), values, class="card stack medium-width opening-hours") %}
{{ ui.radio_group(form, "mode", t("resources.hours.mode"), [
  ("always", t("resources.hours.always")),
  ("weekly", t("resources.hours.weekly"), t("resources.hours.weekly_hint", time_zone=organisation.time_zone.key)),
]) }}
<div class="opening-week">
  {% for name in weekday_names %}
  {% set weekday = loop.index %}
  <div class="opening-day">
    {{ ui.text_field(form, name, format.weekday(weekday), placeholder=t("resources.hours.closed"), autocomplete="off") }}
    {% if resource.opening_periods %}
    <svg class="opening-bar" aria-hidden="true">
      {% for period in resource.opening_periods if period.weekday == weekday %}
      <rect x="{{ period.opens_minute / 14.4 }}%" width="{{ (period.closes_minute - period.opens_minute) / 14.4 }}%" height="100%" rx="6"/>
      {% endfor %}
    </svg>
    {% endif %}
  </div>
  {% endfor %}
  {% if resource.opening_periods %}
  <div class="opening-scale caption" aria-hidden="true">
    {% for hour in ("00", "06", "12", "18", "24") %}<span>{{ hour }}</span>{% endfor %}
  </div>
  {% endif %}
  <p class="caption">{{ t("resources.hours.format_hint") }}</p>
</div>
{{ parts.rule_form_actions() }}
{% endcall %}
{% endblock %}
