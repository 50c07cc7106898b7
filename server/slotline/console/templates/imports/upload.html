{% extends "console_layout.html" %}
{% block overline %}{{ t("imports.step", number=1) }}{% endblock %}
{% block title %}{{ t("imports.upload.title") }}{% endblock %}
{% block actions %}
{{ ui.link_button(t("imports." ~ kind ~ ".export"), url("import", "export", kind=kind), icon_name="download") }}
{% endblock %}

{% block content %}
{% from "imports/parts.html" import progress_notice with context %}
{% set tabs = [] %}
{% for name in kinds %}{% do tabs.append((t("imports." ~ name ~ ".tab"), url("import", kind=name), name == kind)) %}{% endfor %}
{{ ui.tabs(tabs, t("imports.upload.kinds")) }}

<div class="grid">
  {% call(form) ui.form(url("import", kind=kind), class="card", multipart=true, data_shows_progress=true) %}
  <h2>{{ t("imports." ~ kind ~ ".heading") }}</h2>
  <div class="import-file">
    <span class="icon-tile tone-brand">{{ icon("upload") }}</span>
    {{ ui.file_field(
      form, "file", t("imports." ~ kind ~ ".file"),
      hint=t("imports.upload.limits", megabytes=max_megabytes, rows=format.number(max_row_count)),
      max_bytes=max_megabytes * 1048576,
      required=true,
      accept=".xlsx,.xls,.csv,.tsv,.txt" ~ (",.ics" if kind == "reservations" else "")
    ) }}
  </div>
  <p class="muted">{{ t("imports.upload.safety") }}</p>
  {{ ui.form_actions(t("imports.upload.submit")) }}
  {% endcall %}

  <section class="card stack">
    <h2>{{ t("imports.upload.help") }}</h2>
    <ul class="list">
      {% for name, icon_name in [("columns", "file-table-outline"), ("sources", "file-import-outline"), ("repeat", "refresh")] %}
      {% set key = "imports." ~ kind ~ "." ~ name %}
      {{ ui.list_item(icon_name, t(key ~ "_title"), t(key, zone=organisation.time_zone.key)) }}
      {% endfor %}
    </ul>
  </section>
</div>
{{ progress_notice() }}
{% endblock %}
