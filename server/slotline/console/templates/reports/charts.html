{# `minutes` is the result of load_busiest_hours. It is a table, so its figures can be read out.
   It covers 08 to 18 on working days, and widens to the hours and days that have notable use. #}
{% macro heat_map(minutes, shows_figures=false) %}
{% set peak = minutes|map("max")|max %}
{% set threshold = 1 if shows_figures else [peak / 4, 1]|max %}
{% set used_hours = [8, 17] %}
{% for hour in range(24) if minutes|map(attribute=hour)|max >= threshold %}{% do used_hours.append(hour) %}{% endfor %}
{% set hours = range(used_hours|min, used_hours|max + 1) %}
{% set day_count = 7 if minutes[5:]|map("max")|max >= threshold else 5 %}
<div class="heat-map{{ ' heat-map-figures' if shows_figures }}"{% if shows_figures %} tabindex="0" role="region" aria-label="{{ t('reports.hours.caption') }}"{% endif %}>
  <table>
    <caption class="visually-hidden">{{ t("reports.hours.caption") }}</caption>
    <colgroup><col></colgroup>
    <thead>
      <tr>
        <td></td>
        {% for hour in hours %}
        <th scope="col"><span{% if not shows_figures and hour is odd %} class="visually-hidden"{% endif %}>{{ "%02d"|format(hour) }}</span></th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for day_minutes in minutes[:day_count] %}
      <tr>
        <th scope="row">{{ format.weekday(loop.index, is_short=true) }}</th>
        {% for hour in hours %}
        {% set level = (6 * day_minutes[hour] / peak)|round(0, "ceil")|int if peak else 0 %}
        {% set used = day_minutes[hour] / 60 %}
        {% set figure = format.number(used|round if used >= 10 else used) %}
        <td class="heat-level-{{ level }}" title="{{ t('reports.hour_count', hours=figure) }}"><span{% if not shows_figures or not level %} class="visually-hidden"{% endif %}>{{ figure }}</span></td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{% macro figure(value, unit) -%}
{% if value is none %}–
{%- elif unit == "ratio" %}{{ format.percent(value) }}
{%- elif unit == "hours" %}{{ t("reports.hour_count", hours=format.number(value)) }}
{%- elif unit == "minutes" %}{{ format.duration(value - value % 60 if value >= 24 * 60 else value) }}
{%- else %}{{ format.number(value) }}{% endif %}
{%- endmacro %}

{# A ratio is drawn against 100%, and any other unit against the first of `rows`. #}
{% macro bar_chart(rows, column, unit) %}
{% set full_value = 1 if unit == "ratio" else rows[0].figures[column] %}
<ol class="bar-chart">
  {% for row in rows %}
  <li>
    <span>{{ row.name }}</span>
    <svg aria-hidden="true"><rect width="{{ (100 * row.figures[column] / full_value)|round(1) }}%" height="100%" rx="7"/></svg>
    <strong>{{ figure(row.figures[column], unit) }}</strong>
  </li>
  {% endfor %}
</ol>
{% endmacro %}
