{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% block overline %}{{ t("people.count", count=counts.values()|sum - counts.get("deactivated", 0)) }}{% endblock %}
{% block title %}{{ t("navigation.people") }}{% endblock %}

{% block actions %}
{{ ui.link_button(t("people.invite.title"), url("people/invite"), icon_name="email-fast-outline") if counts.get("new") }}
{{ ui.link_button(t("people.add"), url("people/new"), "primary", "account-plus-outline") }}
{% endblock %}

{% block content %}
{% if counts.values()|sum == 1 %}
<section class="card">
  {% call ui.empty_state("account-multiple-outline", t("people.empty"), t("people.empty_text")) %}
  {{ ui.link_button(t("people.import"), url("import"), icon_name="file-import-outline") }}
  {% endcall %}
</section>
{% endif %}
<section class="card stack">
  {% if counts.values()|sum > 1 %}
  {% call ui.filter_bar(query, t("people.search")) %}
  {{ ui.filter_select("status", t("people.status.label"), t.list_options("people.status", ("active", "invited", "new", "deactivated")), query.status) }}
  {{ ui.filter_select("role", t("people.role"), t.list_options("people.roles", ("member", "admin", "operator")), query.role) }}
  {{ ui.filter_select("groupId", t("people.group"), group_options, query.group_id) if group_options }}
  {% endcall %}
  {% endif %}
  {% call(row) ui.table(table, [
    ("name", t("people.name")),
    (none, t("navigation.groups")),
    ("role", t("people.role")),
    ("status", t("people.status.label")),
  ], t("navigation.people")) %}
  {{ people.name_cell(row, shows_email=true) }}
  <td>{{ row.group_names|join(", ") }}</td>
  <td>{{ t("people.roles." ~ row.role) }} {{ ui.tag(t("people.roles.operator"), "accent") if row.is_operator }}</td>
  <td class="nowrap">{{ people.status_tag(row.status) }}</td>
  {% endcall %}
</section>
{% endblock %}
