{% import "ui.html" as ui with context %}

{% macro suggestions(id, values) %}
<datalist id="{{ id }}">
  {% for value in values %}<option value="{{ value }}"></option>{% endfor %}
</datalist>
{% endmacro %}

{% macro detail_fields(form, choices) %}
<div class="fields">
  {{ ui.text_field(form, "name", t("resources.fields.name"), required=true, maxlength=100, autocomplete="off") }}
  {{ ui.text_field(form, "type", t("resources.fields.type"), hint=t("resources.fields.type_hint"), required=true, maxlength=50, list="types") }}
</div>
{{ ui.textarea(form, "description", t("resources.fields.description"), maxlength=2000) }}
<div class="fields">
  {{ ui.text_field(form, "location", t("resources.fields.location"), hint=t("resources.fields.location_hint"), maxlength=100, list="locations") }}
  {{ ui.text_field(form, "capacity", t("resources.fields.capacity"), "number", t("resources.fields.capacity_hint"), min=1) }}
  {{ ui.text_field(form, "max_booking_minutes", t("resources.fields.max_booking_minutes"), "number", t("resources.fields.max_booking_hint"), required=true, min=1) }}
</div>
{{ icon_picker(form, choices.icons) }}
{{ suggestions("types", choices.types) }}
{{ suggestions("locations", choices.locations) }}
{% endmacro %}

{% macro icon_picker(form, icon_names) %}
{% set selected_name = form.get_value("icon") %}
<fieldset class="field" aria-describedby="{{ form.build_field_id('icon') }}-messages">
  <legend>{{ t("resources.fields.icon") }}</legend>
  <div class="icon-picker">
    <label>
      <input class="visually-hidden" type="radio" name="icon" value=""{% if not selected_name %} checked{% endif %}>
      {{ t("resources.fields.icon_by_type") }}
    </label>
    {% for name in icon_names %}
    <label title="{{ t('resources.icons.' ~ name) }}">
      <input class="visually-hidden" type="radio" name="icon" value="{{ name }}"{% if name == selected_name %} checked{% endif %}>
      {{ icon(name) }}<span class="visually-hidden">{{ t("resources.icons." ~ name) }}</span>
    </label>
    {% endfor %}
  </div>
  {{ ui.field_messages(form, "icon", options=t.list_options("resources.icons", icon_names)) }}
</fieldset>
{% endmacro %}

{% macro resource_icon(resource) %}
{% set icons_by_type = {
  "room": "door-open", "sală": "door-open",
  "vehicle": "car-outline", "vehicul": "car-outline",
  "equipment": "projector", "echipament": "projector",
} %}
{{ icon(resource.icon or icons_by_type.get(resource.type|lower, "cube-outline")) }}
{% endmacro %}

{% macro photo(resource) %}
<img class="resource-photo" src="{{ url('resources', resource.id, 'photo', v=resource.photo_id) }}" alt="{{ t('resources.photo.alt', name=resource.name) }}">
{% endmacro %}

{% macro affected_list(affected, shows_resource=false, max_count=20) %}
<ul class="list">
  {% for item in affected[:max_count] %}
  {% set title %}<a href="{{ url('reservations', item.id) }}">{{ item.user_display_name }}</a>{{ " · " ~ item.resource_name if shows_resource }}{% endset %}
  {% call ui.list_item("calendar-clock-outline", title, format.period(item.start, item.end)) %}
  {{ ui.status_tag(item.status) }}
  {% endcall %}
  {% endfor %}
</ul>
{% if affected|length > max_count %}
<p class="muted">{{ t("resources.more_reservations", count=affected|length - max_count) }}</p>
{% endif %}
{% endmacro %}

{% macro qr_label(resource, qr_code) %}
<figure class="qr-label">
  <div role="img" aria-label="{{ t('resources.labels.code', name=resource.name) }}">{{ qr_code }}</div>
  <figcaption>
    <strong>{{ resource.name }}</strong>
    {% if resource.location %}<span>{{ resource.location }}</span>{% endif %}
    <span class="qr-label-instruction">{{ t("resources.labels.scan_to_check_in" if resource.check_in_minutes else "resources.labels.scan") }}</span>
    <span class="qr-label-brand">{{ icon("chart-timeline") }}Slotline</span>
  </figcaption>
</figure>
{% endmacro %}

{% macro rule_form_actions() %}
<div class="row">
  {{ ui.button(t("common.save"), "primary") }}
  <p class="caption">{{ t("resources.existing_stay") }}</p>
</div>
{% endmacro %}

{% macro location_filter(locations, selected_location) %}
{% set options = [] %}
{% for location in locations %}{% do options.append((location, location)) %}{% endfor %}
{{ ui.filter_select("location", t("resources.fields.location"), options, selected_location) }}
{% endmacro %}

{% macro blackout_facts(blackout) %}
<dl class="facts">
  <dt>{{ t("resources.blackouts.period") }}</dt>
  <dd>{{ format.period(blackout.start, blackout.end) }}</dd>
  <dt>{{ t("resources.blackouts.reason") }}</dt>
  <dd>{{ blackout.reason }}</dd>
</dl>
{% endmacro %}
