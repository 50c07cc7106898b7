{% extends "resources/confirm.html" %}
{% import "resources/macros.html" as parts with context %}
{% set closes_all = posted_values.get("all_resources") == "true" %}

{% block title %}{{ t("resources.blackouts.confirm_all") if closes_all else t("resources.blackouts.confirm", name=resource.name) }}{% endblock %}

{% block effects %}
{{ parts.blackout_facts(blackout) }}
{{ ui.notice(t("resources.affected", count=affected|length), "warning") }}
{{ parts.affected_list(affected, shows_resource=closes_all) }}
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("resources", resource.id, "blackouts"), {"reservation_ids": affected|map(attribute="id")|list}) %}
{% for name, value in posted_values.items() %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
<input type="hidden" name="is_confirmed" value="true">
{{ ui.form_actions(t("resources.blackouts.close_and_tell"), url("resources", resource.id, "blackouts"), "destructive") }}
{% endcall %}
{% endblock %}
