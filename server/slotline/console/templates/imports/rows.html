{% macro cell_value(cell) %}
<div class="import-value">
{% if cell.is_invalid %}<span class="import-invalid">{{ cell.text or "–" }}</span>
{% elif cell.previous_text is none %}{{ cell.text }}
{% else %}{% if cell.previous_text %}<del>{{ cell.previous_text }}</del> {% endif %}<ins>{{ cell.text }}</ins>{% endif %}
</div>
{% endmacro %}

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
  {# Many columns would hide changes outside the window, so all but the first then share a cell. #}
  {% set column_count = preview_columns|length if preview_columns|length <= 6 else 1 %}
  {% set has_details = column_count < preview_columns|length %}
  {% set columns = [(none, t("imports.check.line" if source.format == "calendar" else "imports.check.row"))] %}
  {% for column in preview_columns[:column_count] %}{% do columns.append((none, t("imports.columns." ~ column))) %}{% endfor %}
  {% if has_details %}{% do columns.append((none, t("imports.check.details"))) %}{% endif %}
  <div class="import-rows stack">
    {% call(row) ui.table(preview, columns + [(none, t("imports.check.result"))], t("imports.check.caption")) %}
    <td data-prefix="{{ columns[0][1] }}">{{ row.number }}</td>
    {% for cell in row.cells[:column_count] %}<td>{{ cell_value(cell) }}</td>{% endfor %}
    {% if has_details %}
    <td>
      <dl class="import-details">
        {% for cell in row.cells[1:] if cell.previous_text is not none or cell.is_invalid or (cell.text and row.result == "new") %}
        <div><dt class="caption">{{ t("imports.columns." ~ cell.column) }}</dt><dd>{{ cell_value(cell) }}</dd></div>
        {% endfor %}
      </dl>
    </td>
    {% endif %}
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
