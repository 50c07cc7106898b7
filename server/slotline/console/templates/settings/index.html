{% extends "console_layout.html" %}
{% block overline %}{{ t("settings.overline") }}{% endblock %}
{% block title %}{{ t("navigation.settings") }}{% endblock %}

{% block content %}
{% from "settings/fields.html" import time_zone_field with context %}
<div class="grid align-start">
  {% call(form) ui.form(url("settings"), dict(organisation), class="card") %}
  <h2>{{ t("settings.booking") }}</h2>
  {{ time_zone_field(form, time_zone_names, t("settings.time_zone_hint")) }}
  {{ ui.text_field(form, "min_minutes", t("settings.min_minutes"), type="number", required=true, min=1, inputmode="numeric") }}
  {{ ui.checkbox(form, "allow_overlap_pending", t("settings.allow_overlap_pending"), t("settings.allow_overlap_pending_hint")) }}
  <h2>{{ t("settings.members") }}</h2>
  {{ ui.text_field(form, "help_contact", t("settings.help_contact"), hint=t("settings.help_contact_hint")) }}
  {{ ui.text_field(form, "app_download_url", t("settings.app_download_url"), hint=t("settings.app_download_url_hint"), inputmode="url", autocapitalize="none") }}
  {{ ui.form_actions(t("common.save")) }}
  {% endcall %}

  <div class="stack">
    <section class="card stack">
      <div class="card-header">
        <h2>{{ t("settings.mail.title") }}</h2>
        {{ ui.tag(t("settings.on"), "success") if server.mail_enabled else ui.tag(t("settings.off"), "neutral") }}
      </div>
      {% if server.mail_enabled %}
      <p class="muted">{{ t("settings.mail.route", sender=server.mail_from or "?", host=server.smtp_host) }}</p>
      {% call(form) ui.form(url("settings/test-email"), {"email": account.email}) %}
      {{ ui.text_field(form, "email", t("settings.mail.address"), type="email", required=true) }}
      <div class="row">{{ ui.button(t("settings.mail.send"), icon_name="email-fast-outline") }}</div>
      {% endcall %}
      {% else %}
      <p class="muted">{{ t("settings.mail.off_text") }}</p>
      {% endif %}
    </section>

    <section class="card stack">
      <div class="card-header">
        <h2>{{ t("settings.server") }}</h2>
        <a href="{{ url('settings/checks') }}">{{ t("settings.run_checks") }}</a>
      </div>
      <dl class="facts">
        <dt>{{ t("settings.public_url") }}</dt>
        <dd>{{ server.public_url or t("settings.public_url_missing") }}</dd>
        <dt>{{ t("settings.version") }}</dt>
        <dd>{{ server_version }}</dd>
      </dl>
    </section>

    <section class="card stack">
      <h2>{{ t("settings.account") }}</h2>
      <p class="muted">{{ account.display_name }} · {{ account.username }}</p>
      {% if not account.is_directory_user %}
      <div class="row">{{ ui.link_button(t("account.change_password"), url("password"), icon_name="lock-reset") }}</div>
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
