{% extends "public/layout.html" %}
{% block overline %}{{ t("public.reset.overline") }}{% endblock %}
{% block title %}{{ t("public.forgot.title") }}{% endblock %}

{% block content %}
{{ parts.lead("account-key-outline", parts.contact_text("public.forgot.ask")) }}
{% if directory_enabled %}<p class="caption page-footer">{{ t("public.forgot.directory") }}</p>{% endif %}
{% endblock %}
