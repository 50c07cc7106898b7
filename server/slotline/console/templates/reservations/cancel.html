{% extends "confirm_layout.html" %}
{% set list_url = url("reservations", **filters) %}
{% set count = reservations|length %}
{% set is_possible = 0 < count <= max_count %}
{% set MAX_LISTED_COUNT = 50 %}

{% block overline %}<a href="{{ list_url }}">{{ t("navigation.reservations") }}</a>{% endblock %}
{% block title %}{{ t("reservations.cancel.title", count=count) if is_possible else t("reservations.cancel.heading") }}{% endblock %}

{% block effects %}
{% if is_possible %}
<p>{{ t("reservations.cancel.effect", count=reservations|map(attribute="user_id")|unique|list|length) }}</p>
<ul class="list">
  {% for item in reservations[:MAX_LISTED_COUNT] %}
  {% call ui.list_item("calendar-remove-outline", item.resource_name ~ " · " ~ item.user_display_name, format.period(item.start, item.end), "danger") %}
  {{ ui.status_tag(item.status) }}
  {% endcall %}
  {% endfor %}
</ul>
{% if count > MAX_LISTED_COUNT %}
<p class="muted">{{ t("reservations.cancel.unlisted", count=count - MAX_LISTED_COUNT, last_day=format.date(reservations[-1].start)) }}</p>
{% endif %}
{% else %}
{% set key = "reservations.cancel." ~ ("too_many" if count else "nothing") %}
{% call ui.empty_state("calendar-blank-outline", t(key), t(key ~ "_text", limit=format.number(max_count))) %}
{{ ui.link_button(t("reservations.cancel.back"), list_url) }}
{% endcall %}
{% endif %}
{% endblock %}

{% block confirmation %}
{% if is_possible %}
{% call(form) ui.form(current_url(), {"versions": versions}) %}
{{ ui.text_field(form, "reason", t("reservations.cancel.reason"), hint=t("reservations.cancel.reason_hint"), required=true, maxlength=max_reason_length, autocomplete="off") }}
<div class="row form-actions">
  {{ ui.button(t("reservations.cancel.confirm", count=count), "destructive") }}
  {{ ui.link_button(t("common.back"), list_url, "plain") }}
</div>
{% endcall %}
{% endif %}
{% endblock %}
