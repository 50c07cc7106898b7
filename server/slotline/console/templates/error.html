{% extends "console_layout.html" if operator and not operator.must_change_password else "account/layout.html" %}
{% set kind = {404: "not_found", 500: "failed", 503: "unavailable"}.get(status_code, "refused") %}

{% block overline %}{{ t("errors.page.status", code=status_code) }}{% endblock %}
{% block title %}{{ t("errors.page." ~ kind) }}{% endblock %}

{% block content %}
{% set icons = {"not_found": "magnify", "unavailable": "cloud-off-outline"} %}
<div class="empty-state{{ ' card' if operator and not operator.must_change_password }}">
  <span class="icon-tile tone-{{ 'brand' if kind == 'not_found' else 'danger' }}">{{ icon(icons.get(kind, "alert-circle-outline")) }}</span>
  <p>{{ message }}</p>
  <div class="row">
    {% if status_code >= 500 %}
    {{ ui.link_button(t("errors.page.retry"), current_url(), "primary", data_reloads=true) }}
    {% elif kind == "refused" %}
    {{ ui.button(t("errors.page.back"), "primary", type="button", data_goes_back=true) }}
    {% endif %}
    {{ ui.link_button(t("errors.page.overview"), url()) }}
  </div>
</div>
{% endblock %}
