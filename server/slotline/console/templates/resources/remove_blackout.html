{% extends "resources/confirm.html" %}
{% import "resources/macros.html" as parts with context %}

{% block title %}{{ t("resources.blackouts.single") }}{% endblock %}

{% block effects %}
{{ parts.blackout_facts(blackout) }}
{% if affected %}
<h2>{{ t("resources.blackouts.affected") }}</h2>
{{ parts.affected_list(affected) }}
{% endif %}
{{ ui.notice(t("resources.blackouts.remove_text")) }}
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("resources", resource.id, "blackouts", blackout.id), {"matching_ids": matching_ids}) %}
{% if matching_ids|length > 1 %}
{{ ui.checkbox(form, "all_resources", t("resources.blackouts.remove_matching", count=matching_ids|length - 1)) }}
{% endif %}
{{ ui.form_actions(t("resources.blackouts.remove"), url("resources", resource.id, "blackouts"), "destructive") }}
{% endcall %}
{% endblock %}
