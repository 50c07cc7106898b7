{% extends "console_layout.html" %}
{% block overline %}<a href="{{ url('reservations') }}">{{ t("navigation.reservations") }}</a>{% endblock %}
{% block title %}{{ reservation.resource_name }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("reservations.open_week"), url("schedule", reservation.resource_id, day=format.date(reservation.start, "y-MM-dd")), icon_name="chart-timeline") }}
{{ ui.link_button(t("reservations.cancel.one"), url("reservations/cancel", id=reservation.id), "danger", "calendar-remove-outline") if is_cancellable }}
{% endblock %}

{% block content %}
{% set closure = reservation.closure %}
{% if closure %}
{{ ui.notice(t("reservations.closed_by_blackout", reason=closure.reason) if closure.reason else t("schedule.inactive"), "danger") }}
{% elif reservation.status == "pending" %}
{{ ui.notice(t("reservations.awaits_review"), "warning") }}
{% endif %}
<div class="grid align-start">
  <section class="card stack">
    <div class="card-header">
      <h2>{{ format.period(reservation.start, reservation.end) }}</h2>
      {{ ui.status_tag(reservation.status) }}
    </div>
    <dl class="facts">
      <dt>{{ t("reservations.resource") }}</dt>
      <dd><a href="{{ url('resources', reservation.resource_id) }}">{{ reservation.resource_name }}</a></dd>
      <dt>{{ t("reservations.owner") }}</dt>
      <dd><a href="{{ url('people', reservation.user_id) }}">{{ reservation.user_display_name }}</a></dd>
      <dt>{{ t("reservations.length") }}</dt>
      <dd>{{ format.duration(reservation.interval.minutes) }}</dd>
      {% if reservation.description %}
      <dt>{{ t("reservations.description") }}</dt>
      <dd>
        <p class="multiline">{{ reservation.description }}</p>
        <p class="caption">{{ t("reservations.shared" if reservation.description_shared else "reservations.private") }}</p>
      </dd>
      {% endif %}
      {% if reservation.series_id %}
      <dt>{{ t("reservations.series") }}</dt>
      <dd><a href="{{ url('reservations', seriesId=reservation.series_id, period='all', sort='start') }}">{{ t("reservations.all_dates") }}</a></dd>
      {% endif %}
    </dl>
  </section>

  <section class="card stack">
    <h2>{{ t("reservations.history") }}</h2>
    <ol class="history">
      {% for event in history %}
      <li>
        <strong>{{ t("reservations.events." ~ event.type) }}</strong>
        <p class="caption">{{ format.date_time(event.occurred_at) }}{{ " · " ~ event.actor_display_name if event.actor_display_name }}{{ " · " ~ t("reservations.operator") if event.type == "cancelled" and not event.actor_id }}</p>
        {% if (event.start, event.end) != (reservation.start, reservation.end) %}<p class="muted">{{ format.period(event.start, event.end) }}</p>{% endif %}
        {% if event.reason %}<p class="multiline">{{ event.reason }}</p>{% endif %}
      </li>
      {% else %}
      <li>
        <strong>{{ t("reservations.events.requested") }}</strong>
        <p class="caption">{{ format.date_time(reservation.created_at) }}</p>
      </li>
      {% endfor %}
    </ol>
  </section>
</div>
{% endblock %}
