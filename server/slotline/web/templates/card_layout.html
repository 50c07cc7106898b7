{# One centred card under the brand. A page fills `title` and `content`. #}
{% extends "document.html" %}

{% block body %}
<div class="card-page">
  <header class="card-page-header">
    <span class="brand">{{ icon("chart-timeline") }}Slotline</span>
    {% block language_switch %}
    <nav class="language-switch" aria-label="{{ t('languages.label') }}">
      {% for code in languages %}
      <a href="?language={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ t("languages." ~ code) }}</a>
      {% endfor %}
    </nav>
    {% endblock %}
  </header>
  <main class="card stack">
    <div>
      <p class="overline">{% block overline %}{% endblock %}</p>
      <h1>{{ self.title() }}</h1>
    </div>
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
