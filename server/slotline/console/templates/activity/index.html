{% extends "console_layout.html" %}
{% block overline %}{{ t("activity.overline") }}{% endblock %}
{% block title %}{{ t("navigation.activity") }}{% endblock %}

{% block content %}
{% set subject_paths = {"user": "people", "resource": "resources", "blackout": "resources", "reservation": "reservations"} %}
<section class="card stack">
  {% if table.total_count or query.search or query.subject_type or query.source %}
  {% call ui.filter_bar(query, t("activity.search")) %}
  {{ ui.filter_select("subjectType", t("activity.subject_type"), t.list_options("activity.subject_types", subject_types), query.subject_type) }}
  {{ ui.filter_select("source", t("activity.source"), t.list_options("activity.sources", ("console", "command")), query.source) }}
  {% endcall %}
  {% call(row) ui.table(table, [
    (none, t("activity.change")),
    (none, t("activity.details")),
    ("operator", t("activity.who")),
    ("time", t("activity.when")),
  ], t("navigation.activity")) %}
  {% set subject_path = subject_paths.get(row.action.partition(".")[0]) %}
  <td>
    <strong>{{ t("activity.actions." ~ row.action) }}</strong>
    <p>
      {% if subject_path and row.subject_id %}<a href="{{ url(subject_path, row.subject_id) }}">{{ row.subject }}</a>{% else %}{{ row.subject }}{% endif %}
    </p>
  </td>
  <td>
    {% for field, value in row.details.items() %}
    <p>
      <span class="muted">{{ t("activity.fields." ~ field) if "activity.fields." ~ field in t else field|replace("_", " ")|capitalize }}:</span>
      {% if value is mapping and "from" in value %}
      <del class="muted">{{ format_detail(field, value["from"]) }}</del> → {{ format_detail(field, value["to"]) }}
      {% else %}
      {{ format_detail(field, value) }}
      {% endif %}
    </p>
    {% endfor %}
  </td>
  <td>{{ row.operator_name or ui.tag(t("activity.sources.command"), "neutral") }}</td>
  <td class="muted nowrap">{{ format.date_time(row.occurred_at) }}</td>
  {% endcall %}
  {% else %}
  {{ ui.empty_state("history", t("activity.empty"), t("activity.empty_text")) }}
  {% endif %}
</section>
{% endblock %}
