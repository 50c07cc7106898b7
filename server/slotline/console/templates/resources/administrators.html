{% extends "resources/layout.html" %}
{% set tab = "administrators" %}

{% block tab_content %}
{% if candidates %}
{% set options = [] %}
{% for user in candidates %}
{% do options.append((user.id, user.display_name, user.username if user.active else t("resources.administrators.inactive", username=user.username))) %}
{% endfor %}
{% call(form) ui.form(url("resources", resource.id, "administrators"), {"admin_ids": resource.admin_ids}, class="card stack medium-width") %}
<p class="muted">{{ t("resources.administrators.text") }}</p>
{% if resource.approval == "manual" and not candidates|selectattr("active")|selectattr("id", "in", resource.admin_ids)|list %}
{{ ui.notice(t("resources.administrators.nobody"), "warning") }}
{% endif %}
{{ ui.checkbox_group(form, "admin_ids", t("resources.administrators.title"), options, t("resources.administrators.hint")) }}
{{ ui.form_actions(t("common.save")) }}
{% endcall %}
{% else %}
<section class="card medium-width">
  {% call ui.empty_state("shield-account-outline", t("resources.administrators.empty"), t("resources.administrators.empty_text")) %}
  {{ ui.link_button(t("resources.administrators.open_people"), url("people"), "primary") }}
  {% endcall %}
</section>
{% endif %}
{% endblock %}
