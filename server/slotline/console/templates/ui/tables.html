{% from "ui/content.html" import button, empty_state, link_button with context %}
{% from "ui/forms.html" import select_control with context %}

{# A search field. The body of the call adds filters. #}
{% macro filter_bar(query, search_label) %}
<form class="filter-bar" role="search" action="{{ url(page_path.partition('?')[0]) }}">
  <div class="field search-field">
    <label for="filter-search">{{ search_label }}</label>
    <div>
      {{ icon("magnify") }}
      <input class="input" id="filter-search" type="search" name="search" value="{{ query.search }}" maxlength="200">
    </div>
  </div>
  {{ caller() if caller is defined }}
  {% if query.sort is defined and query.sort %}<input type="hidden" name="sort" value="{{ query.sort }}">{% endif %}
  {{ button(t("common.search")) }}
</form>
{% endmacro %}

{# `options` is a list of (value, label). "All" comes first. #}
{% macro filter_select(name, label, options, selected_value) %}
<div class="field">
  <label for="filter-{{ name }}">{{ label }}</label>
  {{ select_control({"id": "filter-" ~ name, "name": name}|attributes, [("", t("common.all"))] + options|list, selected_value) }}
</div>
{% endmacro %}

{% macro filter_date(name, label, value) %}
<div class="field">
  <label for="filter-{{ name }}">{{ label }}</label>
  <input class="input" id="filter-{{ name }}" type="date" name="{{ name }}" value="{{ value or '' }}" min="1970-01-01" max="2199-12-31">
</div>
{% endmacro %}

{# `columns` is a list of (sort name or none, label), or (sort name or none, label, class).
   The body of the call renders one row's cells. #}
{% macro table(table_page, columns, caption) %}
{% if table_page.rows %}
<div class="table-container">
  <table class="table">
    <caption class="visually-hidden">{{ caption }}</caption>
    <thead>
      <tr>
        {% for column in columns %}
        {% set name = column[0] %}
        {% set order = {name: "ascending", "-" ~ name: "descending"}.get(table_page.sort) %}
        <th scope="col"{{ {"class": column[2:]|first|default(none), "aria-sort": order}|attributes }}>
          {% if name %}
          <a href="{{ current_url(sort='-' ~ name if order == 'ascending' else name, page=none) }}">
            {{- column[1] }}{{ icon("arrow-up" if order == "ascending" else "arrow-down") if order -}}
          </a>
          {% else %}
          {{ column[1] }}
          {% endif %}
        </th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in table_page.rows %}
      <tr>{{ caller(row) }}</tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ pagination(table_page) }}
{% else %}
{{ no_match() }}
{% endif %}
{% endmacro %}

{# The header of a column of checkboxes. #}
{% macro select_all(label) %}
<input type="checkbox" data-selects-all aria-label="{{ label }}"><span class="visually-hidden">{{ label }}</span>
{% endmacro %}

{% macro no_match() %}
{% call empty_state("magnify", t("common.no_match"), t("common.no_match_text")) %}
{{ link_button(t("common.clear_filters"), url(page_path.partition("?")[0])) }}
{% endcall %}
{% endmacro %}

{% macro pagination(table_page) %}
{% if table_page.number > 1 or table_page.has_next %}
<nav class="pagination" aria-label="{{ t('common.pages') }}">
  <span class="caption">
    {{ t(
      "common.row_range" if table_page.is_count_exact else "common.row_range_of_more",
      first=format.number(table_page.offset + 1),
      last=format.number(table_page.offset + table_page.rows|length),
      total=format.number(table_page.total_count)
    ) }}
  </span>
  {{ link_button(t("common.previous"), current_url(page=table_page.number - 1), rel="prev") if table_page.number > 1 }}
  {{ link_button(t("common.next"), current_url(page=table_page.number + 1), rel="next") if table_page.has_next }}
</nav>
{% endif %}
{% endmacro %}
