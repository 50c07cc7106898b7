{% extends "confirm_layout.html" %}
{% import "people/parts.html" as people with context %}
{% block overline %}{{ people.breadcrumb(user) }}{% endblock %}
{% block title %}{{ t("people.deactivate.title", name=user.display_name) }}{% endblock %}

{% macro reservation_list(reservations) %}
{% set max_count = 8 %}
<ul class="reservation-links">
  {% for reservation in reservations[:max_count] %}
  <li><a href="{{ url('reservations', reservation.id) }}">{{ reservation.resource_name }}</a> <span class="muted">{{ format.period(reservation.start, reservation.end) }}</span></li>
  {% endfor %}
  {% if reservations|length > max_count %}
  <li><a href="{{ url('reservations', userId=user.id, status=reservations[0].status) }}">{{ t("people.deactivate.more", count=reservations|length - max_count) }}</a></li>
  {% endif %}
</ul>
{% endmacro %}

{% block effects %}
{% if is_last_operator %}
{{ ui.notice(t("errors.last_operator"), "warning") if not refusal }}
{% else %}
<ul class="list">
  {{ ui.list_item("account-off-outline", t("people.deactivate.access"), t("people.deactivate.access_text")) }}
  {% if preview.unreviewed_resources %}
  {{ ui.list_item("account-alert-outline", t("people.deactivate.unreviewed", count=preview.unreviewed_resources|length), preview.unreviewed_resources|join(", "), "danger") }}
  {% endif %}
  {% if preview.pending %}
  {% call ui.list_item("calendar-remove-outline", t("people.deactivate.pending", count=preview.pending|length), tone="warning") %}
  {{ reservation_list(preview.pending) }}
  {% endcall %}
  {% endif %}
  {% if preview.approved_ahead %}
  {% call ui.list_item("calendar-check-outline", t("people.deactivate.approved", count=preview.approved_ahead|length), t("people.deactivate.approved_text"), "success") %}
  {{ reservation_list(preview.approved_ahead) }}
  {% endcall %}
  {% elif not preview.pending %}
  {{ ui.list_item("calendar-blank-outline", t("people.deactivate.no_reservations"), tone="success") }}
  {% endif %}
</ul>
{{ ui.notice(t("people.includes_you"), "warning") if user.id == operator.id }}
{% endif %}
{% endblock %}

{% block confirmation %}
{% if is_last_operator %}
<div class="row">{{ ui.link_button(t("common.back"), url("people", user.id)) }}</div>
{% else %}
{% call(form) ui.form(url("people", user.id, "deactivate"), effects) %}
{{ ui.form_actions(t("people.deactivate.action"), url("people", user.id), "destructive") }}
{% endcall %}
{% endif %}
{% endblock %}
