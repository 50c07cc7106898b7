{% extends "resources/layout.html" %}
{% set tab = "blackouts" %}

{% block tab_content %}
<div class="grid align-start">
  <section class="card stack">
    {% if blackouts %}
    <h2>{{ t("resources.blackouts.upcoming") }}</h2>
    <ul class="list">
      {% for blackout in blackouts %}
      {% call ui.list_item("calendar-remove-outline", blackout.reason, format.period(blackout.start, blackout.end), "warning" if blackout.start <= now else "neutral") %}
      {{ ui.tag(t("resources.blackouts.now"), "warning") if blackout.start <= now }}
      {{ ui.link_button(t("resources.blackouts.open"), url("resources", resource.id, "blackouts", blackout.id)) }}
      {% endcall %}
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty_state("calendar-check-outline", t("resources.blackouts.empty"), t("resources.blackouts.empty_text")) }}
    {% endif %}
  </section>

  {% call(form) ui.form(url("resources", resource.id, "blackouts"), {"reservation_ids": []}, class="card") %}
  <h2>{{ t("resources.blackouts.add") }}</h2>
  <div class="fields">
    {{ ui.text_field(form, "start", t("resources.blackouts.start"), "datetime-local", t("resources.blackouts.time_zone", time_zone=organisation.time_zone.key), required=true) }}
    {{ ui.text_field(form, "end", t("resources.blackouts.end"), "datetime-local", required=true) }}
  </div>
  {{ ui.text_field(form, "reason", t("resources.blackouts.reason"), hint=t("resources.blackouts.reason_hint"), required=true, maxlength=200) }}
  {{ ui.checkbox(form, "all_resources", t("resources.blackouts.all_resources"), t("resources.blackouts.all_resources_hint")) }}
  {{ ui.form_actions(t("resources.blackouts.submit")) }}
  {% endcall %}
</div>
{% endblock %}
