{% extends "resources/layout.html" %}
{% import "resources/macros.html" as parts with context %}
{% set tab = "rules" %}

{% block tab_content %}
{% call(form) ui.form(url("resources", resource.id, "rules"), values) %}
<div class="grid">
  <section class="card stack">
    <h2>{{ t("resources.rules.booking") }}</h2>
    {{ ui.radio_group(form, "approval", t("resources.rules.approval"), [
      ("manual", t("resources.rules.manual"), t("resources.rules.manual_hint")),
      ("automatic", t("resources.rules.automatic"), t("resources.rules.automatic_hint")),
    ]) }}
    {{ ui.checkbox(form, "allow_release", t("resources.rules.allow_release"), t("resources.rules.allow_release_hint")) }}
    {{ ui.text_field(form, "check_in_minutes", t("resources.rules.check_in_minutes"), "number", t("resources.rules.check_in_hint"), min=0, placeholder=t("resources.rules.off")) }}
  </section>

  <section class="card stack">
    <h2>{{ t("resources.rules.limits") }}</h2>
    {{ ui.text_field(form, "buffer_minutes", t("resources.rules.buffer_minutes"), "number", t("resources.rules.buffer_hint"), min=0, placeholder="0") }}
    {{ ui.text_field(form, "max_advance_days", t("resources.rules.max_advance_days"), "number", t("resources.rules.max_advance_hint"), min=0, placeholder=t("resources.rules.no_limit")) }}
    {{ ui.text_field(form, "weekly_quota_minutes", t("resources.rules.weekly_quota_minutes"), "number", t("resources.rules.weekly_quota_hint"), min=0, placeholder=t("resources.rules.no_limit")) }}
  </section>
</div>

<section class="card stack">
  <div class="card-header">
    <h2>{{ t("navigation.groups") }}</h2>
    <a href="{{ url('groups') }}">{{ t("resources.rules.open_groups") }}</a>
  </div>
  {% if groups %}
  {% set options = [] %}
  {% for group in groups %}
  {% do options.append((group.name, group.name, t("resources.rules.member_count", count=group.member_count))) %}
  {% endfor %}
  <div class="grid resource-groups">
    {{ ui.checkbox_group(form, "allowed_groups", t("resources.rules.allowed_groups"), options, t("resources.rules.allowed_groups_hint")) }}
    {{ ui.checkbox_group(form, "automatic_groups", t("resources.rules.automatic_groups"), options, t("resources.rules.automatic_groups_hint")) }}
  </div>
  {% else %}
  <p class="muted">{{ t("resources.rules.no_groups") }}</p>
  {% endif %}
</section>

{{ parts.rule_form_actions() }}
{% endcall %}
{% endblock %}
