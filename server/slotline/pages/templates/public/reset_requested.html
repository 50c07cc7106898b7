{% extends "public/layout.html" %}
{% block language_switch %}{% endblock %}
{% block overline %}{{ t("public.reset.overline") }}{% endblock %}
{% block title %}{{ t("public.requested.title") }}{% endblock %}

{% block content %}
{{ parts.lead("email-fast-outline", t("public.requested.text"), "success") }}
<p class="caption page-footer">{{ parts.contact_text("public.requested.help") }}</p>
{% endblock %}
