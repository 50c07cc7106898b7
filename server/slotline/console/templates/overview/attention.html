{% set MAX_NAME_COUNT = 3 %}

{% macro list_names(items) %}
{% set names = items[:MAX_NAME_COUNT]|map(attribute="resource_name")|join(", ") %}
{{- t("common.and_more", names=names, count=items|length - MAX_NAME_COUNT) if items|length > MAX_NAME_COUNT else names -}}
{% endmacro %}

{% macro item(icon_name, tone, title, detail, action, href) %}
{% call ui.list_item(icon_name, title, detail, tone) %}{{ ui.link_button(action, href) }}{% endcall %}
{% endmacro %}

{% set checks_url = url("settings/checks") %}
{% set failures = report.results|rejectattr("status", "eq", "ok")|list if report else [] %}
{% set needs_attention = failures or unadministered or overdue or uninvited_count or not server.public_url or not report %}
<section class="card stack{{ ' medium-width' if not summary.resource_count }}">
  <h2>{{ t("overview.attention" if needs_attention else "overview.no_attention") }}</h2>
  <ul class="list">
    {% for result in failures %}
    {{ item("alert-circle-outline", "danger" if result.status == "error" else "warning", t("checks.failures." ~ result.name), t("checks.remedies." ~ result.name), t("overview.details"), checks_url) }}
    {% endfor %}

    {% for resource in unadministered[:MAX_NAME_COUNT] %}
    {{ item(
      "account-alert-outline", "danger",
      t("overview.no_administrator", name=resource.resource_name),
      t("overview.requests_waiting", count=resource.request_count) if resource.request_count else t("overview.nobody_reviews"),
      t("overview.assign"), url("resources", resource.resource_id, "administrators")
    ) }}
    {% endfor %}
    {% set others = unadministered[MAX_NAME_COUNT:] %}
    {% if others %}
    {{ item("account-alert-outline", "danger", t("overview.more_without_administrator", count=others|length), list_names(others), t("common.open"), url("resources")) }}
    {% endif %}

    {% if overdue %}
    {{ item(
      "clock-alert-outline", "accent",
      t("overview.overdue", count=overdue|sum(attribute="request_count"), hours=long_wait_hours), list_names(overdue),
      t("common.open"), url("reservations", status="pending", period="all", sort="requested")
    ) }}
    {% endif %}

    {% if uninvited_count %}
    {{ item("email-alert-outline", "accent", t("overview.uninvited", count=uninvited_count), t("overview.uninvited_text"), t("overview.invite"), url("people/invite")) }}
    {% endif %}

    {% if not server.public_url %}
    {{ item("link-variant-off", "warning", t("overview.no_public_url"), t("overview.no_public_url_text"), t("overview.details"), url("settings")) }}
    {% endif %}

    {% if not report %}
    {{ item("clock-outline", "brand", t("checks.running"), none, t("overview.details"), checks_url) }}
    {% elif not failures %}
    {{ item(
      "check-circle-outline", "success",
      t("overview.all_work" if server.mail_enabled else "overview.all_work_without_mail"),
      t("checks.checked_at", time=format.time(report.checked_at)),
      t("overview.details"), checks_url
    ) }}
    {% endif %}
  </ul>
</section>
