{% extends "confirm_layout.html" %}
{% import "people/parts.html" as people with context %}
{% set user = profile.user %}
{% set purpose = "reset" if profile.status == "active" and not user.is_directory_user else "invitation" %}
{% block overline %}{{ people.breadcrumb(user) }}{% endblock %}
{% block title %}{{ t("people.access." ~ ("directory" if user.is_directory_user else purpose)) }}{% endblock %}

{% block effects %}
{% if user.is_directory_user %}
{{ ui.notice(t("people.access.directory_text"), "warning") }}
{% elif "email" in methods %}
<p class="muted">{{ t("people.access.address", email=user.email) }}</p>
{% endif %}
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("people", user.id, "access"), {"method": methods[0], "email": user.email, "is_directory_user": user.is_directory_user}) %}
{{ people.method_field(form, methods, purpose) }}
{{ ui.form_actions(t("people.access.action"), url("people", user.id)) }}
{% endcall %}
{% endblock %}
