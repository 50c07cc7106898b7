{% extends "console_layout.html" %}
{% block overline %}{{ t("imports.step", number=2) }}{% endblock %}
{% block title %}{{ t("imports.check.title", name=source.file_name) }}{% endblock %}

{% block content %}
{% from "imports/parts.html" import choice_field, progress_notice with context %}
{% set shows_columns = column_choices and source.format != "calendar" %}
{% if source.format != "calendar" or query.kind == "reservations" %}
<form class="card stack" action="{{ url('import', 'check') }}" data-import-choices data-shows-progress>
  <input type="hidden" name="kind" value="{{ query.kind }}">
  <h2>{{ t("imports.check.columns" if shows_columns else "imports.check.options") }}</h2>
  {% if shows_columns %}
  <div class="import-fields">
    {% for title, column in column_choices %}
    {{ choice_field("column-" ~ loop.index, "column", title, column_options, column, is_ignored=column == column_options[0][0]) }}
    {% endfor %}
  </div>
  {% endif %}
  <div class="import-fields import-options">
    {% if source.format == "csv" %}
    {{ choice_field("encoding", "encoding", t("imports.check.encoding"), encoding_options, query.encoding) }}
    {% endif %}
    {% if query.kind == "users" %}
    {{ choice_field("language", "defaultLanguage", t("imports.check.default_language"), t.list_options("languages", languages), query.default_language) }}
    {% elif query.kind == "reservations" %}
    {{ choice_field("resource", "resourceId", t("imports.check.resource"), [("", t("imports.check.from_file"))] + resource_options, query.resource_id) }}
    {{ choice_field("owner", "defaultOwnerId", t("imports.check.default_owner"), [("", t("imports.check.nobody"))] + owner_options, query.default_owner_id) }}
    {% if source.format != "calendar" %}
    {{ choice_field("date-order", "dateOrder", t("imports.check.date_order"), [
      ("", t("imports.date_orders.unknown")),
      ("day-first", t("imports.date_orders.day_first")),
      ("month-first", t("imports.date_orders.month_first")),
    ], query.date_order) }}
    {% endif %}
    {% endif %}
    {{ ui.button(t("imports.check.update"), icon_name="refresh") }}
  </div>
</form>
{% endif %}

{% if not file_error %}
{% for warning in warnings %}{{ ui.notice(warning, "warning") }}{% endfor %}
{% include "imports/rows.html" %}
{% endif %}

{% set has_changes = not file_error and counts.new + counts.changed > 0 %}
{% set is_ready = has_changes and not counts.error %}
{% call(form) ui.form(current_url(), class="import-actions", data_shows_progress=true) %}
<input type="hidden" name="digest" value="{{ digest if is_ready }}">
{% if file_error %}
{{ ui.notice(file_error, "danger", role="alert") }}
{% elif counts.error %}
{{ ui.notice(t("imports.check.too_many_errors" if plan.has_too_many_errors else "imports.check.blocked", count=counts.error, number=plan.invalid_rows[0].number), "danger", role="alert") }}
{% elif not has_changes %}
{{ ui.notice(t("imports.check.nothing_to_do" if counts.unchanged else "imports.check.no_rows")) }}
{% else %}
{{ ui.notice(t("imports.check.ready"), data_import_notice=true, data_outdated_text=t("imports.check.outdated")) }}
{% endif %}
<div class="row">
  {{ ui.link_button(t("imports.check.upload_again"), url("import", kind=query.kind)) }}
  {% if query.kind == "users" and not file_error and counts.new %}
  {{ ui.button(t("imports.check.import_with_passwords"), "secondary" if can_invite else "primary", disabled=not is_ready) }}
  {% if can_invite %}
  {{ ui.button(t("imports.check.import_and_invite"), "primary", name="access", value="invitation", disabled=not is_ready) }}
  {% endif %}
  {% else %}
  {{ ui.button(t("imports.check.import"), "primary", disabled=not is_ready) }}
  {% endif %}
</div>
{% endcall %}
{{ progress_notice() }}
{% endblock %}
