{% extends "console_layout.html" %}
{% block overline %}{{ t("common.times_in", zone=organisation.time_zone) }}{% endblock %}
{% block title %}{{ t("navigation.reservations") }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("reservations.export"), url("reservations/export", **filters), icon_name="download") if table.rows }}
{% endblock %}

{% block content %}
{% if not has_reservations %}
<section class="card">
  {% call ui.empty_state("calendar-blank-outline", t("reservations.empty"), t("reservations.empty_text")) %}
  {{ ui.link_button(t("reservations.import"), url("import", kind="reservations"), icon_name="file-import-outline") }}
  {% endcall %}
</section>
{% else %}
{% set has_days = query.first_day or query.last_day %}
<nav class="tabs" aria-label="{{ t('reservations.period.label') }}">
  {% for period in ("upcoming", "past", "all") %}
  <a href="{{ current_url(period=period, firstDay=none, lastDay=none, page=none, sort=none) }}"{% if period == query.period and not has_days %} aria-current="page"{% endif %}>{{ t("reservations.period." ~ period) }}</a>
  {% endfor %}
  {% for name, text in (("userId", owner and owner.display_name), ("seriesId", query.series_id and t("reservations.one_series"))) if text %}
  <a class="tab-filter" href="{{ current_url(page=none, **{name: none}) }}" aria-label="{{ t('reservations.remove_filter', name=text) }}">{{ text }}{{ icon("close") }}</a>
  {% endfor %}
</nav>

<section class="card stack">
  {% call ui.filter_bar(query, t("reservations.search")) %}
  {{ ui.filter_select("resourceId", t("reservations.resource"), resource_names, query.resource_id) }}
  {{ ui.filter_select("status", t("reservations.status"), t.list_options("common.status", ("pending", "approved", "rejected", "cancelled")), query.status) }}
  {{ ui.filter_date("firstDay", t("reservations.from"), query.first_day) }}
  {{ ui.filter_date("lastDay", t("reservations.to"), query.last_day) }}
  {% for name in ("period", "userId", "seriesId") if name in filters %}<input type="hidden" name="{{ name }}" value="{{ filters[name] }}">{% endfor %}
  {% endcall %}

  {% if not table.rows and not filters and query.page == 1 %}
  {% call ui.empty_state("calendar-blank-outline", t("reservations.none_upcoming")) %}
  {{ ui.link_button(t("reservations.show_past"), url("reservations", period="past")) }}
  {% endcall %}
  {% else %}
  <form class="stack" action="{{ url('reservations/cancel') }}">
    {% for name, value in filters.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    {% call(row) ui.table(table, [
      (none, ui.select_all(t("reservations.select_all")), "selection"),
      ("start", t("reservations.when")),
      ("resource", t("reservations.resource")),
      ("owner", t("reservations.owner")),
      ("requested", t("reservations.requested")),
      (none, t("reservations.status")),
    ], t("navigation.reservations")) %}
    {% set period = format.period(row.start, row.end) %}
    <td class="selection">
      {% if row.is_cancellable %}<input type="checkbox" name="id" value="{{ row.id }}" aria-label="{{ row.resource_name }}, {{ period }}">{% endif %}
    </td>
    <td class="reservation-period">
      <a href="{{ url('reservations', row.id) }}">{{ period }}</a>
      {% if row.description %}<p class="caption">{{ row.description|truncate(48, end="…") }}</p>{% endif %}
    </td>
    <td>{{ row.resource_name }}</td>
    <td>{{ row.user_display_name }}</td>
    <td class="muted nowrap">{{ format.date(row.created_at) }}</td>
    <td>{{ ui.status_tag(row.status) }} {{ ui.tag(t("schedule.closed"), "danger") if row.closure }}</td>
    {% endcall %}
    {% if table.rows|selectattr("is_cancellable")|first is defined %}
    <div class="row selection-actions">
      {{ ui.button(t("reservations.cancel.selected"), "danger", "calendar-remove-outline") }}
      {% if filters|reject("eq", "period")|list and (query.period != "past" or has_days) %}
      {{ ui.link_button(t("reservations.cancel.matching"), url("reservations/cancel", allMatching="true", **filters), "plain") }}
      {% endif %}
    </div>
    {% endif %}
  </form>
  {% endif %}
</section>
{% endif %}
{% endblock %}
