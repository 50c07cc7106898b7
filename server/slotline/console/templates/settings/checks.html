{% extends "console_layout.html" %}
{% block overline %}<a href="{{ url('settings') }}">{{ t("navigation.settings") }}</a>{% endblock %}
{% block title %}{{ t("checks.title") }}{% endblock %}
{% block actions %}{{ ui.link_button(t("checks.again"), current_url(), icon_name="refresh") }}{% endblock %}

{% block content %}
{% set status_styles = {
  "ok": ("check-circle-outline", "success"),
  "warning": ("alert-outline", "warning"),
  "error": ("alert-circle-outline", "danger"),
} %}
<section class="card stack medium-width">
  {% if report %}
  <h2>{{ t("checks.checked_at", time=format.time(report.checked_at)) }}</h2>
  <ul class="list">
    {% for result in report.results %}
    {% set icon_name, tone = status_styles[result.status] %}
    <li class="list-item">
      <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
      <div class="list-item-text">
        <strong>{{ t("checks.names." ~ result.name) }}</strong>
        {% if result.status != "ok" %}<p>{{ t("checks.remedies." ~ result.name) }}</p>{% endif %}
        <p class="caption" lang="en">{{ result.detail }}</p>
      </div>
      {{ ui.tag(t("checks.status." ~ result.status), tone) }}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("clock-outline", t("checks.running"), t("checks.running_text")) }}
  {% endif %}
</section>
{% endblock %}
