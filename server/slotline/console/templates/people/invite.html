{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% block overline %}{{ people.breadcrumb() }}{% endblock %}
{% block title %}{{ t("people.invite.title") }}{% endblock %}

{% block content %}
<section class="card stack medium-width">
  {% if not user_ids %}
  {% call ui.empty_state("account-check-outline", t("people.invite.empty"), t("people.invite.empty_text")) %}
  {{ ui.link_button(t("people.add"), url("people/new"), "primary", "account-plus-outline") }}
  {{ ui.link_button(t("people.import"), url("import"), icon_name="file-import-outline") }}
  {% endcall %}
  {% else %}
  <p>{{ t("people.invite.text", count=user_ids|length) }}</p>
  {% if has_public_url %}
  {{ ui.notice(t("people.invite.no_mail")) if not mail_enabled }}
  {% call(form) ui.form(url("people/invite"), {"user_ids": user_ids}) %}
  {{ ui.form_actions(t("people.invite.action", count=user_ids|length), url("people")) }}
  {% endcall %}
  {% else %}
  {{ ui.notice(t("people.errors.public_url_missing"), "warning") }}
  {% endif %}
  {% call(row) ui.table(table, [("name", t("people.name")), (none, t("people.email"))], t("people.invite.title")) %}
  {{ people.name_cell(row) }}
  <td class="email-cell">{{ row.email or (ui.tag(t("people.invite.no_address"), "warning") if mail_enabled) }}</td>
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
