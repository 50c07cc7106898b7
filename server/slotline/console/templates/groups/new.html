{% extends "console_layout.html" %}
{% import "groups/parts.html" as groups with context %}
{% block overline %}{{ groups.breadcrumb() }}{% endblock %}
{% block title %}{{ t("groups.add") }}{% endblock %}

{% block content %}
{% call(form) ui.form(url("groups/new"), class="card stack medium-width") %}
<p class="muted">{{ t("groups.purpose") }}</p>
{{ ui.text_field(form, "name", t("groups.name"), required=true, maxlength=100, autocomplete="off") }}
{{ ui.form_actions(t("groups.add_action"), url("groups")) }}
{% endcall %}
{% endblock %}
