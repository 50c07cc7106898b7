{% set tones = {"new": "success", "changed": "brand", "unchanged": "neutral", "error": "danger"} %}
{% set row_count = counts.values()|sum %}
<section class="card stack">
  <div class="card-header">
    <h2>{{ t("imports.check.rows", count=row_count) }}</h2>
    <nav class="import-counts" aria-label="{{ t('imports.check.filter') }}">
      {% for result, count in counts.items() if count %}
      {% set is_current = result == query.result %}
      <a href="{{ current_url(result=none if is_current else result, page=none) }}"{% if is_current %} aria-current="true"{% endif %}>
        {{ ui.tag(t("imports.counts." ~ result, count=count), tones[result]) }}
      </a>
      {% endfor %}
    </nav>
  </div>
  {% if not row_count %}
  {{ ui.empty_state("file-table-outline", t("imports.check.empty"), t("imports.check.empty_text")) }}
  {% elif preview.rows %}
  {% set columns = [(none, t("imports.check.line" if source.format == "calendar" else "imports.check.row"))] %}
  {% for column in preview_columns %}{{ columns.append((none, t("imports.columns." ~ column))) or "" }}{% endfor %}
  <div class="import-rows stack">
    {% call(row) ui.table(preview, columns + [(none, t("imports.check.result"))], t("imports.check.caption")) %}
    <td>{{ row.number }}</td>
    {% for cell in row.cells %}
    <td{% if cell.is_invalid %} class="import-invalid"{% endif %}>
      {%- if cell.previous_text is none %}{{ cell.text or ("–" if cell.is_invalid) }}{% else %}
      {% if cell.previous_text %}<del>{{ cell.previous_text }}</del>{% endif %}
      <ins>{{ cell.text }}</ins>
      {% endif -%}
    </td>
    {% endfor %}
    <td class="import-result">
      {% for message in row.messages or [t("imports.results." ~ row.result)] %}{{ ui.tag(message, tones[row.result]) }}{% endfor %}
    </td>
    {% endcall %}
  </div>
  {% else %}
  {% call ui.empty_state("magnify", t("common.no_match")) %}
  {{ ui.link_button(t("common.clear_filters"), current_url(result=none, page=none)) }}
  {% endcall %}
  {% endif %}
</section>
