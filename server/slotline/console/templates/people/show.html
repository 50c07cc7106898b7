{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% set user = profile.user %}
{% block overline %}{{ people.breadcrumb() }}{% endblock %}
{% block title %}{{ user.display_name }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("navigation.reservations"), url("reservations", userId=user.id), icon_name="calendar-month-outline") }}
{% if user.active %}
{{ ui.link_button(t("people.deactivate.action"), url("people", user.id, "deactivate"), "danger", "account-off-outline") }}
{% else %}
{% call(form) ui.form(url("people", user.id, "activate")) %}{{ ui.button(t("people.activate"), "primary", "account-check-outline") }}{% endcall %}
{% endif %}
{% endblock %}

{% block content %}
{% if not user.active %}
{{ ui.notice(t("people.is_deactivated_by_directory" if profile.is_deactivated_by_directory else "people.is_deactivated"), "warning") }}
{% endif %}
<div class="profile">
  {% set values = {
    "display_name": user.display_name,
    "username": user.username,
    "email": user.email,
    "language": user.language,
    "role": user.role,
    "is_operator": user.is_operator,
    "group_ids": group_ids,
  } %}
  {% call(form) ui.form(url("people", user.id), values, class="card") %}
  <div class="card-header"><h2>{{ t("people.details") }}</h2>{{ people.status_tag(profile.status) }}</div>
  {{ ui.notice(t("people.directory_fields")) if user.is_directory_user }}
  {{ people.account_fields(form, group_options, t("people.role_hints.only_admin", resources=solely_administered|join(", ")) if solely_administered) }}
  {{ ui.form_actions(t("common.save")) }}
  {% endcall %}

  <div class="stack">
    {% if user.active %}{% include "people/sign_in_card.html" %}{% endif %}
    {% if user.role == "admin" %}
    <section class="card stack">
      <h2>{{ t("people.reviews") }}</h2>
      {% if profile.resources %}
      <ul class="list">
        {% for id, name in profile.resources %}
        {% set is_alone = name in solely_administered %}
        {% call ui.list_item("shield-account-outline", name, t("people.only_administrator") if is_alone, "accent" if is_alone else "brand") %}
        {{ ui.link_button(t("common.open"), url("resources", id, "administrators"), aria_label=t("common.open") ~ ": " ~ name) }}
        {% endcall %}
        {% endfor %}
      </ul>
      {% else %}
      <p class="muted">{{ t("people.reviews_nothing") }}</p>
      <div class="row">{{ ui.link_button(t("navigation.resources"), url("resources")) }}</div>
      {% endif %}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
