{% extends "console_layout.html" %}
{% block overline %}<a href="{{ url('schedule', day=day) }}">{{ t("navigation.schedule") }}</a>{% endblock %}
{% block title %}{{ resource.name }}{% endblock %}

{% block actions %}
{% from "schedule/lanes.html" import step_buttons with context %}
{{ step_buttons(day, step, "week") }}
{% endblock %}

{% block content %}
{% from "schedule/lanes.html" import lanes, legend with context %}
{{ ui.notice(t("schedule.inactive"), "warning") if not resource.active }}
<section class="card stack">
  <div class="card-header">
    <h2>{{ format.date(days[0]) }} – {{ format.date(days[-1]) }}</h2>
    <a href="{{ url('reservations', resourceId=resource.id, firstDay=days[0], lastDay=days[-1]) }}">{{ t("schedule.open_list") }}</a>
  </div>
  {% call(lane) lanes(layout) %}
  <a href="{{ url('schedule', day=lane.day) }}"{% if lane.day == today %} aria-current="date"{% endif %}>{{ format.day(lane.day) }}</a>
  {% endcall %}
  {{ legend() }}
</section>
<div class="row">{{ ui.link_button(t("schedule.open_resource"), url("resources", resource.id), icon_name="view-grid-outline") }}</div>
{% endblock %}
