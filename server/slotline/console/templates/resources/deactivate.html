{% extends "resources/confirm.html" %}
{% import "resources/macros.html" as parts with context %}

{% block title %}{{ t("resources.deactivation.title", name=resource.name) }}{% endblock %}

{% block effects %}
<p>{{ t("resources.deactivation.text") }}</p>
{% if affected %}
{{ ui.notice(t("resources.affected", count=affected|length), "warning") }}
{{ parts.affected_list(affected) }}
{% else %}
{{ ui.notice(t("resources.deactivation.no_reservations")) }}
{% endif %}
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("resources", resource.id, "deactivate"), {"reservation_ids": affected|map(attribute="id")|list}) %}
{{ ui.form_actions(t("resources.deactivate"), url("resources", resource.id), "destructive") }}
{% endcall %}
{% endblock %}
