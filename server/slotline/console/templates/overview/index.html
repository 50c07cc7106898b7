{% extends "console_layout.html" %}
{% block overline %}{{ format.date(now, "EEEE, d MMMM") }}{% endblock %}
{% block title %}{{ t("navigation.overview") }}{% endblock %}
