{% extends "public/layout.html" %}
{% block overline %}{{ t("public.invalid_link.overline") }}{% endblock %}
{% block title %}{{ t("public.invalid_link.title") }}{% endblock %}

{% block content %}
{{ parts.lead("link-variant-off", t("public.invalid_link.text"), "warning") }}
{% if can_reset %}
<a class="button button-primary" href="{{ root_url('password/forgot', {'language': language}) }}">{{ icon("email-outline") }}{{ t("public.invalid_link.request") }}</a>
{% endif %}
<a class="button" href="{{ app_link }}">{{ icon("cellphone") }}{{ t("public.open_app") }}</a>
<p class="caption page-footer">{{ parts.contact_text("public.help" if can_reset else "public.invalid_link.ask") }}</p>
{% endblock %}
