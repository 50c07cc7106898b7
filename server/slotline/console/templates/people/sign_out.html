{% extends "confirm_layout.html" %}
{% import "people/parts.html" as people with context %}
{% set user = profile.user %}
{% block overline %}{{ people.breadcrumb(user) }}{% endblock %}
{% block title %}{{ t("people.sign_out.title") }}{% endblock %}

{% block effects %}
<ul class="list">
  {{ ui.list_item("cellphone", t("people.sign_in.sessions", count=profile.session_count), t("people.sign_out.sessions_text"), "warning") }}
  {{ ui.list_item("link-variant-off", t("people.sign_out.calendar_feed"), t("people.sign_out.calendar_feed_text"), "warning") if profile.has_calendar_feed }}
  {{ ui.list_item("key-outline", t("people.sign_out.password"), t("people.sign_out.password_text")) }}
</ul>
{{ ui.notice(t("people.includes_you"), "warning") if user.id == operator.id }}
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("people", user.id, "sign-out")) %}
{{ ui.form_actions(t("people.sign_out.confirm"), url("people", user.id), "destructive") }}
{% endcall %}
{% endblock %}
