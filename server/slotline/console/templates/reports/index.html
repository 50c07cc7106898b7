{% extends "console_layout.html" %}
{% block overline %}{{ format.date(first_day) }} – {{ format.date(last_day) }}{% endblock %}
{% block title %}{{ t("navigation.reports") }}{% endblock %}
{% block actions %}
{% if not period_error %}
{{ ui.link_button(t("reports.download"), url("reports", "download", view=query.view, firstDay=first_day, lastDay=last_day), icon_name="download") }}
{% endif %}
{% endblock %}

{% block content %}
{% from "reports/charts.html" import bar_chart, figure, heat_map with context %}
<div class="card report-period no-print">
  <form class="filter-bar" action="{{ url('reports') }}">
    <input type="hidden" name="view" value="{{ query.view }}">
    {{ ui.filter_date("firstDay", t("reports.first_day"), first_day) }}
    {{ ui.filter_date("lastDay", t("reports.last_day"), last_day) }}
    {{ ui.button(t("reports.show")) }}
  </form>
  {% set preset_tabs = [] %}
  {% for name, days in presets.items() %}
  {% do preset_tabs.append((t("reports.presets." ~ name), current_url(firstDay=days[0], lastDay=days[1], page=none), days == (first_day, last_day))) %}
  {% endfor %}
  {{ ui.tabs(preset_tabs, t("reports.period")) }}
</div>

{% if period_error %}
{{ ui.notice(period_error, "danger", role="alert") }}
{% else %}
{% set expected_count = no_show_count + check_in_count %}
<div class="stats">
  {{ ui.stat(t("reports.columns.approvedHours"), figure(utilisation.used_minutes / 60, "hours"), t("reports.totals.reservations", count=utilisation.resources|sum(attribute="reservation_count"))) }}
  {{ ui.stat(t("reports.columns.utilisation"), figure(utilisation.ratio, "ratio"), t("reports.totals.of_opening_hours")) }}
  {{ ui.stat(t("reports.columns.noShowCount"), figure(no_show_count if expected_count else none, "count"), t("reports.totals.of_check_ins", percent=format.percent(no_show_count / expected_count)) if expected_count else t("reports.totals.no_check_ins")) }}
  {{ ui.stat(t("reports.reviews.tab"), figure(review_minutes, "minutes"), t("reports.totals.no_reviews" if review_minutes is none else "reports.totals.median")) }}
</div>

{% set view = query.view.removeprefix("member-") %}
{% set text_key = "reports." ~ view %}
{% set view_tabs = [] %}
{% for name in ["resources", "members", "groups", "hours", "no-shows", "reviews"] %}
{% do view_tabs.append((t("reports." ~ name ~ ".tab"), current_url(view=name, search=none, sort=none, page=none), name == view)) %}
{% endfor %}
<div class="no-print">{{ ui.tabs(view_tabs, t("reports.views")) }}</div>

{% set is_empty = not utilisation.used_minutes if view == "hours" else not report.rows %}
{% if is_empty %}
<div class="card">
  {% call ui.empty_state("chart-bar", t(text_key ~ ".empty"), t(text_key ~ ".empty_text")) %}
  {{ ui.link_button(t("navigation.resources"), url("resources")) if view in ("resources", "no-shows") }}
  {{ ui.link_button(t("reports.import"), url("import", kind="reservations")) if view in ("members", "groups", "hours") }}
  {% endcall %}
</div>
{% else %}
<section class="card stack">
  <div class="card-header">
    <h2>{{ t(text_key ~ ".chart") }}</h2>
    {% if view == "no-shows" %}
    {% set is_by_member = query.view != view %}
    <a href="{{ current_url(view=view if is_by_member else 'member-no-shows', search=none, page=none) }}">{{ t("reports.by_resource" if is_by_member else "reports.by_member") }}</a>
    {% endif %}
  </div>
  {% if view == "hours" %}
  {{ heat_map(minutes, shows_figures=true) }}
  {% elif charted_rows %}
  {{ bar_chart(charted_rows, report.charted_column, units[report.charted_column]) }}
  {% else %}
  <p>{{ t(text_key ~ ".all_zero") }}</p>
  {% endif %}
  <p class="caption">{{ t(text_key ~ ".method", zone=organisation.time_zone.key) }}</p>
</section>

{% if view != "hours" %}
<section class="card stack">
  {% call ui.filter_bar(query, t("reports.search")) %}
  <input type="hidden" name="view" value="{{ query.view }}">
  <input type="hidden" name="firstDay" value="{{ first_day }}">
  <input type="hidden" name="lastDay" value="{{ last_day }}">
  {% endcall %}
  {% set columns = [("name", t("reports.columns." ~ report.dimension))] %}
  {% for name in report.columns %}{% do columns.append((name, t("reports.columns." ~ name), "numeric")) %}{% endfor %}
  {% if report_page.rows %}
  {% call(row) ui.table(report_page, columns, t(text_key ~ ".tab")) %}
  <td>
    {% if row.console_path %}<a href="{{ url(row.console_path) }}">{{ row.name }}</a>{% else %}{{ row.name }}{% endif %}
    {% if row.username %}<p class="caption">{{ row.username }}</p>{% endif %}
  </td>
  {% for name, value in row.figures.items() %}<td class="numeric">{{ figure(value, units[name]) }}</td>{% endfor %}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("magnify", t("common.no_match")) %}
  {{ ui.link_button(t("reports.clear_search"), current_url(search=none, page=none)) }}
  {% endcall %}
  {% endif %}
</section>
{% endif %}
{% endif %}
{% endif %}
{% endblock %}
