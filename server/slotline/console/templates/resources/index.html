{% extends "console_layout.html" %}
{% import "resources/macros.html" as parts with context %}
{% set has_resources = table.rows or query.search or query.location or query.status or query.page > 1 %}

{% block overline %}{{ t("resources.overline") }}{% endblock %}
{% block title %}{{ t("navigation.resources") }}{% endblock %}
{% block actions %}
{% if has_resources %}
{{ ui.link_button(t("resources.labels.title"), url("resources", "labels"), icon_name="qrcode") }}
{{ ui.link_button(t("resources.add"), url("resources", "new"), "primary", "plus") }}
{% endif %}
{% endblock %}

{% block content %}
<section class="card stack">
  {% if has_resources %}
  {% call ui.filter_bar(query, t("resources.search")) %}
  {% if locations %}
  {{ parts.location_filter(locations, query.location) }}
  {% endif %}
  {{ ui.filter_select("status", t("resources.status.title"), [("active", t("resources.status.active")), ("inactive", t("resources.status.inactive"))], query.status) }}
  {% endcall %}
  {% call(row) ui.table(table, [
    ("name", t("resources.fields.name")),
    ("location", t("resources.fields.location")),
    ("capacity", t("resources.fields.capacity")),
    (none, t("resources.administrators.title")),
    (none, t("resources.rules.title")),
  ], t("navigation.resources")) %}
  <td>
    <div class="resource-name">
      <span class="icon-tile tone-{{ 'brand' if row.active else 'neutral' }}">{{ parts.resource_icon(row) }}</span>
      <div>
        <a href="{{ url('resources', row.id) }}">{{ row.name }}</a>
        <p class="caption">{{ row.type }} · {{ t("resources.up_to", duration=format.duration(row.max_booking_minutes)) }}</p>
      </div>
    </div>
  </td>
  <td class="resource-location">{{ row.location or "" }}</td>
  <td>{{ format.number(row.capacity) if row.capacity }}</td>
  <td>
    {% if row.administrators %}
    {{ row.administrators|join(", ", attribute="display_name") }}
    {% elif row.active and row.approval == "manual" %}
    {{ ui.tag(t("resources.tags.no_administrator"), "danger") }}
    {% endif %}
  </td>
  <td>
    <div class="resource-tags">
      {{ ui.tag(t("resources.status.inactive"), "neutral") if not row.active }}
      {% if row.approval == "automatic" %}
      {{ ui.tag(t("resources.tags.instant"), "accent") }}
      {% else %}
      {{ ui.tag(t("resources.tags.instant_for_groups"), "accent") if row.automatic_groups }}
      {{ ui.tag(t("resources.tags.release")) if row.allow_release }}
      {% endif %}
      {{ ui.tag(t("resources.tags.check_in")) if row.check_in_minutes }}
      {{ ui.tag(t("resources.tags.groups_only")) if row.allowed_groups }}
      {{ ui.tag(t("resources.tags.quota")) if row.weekly_quota_minutes }}
    </div>
  </td>
  {% endcall %}
  {% else %}
  {% call ui.empty_state("view-grid-outline", t("resources.empty"), t("resources.empty_text")) %}
  {{ ui.link_button(t("resources.add"), url("resources", "new"), "primary", "plus") }}
  {{ ui.link_button(t("resources.import"), url("import"), icon_name="file-import-outline") }}
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
