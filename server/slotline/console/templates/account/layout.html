{# The console without its side bar. A page fills `title` and `card`. #}
{% extends "card_layout.html" %}
{% import "ui.html" as ui with context %}

{% block head %}{% include "console_assets.html" %}{% endblock %}

{% block language_switch %}
<nav class="language-switch" aria-label="{{ t('languages.label') }}">
  {% for code in languages %}
  <a href="{{ current_url(language=code) }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ t("languages." ~ code) }}</a>
  {% endfor %}
</nav>
{% endblock %}

{% block overline %}{{ t("navigation.label") }}{% endblock %}

{% block content %}
{% set card_content %}{% block card %}{% endblock %}{% endset %}
{{ ui.refusal_notice() }}
{{ card_content }}
{% endblock %}
