{% extends "public/layout.html" %}
{# The switch would open the link again, which is now used. #}
{% block language_switch %}{% endblock %}
{% block overline %}{{ t("public.saved.overline") }}{% endblock %}
{% block title %}{{ t("public.saved.title") }}{% endblock %}

{% block content %}
{{ parts.lead("check-circle-outline", t("public.saved.text"), "success") }}
{{ parts.sign_in_details(link.username) }}
{{ parts.app_buttons() }}
{% if link.is_operator %}
<a class="button" href="{{ root_url('console/') }}">{{ icon("monitor") }}{{ t("public.saved.open_console") }}</a>
{% endif %}
{{ parts.help_footer() }}
{% endblock %}
