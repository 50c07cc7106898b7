{% extends "console_layout.html" %}
{% block overline %}{{ t("groups.overline") }}{% endblock %}
{% block title %}{{ t("navigation.groups") }}{% endblock %}
{% block actions %}{{ ui.link_button(t("groups.add"), url("groups/new"), "primary", "plus") }}{% endblock %}

{% block content %}
<section class="card stack">
  {% if not table.total_count and not query.search %}
  {% call ui.empty_state("account-group-outline", t("groups.empty"), t("groups.purpose")) %}
  {{ ui.link_button(t("groups.add"), url("groups/new"), icon_name="plus") }}
  {% endcall %}
  {% else %}
  {{ ui.filter_bar(query, t("groups.search")) }}
  {% call(row) ui.table(table, [
    ("name", t("groups.name")),
    (none, t("groups.rules.allowed")),
    (none, t("groups.rules.automatic")),
    ("members", t("groups.members"), "numeric"),
  ], t("navigation.groups")) %}
  <td><a href="{{ url('groups', row.id) }}">{{ row.name }}</a></td>
  <td>{{ row.allowed|join(", ") }}</td>
  <td>{{ row.automatic|join(", ") }}</td>
  <td class="numeric">{{ format.number(row.member_count) }}</td>
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
