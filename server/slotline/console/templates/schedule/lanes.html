{% set ROW_HEIGHT = 36 %}

{% macro render_block(block, row_count) %}
{% set entry = block.entry %}
{% set height = ROW_HEIGHT * (row_count if entry.kind == "hours" else 1) %}
<foreignObject x="{{ block.left_percent }}%" y="{{ block.row_index * ROW_HEIGHT }}" width="{{ block.width_percent }}%" height="{{ height }}">
  {% if entry.kind == "hours" %}
  <div class="lane-block lane-closed" title="{{ t('schedule.closed') }}, {{ format.time(entry.start) }}–{{ format.time(entry.end) }}"></div>
  {% elif entry.kind == "blackout" %}
  {% set text = t("schedule.blackout", reason=entry.text) %}
  <div class="lane-block lane-closed" title="{{ text }}, {{ format.period(entry.start, entry.end) }}"><span>{{ text }}</span></div>
  {% else %}
  {% set text = entry.owner_name ~ (" · " ~ entry.text if entry.text else "") %}
  {% set label %}{{ text }}, {{ format.period(entry.start, entry.end) }}, {{ t("common.status." ~ entry.kind) }}{% endset %}
  <a class="lane-block lane-{{ entry.kind }}" href="{{ url('reservations', entry.reservation_id) }}" title="{{ label }}" aria-label="{{ label }}">
    {% set first_name, space, remainder = text.partition(" ") %}
    <span>{{ first_name }}<span class="lane-detail">{{ space ~ remainder }}</span></span>
  </a>
  {% endif %}
</foreignObject>
{% endmacro %}

{# The body of the call renders a lane's name. #}
{% macro lanes(layout) %}
<div class="lanes">
  <div class="lane-axis" aria-hidden="true">
    {% for hour in layout.hours %}<span>{{ "%02d"|format(hour) }}</span>{% endfor %}
  </div>
  <ul>
    {% for item in layout.lanes %}
    <li class="lane">
      <div class="lane-name">
        {{ caller(item.lane) }}
        {% if item.omitted_count %}
        <a class="caption" href="{{ url('reservations', resourceId=item.lane.resource_id, firstDay=item.lane.day, lastDay=item.lane.day) }}">{{ t("schedule.more", count=item.omitted_count) }}</a>
        {% endif %}
      </div>
      <svg class="lane-track" width="100%" height="{{ item.row_count * ROW_HEIGHT }}" role="presentation">
        {% for hour in layout.hours[1:-1] %}
        {% set x = (100 * loop.index / (loop.length + 1))|round(2) %}
        <line class="lane-tick" x1="{{ x }}%" x2="{{ x }}%" y2="100%"/>
        {% endfor %}
        {% for block in item.blocks|sort(attribute="left_percent") if block.entry.kind == "hours" %}{{ render_block(block, item.row_count) }}{% endfor %}
        {% for block in item.blocks|sort(attribute="left_percent") if block.entry.kind != "hours" %}{{ render_block(block, item.row_count) }}{% endfor %}
        {% if item.now_percent %}
        <line class="lane-now" x1="{{ item.now_percent }}%" x2="{{ item.now_percent }}%" y1="-3" y2="{{ item.row_count * ROW_HEIGHT + 3 }}"/>
        {% endif %}
      </svg>
    </li>
    {% endfor %}
  </ul>
</div>
{% endmacro %}

{% macro legend() %}
<ul class="lane-legend caption">
  <li><span class="lane-approved"></span>{{ t("common.status.approved") }}</li>
  <li><span class="lane-pending"></span>{{ t("common.status.pending") }}</li>
  <li><span class="lane-closed"></span>{{ t("schedule.closed") }}</li>
  <li>{{ t("common.times_in", zone=organisation.time_zone) }}</li>
</ul>
{% endmacro %}

{# `unit` is "day" or "week". #}
{% macro step_buttons(day, step, unit) %}
{{ ui.link_button(icon("chevron-left"), current_url(day=day - step), aria_label=t("schedule.previous_" ~ unit)) }}
{{ ui.link_button(t("schedule.this_" ~ unit), current_url(day=none)) }}
{{ ui.link_button(icon("chevron-right"), current_url(day=day + step), aria_label=t("schedule.next_" ~ unit)) }}
{% endmacro %}
