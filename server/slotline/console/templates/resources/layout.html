{# The tabs of one resource. A page sets `tab` to its path, and fills `tab_content`. #}
{% extends "console_layout.html" %}

{% block overline %}<a href="{{ url('resources') }}">{{ t("navigation.resources") }}</a>{% endblock %}
{% block title %}{{ resource.name }}{% endblock %}
{% block actions %}
{{ ui.link_button(t("navigation.schedule"), url("schedule", resource.id), icon_name="chart-timeline") }}
{{ ui.link_button(t("navigation.reservations"), url("reservations", resourceId=resource.id), icon_name="calendar-month-outline") }}
{% endblock %}

{% block content %}
{% if not resource.active %}{{ ui.notice(t("resources.inactive_notice"), "warning") }}{% endif %}
{{ ui.tabs([
  (t("resources.details.title"), url("resources", resource.id), tab == "details"),
  (t("resources.administrators.title"), url("resources", resource.id, "administrators"), tab == "administrators"),
  (t("resources.rules.title"), url("resources", resource.id, "rules"), tab == "rules"),
  (t("resources.hours.title"), url("resources", resource.id, "opening-hours"), tab == "opening-hours"),
  (t("resources.blackouts.title"), url("resources", resource.id, "blackouts"), tab == "blackouts"),
  (t("resources.sharing"), url("resources", resource.id, "sharing"), tab == "sharing"),
], resource.name) }}
{% block tab_content %}{% endblock %}
{% endblock %}
