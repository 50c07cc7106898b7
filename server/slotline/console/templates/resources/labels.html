{% extends "console_layout.html" %}
{% import "resources/macros.html" as parts with context %}

{% block overline %}<a href="{{ url('resources') }}">{{ t("navigation.resources") }}</a>{% endblock %}
{% block title %}{{ t("resources.labels.title") }}{% endblock %}
{% block actions %}
{{ ui.button(t("resources.labels.print"), "primary", "printer-outline", type="button", data_prints=true) if qr_codes }}
{% endblock %}

{% block content %}
{% if qr_codes is none %}
<section class="card">
  {{ ui.empty_state("qrcode", t("resources.labels.no_public_url"), t("resources.labels.no_public_url_text")) }}
</section>
{% elif not resources %}
<section class="card">
  {% call ui.empty_state("qrcode", t("resources.labels.empty"), t("resources.labels.empty_text")) %}
  {{ ui.link_button(t("navigation.resources"), url("resources")) }}
  {% endcall %}
</section>
{% else %}
<section class="card stack no-print">
  <p class="muted">{{ t("resources.labels.text") }} {{ t("resources.labels.sheet") }}</p>
  {% if locations and not query.resource_id %}
  <form class="filter-bar" action="{{ url('resources', 'labels') }}">
    {{ parts.location_filter(locations, query.location) }}
    {{ ui.button(t("resources.labels.show")) }}
  </form>
  {% endif %}
</section>
<div class="qr-sheet">
  {% for resource in resources %}{{ parts.qr_label(resource, qr_codes[resource.id]) }}{% endfor %}
</div>
{% endif %}
{% endblock %}
