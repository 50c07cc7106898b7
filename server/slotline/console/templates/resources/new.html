{% extends "console_layout.html" %}
{% import "resources/macros.html" as parts with context %}

{% block overline %}<a href="{{ url('resources') }}">{{ t("navigation.resources") }}</a>{% endblock %}
{% block title %}{{ t("resources.add") }}{% endblock %}

{% block content %}
{% call(form) ui.form(url("resources", "new"), {"max_booking_minutes": 120}, class="card stack medium-width") %}
{{ parts.detail_fields(form, choices) }}
{{ ui.form_actions(t("resources.create"), cancel_url=url("resources")) }}
{% endcall %}
{% endblock %}
