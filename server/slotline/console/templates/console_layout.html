{# A page fills `overline`, `title`, `actions` and `content`. #}
{% extends "document.html" %}
{% import "ui.html" as ui with context %}

{% block head %}{% include "console_assets.html" %}{% endblock %}

{% block body %}
{% set sections = {
  "overview": "view-dashboard-outline",
  "schedule": "chart-timeline",
  "reservations": "calendar-month-outline",
  "resources": "view-grid-outline",
  "people": "account-multiple-outline",
  "groups": "account-group-outline",
  "import": "file-import-outline",
  "reports": "chart-bar",
  "activity": "history",
  "settings": "cog-outline",
} %}
{% set page_content %}{% block content %}{% endblock %}{% endset %}
<a class="skip-link button" href="#content">{{ t("navigation.skip") }}</a>
<div class="console">
  <header class="side-bar no-print">
    <a class="brand" href="{{ url() }}">{{ icon("chart-timeline") }}Slotline</a>
    <button class="menu-button" type="button" popovertarget="menu">{{ icon("menu") }}{{ t("navigation.menu") }}</button>
    <div class="menu" id="menu" popover>
      <nav aria-label="{{ t('navigation.label') }}">
        {% for name, icon_name in sections.items() %}
        <a class="menu-item" href="{{ url('' if name == 'overview' else name) }}"{% if name == section %} aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ t("navigation." ~ name) }}</a>
        {% endfor %}
      </nav>
      <div>
        {% call(form) ui.form(url("language"), class="language-switch", aria_label=t("languages.label")) %}
        {% for code in languages %}
        <button name="language" value="{{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ t("languages." ~ code) }}</button>
        {% endfor %}
        {% endcall %}
        {% call(form) ui.form(url("sign-out")) %}
        <button class="menu-item">
          {{ icon("logout") }}
          <span>{{ operator.display_name }} <small>{{ t("account.sign_out") }}</small></span>
        </button>
        {% endcall %}
      </div>
    </div>
  </header>
  <main class="page stack" id="content">
    <div class="page-header">
      <div>
        <p class="overline">{% block overline %}{% endblock %}</p>
        <h1>{{ self.title() }}</h1>
      </div>
      <div class="row no-print">{% block actions %}{% endblock %}</div>
    </div>
    {% for message in flash_messages %}
    {{ ui.notice(message, "success", role="status", data_flash=true) }}
    {% endfor %}
    {{ ui.refusal_notice() }}
    {{ page_content }}
  </main>
</div>
{% endblock %}
