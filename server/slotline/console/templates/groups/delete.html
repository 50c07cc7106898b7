{% extends "confirm_layout.html" %}
{% import "groups/parts.html" as groups with context %}
{% block overline %}{{ groups.breadcrumb(group) }}{% endblock %}
{% block title %}{{ t("groups.delete.title", name=group.name) }}{% endblock %}

{% block effects %}
{% if rules %}
{{ ui.notice(t("groups.delete.in_use"), "warning") }}
{{ groups.rule_list(rules) }}
{% else %}
<ul class="list">
  {{ ui.list_item("account-group-outline", t("groups.member_count", count=group.member_count), t("groups.delete.members_text")) }}
  {{ ui.list_item("chart-bar", t("groups.delete.reports"), t("groups.delete.reports_text"), "warning") }}
</ul>
{% endif %}
{% endblock %}

{% block confirmation %}
{% if rules %}
<div class="row">{{ ui.link_button(t("common.back"), url("groups", group.id)) }}</div>
{% else %}
{% call(form) ui.form(url("groups", group.id, "delete"), {"name": group.name, "member_count": group.member_count}) %}
{{ ui.form_actions(t("groups.delete.action"), url("groups", group.id), "destructive") }}
{% endcall %}
{% endif %}
{% endblock %}
