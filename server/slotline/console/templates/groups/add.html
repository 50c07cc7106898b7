{% extends "console_layout.html" %}
{% import "groups/parts.html" as groups with context %}
{% block overline %}{{ groups.breadcrumb(group) }}{% endblock %}
{% block title %}{{ t("groups.add_people") }}{% endblock %}

{% block content %}
<section class="card stack medium-width">
  {% if table.total_count or query.search %}
  {{ groups.selection_table(url("groups", group.id, "add"), t("groups.add_people"), t("groups.add_selected"), "primary") }}
  {% else %}
  {% call ui.empty_state("account-check-outline", t("groups.no_candidates")) %}
  {{ ui.link_button(t("common.back"), url("groups", group.id)) }}
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
