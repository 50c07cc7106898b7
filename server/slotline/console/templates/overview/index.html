{% extends "console_layout.html" %}
{% block overline %}{{ format.date(now, "EEEE, d MMMM") }}{% endblock %}
{% block title %}{{ t("navigation.overview") }}{% endblock %}

{% block actions %}
{% if summary.resource_count %}
{{ ui.link_button(t("overview.invite_people"), url("people/new"), icon_name="account-plus-outline") }}
{{ ui.link_button(t("overview.add_resource"), url("resources/new"), "primary", "plus") }}
{% endif %}
{% endblock %}

{% block content %}
{% from "reports/charts.html" import heat_map with context %}
{% from "schedule/lanes.html" import lanes with context %}

{# UTC is the default, so it counts as chosen only once there are reservations. #}
{% set has_time_zone = organisation.time_zone.key != "UTC" or summary.has_reservations %}
{% if not (has_time_zone and summary.resource_count and summary.user_count > 1) %}
{% include "overview/set_up.html" %}
{% endif %}

{% if not summary.resource_count %}
{% include "overview/attention.html" %}
{% else %}
{% set oldest_age = now - (summary.oldest_request_at or now) %}
<div class="stats">
  {{ ui.stat(
    t("overview.in_use"),
    t("overview.in_use_count", used=summary.resources_in_use_count, total=summary.resource_count),
    t("overview.resources"), url("schedule")
  ) }}
  {{ ui.stat(
    t("overview.waiting"), format.number(summary.pending_count),
    t("overview.oldest", age=format.duration(oldest_age.days * 1440 or oldest_age.seconds // 60)) if summary.pending_count else t("overview.none_waiting"),
    url("reservations", status="pending", period="all", sort="requested")
  ) }}
  {{ ui.stat(
    t("overview.booked"), t("units.hours", count=(utilisation.used_minutes / 60)|round|int),
    t("overview.of_opening_hours", percent=format.percent(utilisation.ratio or 0)), url("reports")
  ) }}
  {{ ui.stat(
    t("navigation.people"), format.number(summary.user_count),
    t("overview.open_invitations", count=open_invitation_count) if open_invitation_count else t("overview.active_accounts"), url("people")
  ) }}
</div>

<div class="grid">
  {% include "overview/attention.html" %}
  <section class="card stack">
    <h2>{{ t("overview.busiest_hours") }}</h2>
    {% if busiest_hours|map("sum")|sum %}
    {{ heat_map(busiest_hours) }}
    {% else %}
    {{ ui.empty_state("chart-bar", t("overview.no_use"), t("overview.no_use_text")) }}
    {% endif %}
  </section>
</div>

<section class="card stack">
  <div class="card-header">
    <h2>{{ t("schedule.this_day") }}</h2>
    <a href="{{ url('schedule') }}">{{ t("overview.open_schedule") }}</a>
  </div>
  {% if layout.lanes %}
  {% call(lane) lanes(layout) %}<a href="{{ url('schedule', lane.resource_id) }}">{{ lane.resource_name }}</a>{% endcall %}
  {% else %}
  {{ ui.empty_state("calendar-blank-outline", t("overview.nothing_today")) }}
  {% endif %}
</section>
{% endif %}
{% endblock %}
