{% extends "resources/confirm.html" %}
{% import "resources/macros.html" as parts with context %}

{% block title %}{{ t("resources.photo.remove_title") }}{% endblock %}

{% block effects %}
{{ parts.photo(resource) if resource.photo_id }}
<p>{{ t("resources.photo.remove_text") }}</p>
{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("resources", resource.id, "photo", "remove"), {"photo_id": resource.photo_id}) %}
{{ ui.form_actions(t("resources.photo.remove"), url("resources", resource.id), "destructive") }}
{% endcall %}
{% endblock %}
