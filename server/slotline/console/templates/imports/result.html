{% extends "console_layout.html" %}
{% block overline %}{{ t("imports.step", number=3) }}{% endblock %}
{% block title %}{{ t("imports.result.title", name=file_name) }}{% endblock %}
{% block actions %}
{{ ui.link_button(t("imports.result.another"), url("import", kind={"users": "resources"}.get(kind, "reservations"))) }}
{{ ui.link_button(t("imports." ~ kind ~ ".open"), url("people" if kind == "users" else kind), "primary") }}
{% endblock %}

{% block content %}
{{ ui.notice(t("imports." ~ kind ~ ".saved"), "success", role="status") }}
<div class="stats import-totals">
  {% for result, count in counts.items() %}{{ ui.stat(t("imports.results." ~ result), format.number(count)) }}{% endfor %}
</div>
{% if emailed_count|default(0) %}{{ ui.notice(t("imports.result.emailed", count=emailed_count)) }}{% endif %}
{% if unreviewed_resources|default(none) %}
{{ ui.notice(t("imports.unreviewed_resources", names=unreviewed_resources|join(", ")), "warning") }}
{% endif %}

{% if secrets|default(none) %}
<section class="card stack">
  <div class="card-header">
    <h2>{{ t("imports.result." ~ secret_kind) }}</h2>
    <div class="row no-print">
      {{ ui.button(t("imports.result.print"), icon_name="printer-outline", type="button", data_prints=true) }}
      {{ ui.link_button(t("imports.result.download"), "data:text/csv;base64," ~ secrets_csv, icon_name="download", download=secret_kind ~ ".csv") }}
    </div>
  </div>
  {{ ui.notice(t("imports.result." ~ secret_kind ~ "_text"), "warning") }}
  <table class="table">
    <thead>
      <tr>
        <th scope="col">{{ t("imports.columns.displayName") }}</th>
        <th scope="col">{{ t("imports.columns.username") }}</th>
        <th scope="col">{{ t("imports.result." ~ secret_kind ~ "_column") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for name, username, secret in secrets %}
      <tr><td>{{ name }}</td><td>{{ username }}</td><td><code>{{ secret }}</code></td></tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}

{% if remaining|default(none) %}
<section class="card stack">
  <h2>{{ t("imports.result.remaining", count=remaining|length) }}</h2>
  <p class="muted">{{ t("imports.result.remaining_text") }}</p>
  <ul class="list">
    {% for reservation in remaining %}
    {% call ui.list_item("calendar-clock-outline", reservation.resource_name ~ " · " ~ reservation.username, format.period(reservation.start, reservation.end)) %}
    {{ ui.link_button(t("common.open"), url("reservations", reservation.id)) }}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endblock %}
