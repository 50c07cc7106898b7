{% import "ui.html" as ui with context %}
{% import "people/parts.html" as people with context %}

{% macro breadcrumb(group=none) %}
<a href="{{ url('groups') }}">{{ t("navigation.groups") }}</a>
{%- if group %} · <a href="{{ url('groups', group.id) }}">{{ group.name }}</a>{% endif %}
{% endmacro %}

{# A searchable table of people, whose selected rows are posted to `action`. #}
{% macro selection_table(action, caption, button_label, variant, hint=none) %}
{{ ui.filter_bar(query, t("people.search")) }}
{% call(form) ui.form(action) %}
<input type="hidden" name="user_ids[]" value="">
{% set selected_ids = form.get_value("user_ids") or [] %}
{% call(row) ui.table(table, [
  (none, ui.select_all(t("groups.select_all")), "selection"),
  ("name", t("people.name")),
  (none, t("navigation.groups")),
  ("status", t("people.status.label")),
], caption) %}
<td class="selection"><input type="checkbox" name="user_ids[]" value="{{ row.id }}" aria-label="{{ row.display_name }}"{% if row.id|string in selected_ids %} checked{% endif %}></td>
{{ people.name_cell(row) }}
<td>{{ row.group_names|join(", ") }}</td>
<td class="nowrap">{{ people.status_tag(row.status) }}</td>
{% endcall %}
{% if table.rows %}
<div class="row selection-actions">
  {{ ui.button(button_label, variant) }}
  {% if hint %}<p class="caption">{{ hint }}</p>{% endif %}
</div>
{% endif %}
{% endcall %}
{% endmacro %}

{% macro rule_list(rules) %}
<ul class="list">
  {% for rule in rules %}
  {% call ui.list_item("lock-outline" if rule.kind == "allowed" else "flash-outline", rule.resource_name, t("groups.rules." ~ rule.kind)) %}
  {{ ui.link_button(t("common.open"), url("resources", rule.resource_id, "rules"), aria_label=t("common.open") ~ ": " ~ rule.resource_name) }}
  {% endcall %}
  {% endfor %}
</ul>
{% endmacro %}
