{% extends "resources/layout.html" %}
{% import "resources/macros.html" as parts with context %}
{% set tab = "sharing" %}

{% block tab_content %}
<div class="grid align-start">
  <section class="card stack">
    <h2>{{ t("resources.labels.single") }}</h2>
    <p class="muted">{{ t("resources.labels.text") }}</p>
    {% if qr_codes is none %}
    {{ ui.notice(t("resources.labels.no_public_url_text"), "warning") }}
    {% else %}
    {{ parts.qr_label(resource, qr_codes[resource.id]) }}
    <div class="row">{{ ui.link_button(t("resources.labels.print_one"), url("resources", "labels", resourceId=resource.id), icon_name="printer-outline") }}</div>
    {% endif %}
  </section>

  <section class="card stack">
    <div class="card-header">
      <h2>{{ t("resources.feed.title") }}</h2>
      {{ ui.tag(t("resources.feed.on"), "success") if resource.has_calendar_feed else ui.tag(t("resources.feed.off"), "neutral") }}
    </div>
    <p class="muted">{{ t("resources.feed.text") }}</p>
    {% if resource.has_calendar_feed %}
    {{ ui.notice(t("resources.feed.exists")) }}
    <div class="row">{{ ui.link_button(t("resources.feed.revoke"), url("resources", resource.id, "feed", "revoke"), "danger", "link-variant-off") }}</div>
    {% else %}
    {% call(form) ui.form(url("resources", resource.id, "feed"), {"has_calendar_feed": false}, class="row") %}
    {{ ui.button(t("resources.feed.create"), "primary", "link-variant") }}
    {% endcall %}
    {% endif %}
  </section>
</div>
{% endblock %}
