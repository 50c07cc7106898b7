{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% block overline %}{{ people.breadcrumb(user) }}{% endblock %}
{% block title %}{{ t("people.password.title") }}{% endblock %}

{% block content %}
<section class="card stack medium-width">
  {{ ui.notice(t("people.password.text", name=user.display_name), "warning") }}
  {{ ui.secret(public_url, t("public.server_address")) if public_url }}
  {{ ui.secret(user.username, t("people.username")) }}
  {{ ui.secret(password, t("people.password.title")) }}
  <div class="row no-print">
    {{ ui.link_button(t("people.done"), url("people", user.id), "primary") }}
    {{ ui.button(t("people.print"), icon_name="printer-outline", type="button", data_prints=true) }}
  </div>
</section>
{% endblock %}
