{% extends "public/layout.html" %}
{% block overline %}{{ t("public.reset.overline") }}{% endblock %}
{% block title %}{{ t("public.forgot.title") }}{% endblock %}

{% block content %}
{{ parts.lead("account-key-outline", parts.contact_text("public.forgot.ask")) }}
<a class="button" href="{{ root_url('', {'language': language}) }}">{{ t("public.start_page") }}</a>
{% if directory_enabled %}<p class="caption page-footer">{{ t("public.forgot.directory") }}</p>{% endif %}
{% endblock %}
