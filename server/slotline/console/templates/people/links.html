{# `links` is a list of IssuedLink. Those with a `url` are shown, and the others were emailed. #}
{% extends "console_layout.html" %}
{% import "people/parts.html" as people with context %}
{% set shown_links = links|selectattr("url")|list %}
{% set emailed_count = links|length - shown_links|length %}
{% block overline %}{{ people.breadcrumb() }}{% endblock %}
{% block title %}{{ t("people.links.title", count=shown_links|length) }}{% endblock %}

{% block content %}
<section class="card stack medium-width">
  {{ ui.notice(t("people.invite.emailed", count=emailed_count), "success") if emailed_count }}
  {{ ui.notice(t("people.links.text", count=shown_links|length, expiry=format.date_time(links[0].expires_at)), "warning") }}
  {% for link in shown_links %}
  {{ ui.secret(link.url, link.display_name ~ " · " ~ link.username) }}
  {% endfor %}
  <div class="row no-print">
    {{ ui.link_button(t("people.done"), url("people", links[0].user_id) if links|length == 1 else url("people"), "primary") }}
    {{ ui.button(t("people.print"), icon_name="printer-outline", type="button", data_prints=true) }}
  </div>
</section>
{% endblock %}
