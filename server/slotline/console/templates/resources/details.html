{% extends "resources/layout.html" %}
{% import "resources/macros.html" as parts with context %}
{% set tab = "details" %}

{% block tab_content %}
<div class="resource-columns">
  {% call(form) ui.form(url("resources", resource.id), values, class="card") %}
  {{ parts.detail_fields(form, choices) }}
  {{ ui.form_actions(t("common.save")) }}
  {% endcall %}

  <div class="stack">
    {% call(form) ui.form(url("resources", resource.id, "photo"), {"photo_id": resource.photo_id}, class="card", multipart=true) %}
    <h2>{{ t("resources.photo.title") }}</h2>
    {% if resource.photo_id %}
    {{ parts.photo(resource) }}
    {% else %}
    <div class="resource-photo tone-brand">{{ parts.resource_icon(resource) }}</div>
    {% endif %}
    {{ ui.file_field(form, "file", t("resources.photo.file"), t("resources.photo.hint"), max_photo_bytes, accept="image/jpeg,image/png,image/webp", required=true) }}
    <div class="row">
      {{ ui.button(t("resources.photo.upload"), icon_name="upload") }}
      {{ ui.link_button(t("common.remove"), url("resources", resource.id, "photo", "remove"), "plain") if resource.photo_id }}
    </div>
    {% endcall %}

    <section class="card stack">
      <div class="card-header">
        <h2>{{ t("resources.status.title") }}</h2>
        {{ ui.tag(t("resources.status.active"), "success") if resource.active else ui.tag(t("resources.status.inactive"), "neutral") }}
      </div>
      <p class="muted">{{ t("resources.status.active_text" if resource.active else "resources.status.inactive_text") }}</p>
      {% if resource.active %}
      <div class="row">{{ ui.link_button(t("resources.deactivate"), url("resources", resource.id, "deactivate"), "danger") }}</div>
      {% else %}
      {% call(form) ui.form(url("resources", resource.id, "activate"), class="row") %}
      {{ ui.button(t("resources.activate")) }}
      {% endcall %}
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
