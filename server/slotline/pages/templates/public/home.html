{% extends "public/layout.html" %}
{% block overline %}{{ t("public.home.overline") }}{% endblock %}
{% block title %}{{ t("public.home.title") }}{% endblock %}

{% block content %}
<svg class="day-bar" aria-hidden="true">
  <rect class="day-bar-track" width="100%" height="100%"/>
  <rect class="day-bar-approved" x="8%" width="20%" height="100%"/>
  <rect class="day-bar-selection" x="42%" width="17%" height="100%"/>
  <rect class="day-bar-approved" x="72%" width="13%" height="100%"/>
</svg>
<p class="muted">{{ t("public.home.text") }}</p>
{{ parts.sign_in_details() }}
{{ parts.app_buttons() }}
{{ parts.help_footer() }}
{% endblock %}
