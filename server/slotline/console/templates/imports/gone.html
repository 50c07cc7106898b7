{% extends "console_layout.html" %}
{% block overline %}{{ t("navigation.import") }}{% endblock %}
{% block title %}{{ t("imports.gone.title") }}{% endblock %}
{% block content %}
<div class="card">
  {% call ui.empty_state("file-import-outline", t("imports.gone.heading"), t("imports.gone.text")) %}
  {{ ui.link_button(t("imports.gone.upload"), url("import", kind=kind), "primary") }}
  {{ ui.link_button(t("imports.gone.activity"), url("activity")) }}
  {% endcall %}
</div>
{% endblock %}
