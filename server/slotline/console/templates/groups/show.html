{% extends "console_layout.html" %}
{% import "groups/parts.html" as groups with context %}
{% block overline %}{{ groups.breadcrumb() }}{% endblock %}
{% block title %}{{ group.name }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("common.delete"), url("groups", group.id, "delete"), "danger", "delete-outline") }}
{{ ui.link_button(t("groups.add_people"), url("groups", group.id, "add"), "primary", "account-plus-outline") }}
{% endblock %}

{% block content %}
<div class="profile">
  <section class="card stack">
    {% if group.member_count %}
    <h2>{{ t("groups.member_count", count=group.member_count) }}</h2>
    {{ groups.selection_table(url("groups", group.id, "remove"), t("groups.members"), t("groups.remove_selected"), "danger", t("groups.remove_hint")) }}
    {% else %}
    {% call ui.empty_state("account-multiple-outline", t("groups.no_members")) %}
    {{ ui.link_button(t("groups.add_people"), url("groups", group.id, "add"), icon_name="account-plus-outline") }}
    {% endcall %}
    {% endif %}
  </section>
  <div class="stack">
    <section class="card stack">
      <h2>{{ t("navigation.resources") }}</h2>
      {% if rules %}{{ groups.rule_list(rules) }}{% else %}<p class="muted">{{ t("groups.no_rules") }}</p>{% endif %}
    </section>
    {% call(form) ui.form(url("groups", group.id), {"name": group.name}, class="card") %}
    {{ ui.text_field(form, "name", t("groups.name"), required=true, maxlength=100, autocomplete="off") }}
    {{ ui.form_actions(t("groups.rename"), variant="secondary") }}
    {% endcall %}
  </div>
</div>
{% endblock %}
