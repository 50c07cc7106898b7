{% extends "public/layout.html" %}
{% block overline %}{{ t("public.error.overline") }}{% endblock %}
{% block title %}{{ t("public." ~ cause ~ ".title") }}{% endblock %}

{% block content %}
{% if cause == "not_found" %}
{{ parts.lead("help-circle-outline", t("public.not_found.text"), "warning") }}
<a class="button button-primary" href="{{ root_url('') }}">{{ t("public.start_page") }}</a>
{% else %}
{{ parts.lead("cloud-off-outline", t("public.unavailable.text"), "danger") }}
<a class="button button-primary" href="?language={{ language }}">{{ icon("refresh") }}{{ t("public.unavailable.retry") }}</a>
{% endif %}
{% endblock %}
