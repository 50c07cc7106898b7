{% extends "public/layout.html" %}
{% block overline %}{{ t("public.resource.overline") }}{% endblock %}
{% block title %}{{ t("public.resource.title") }}{% endblock %}

{% block content %}
{{ parts.lead("qrcode", t("public.resource.text")) }}
{{ parts.app_buttons() }}
{{ parts.help_footer() }}
{% endblock %}
