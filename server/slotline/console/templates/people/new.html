{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% block overline %}{{ people.breadcrumb() }}{% endblock %}
{% block title %}{{ t("people.add") }}{% endblock %}

{% block content %}
{% call(form) ui.form(url("people/new"), {"role": "member", "language": language, "method": methods[0]}, class="card stack medium-width") %}
{{ people.account_fields(form, group_options) }}
{{ people.method_field(form, methods, "invitation", is_new=true) }}
{{ ui.form_actions(t("people.add_action"), url("people")) }}
{% endcall %}
{% endblock %}
