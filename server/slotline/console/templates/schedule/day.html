{% extends "console_layout.html" %}
{% block overline %}{{ format.date(day, "EEEE, d MMMM y") }}{% endblock %}
{% block title %}{{ t("navigation.schedule") }}{% endblock %}

{% block actions %}
{% from "schedule/lanes.html" import step_buttons with context %}
{{ step_buttons(day, step, "day") }}
{% endblock %}

{% block content %}
{% from "schedule/lanes.html" import lanes, legend with context %}
<section class="card stack">
  {% if resources.total_count or query.search %}
  {% call ui.filter_bar(query, t("schedule.search")) %}{{ ui.filter_date("day", t("schedule.day"), day) }}{% endcall %}
  {% endif %}
  {% if resources.rows %}
  {% call(lane) lanes(layout) %}
  <a href="{{ url('schedule', lane.resource_id, day=day) }}" title="{{ t('schedule.open_week', name=lane.resource_name) }}">{{ lane.resource_name }}</a>
  {% endcall %}
  {{ legend() }}
  {{ ui.pagination(resources) }}
  {% elif resources.total_count or query.search %}
  {{ ui.no_match() }}
  {% else %}
  {% call ui.empty_state("chart-timeline", t("schedule.empty"), t("schedule.empty_text")) %}
  {{ ui.link_button(t("overview.add_resource"), url("resources/new"), "primary", "plus") }}
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
