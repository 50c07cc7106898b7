{% extends "resources/confirm.html" %}

{% block title %}{{ t("resources.feed.revoke_title") }}{% endblock %}

{% block effects %}<p>{{ t("resources.feed.revoke_text") }}</p>{% endblock %}

{% block confirmation %}
{% call(form) ui.form(url("resources", resource.id, "feed", "revoke")) %}
{{ ui.form_actions(t("resources.feed.revoke"), url("resources", resource.id, "sharing"), "destructive") }}
{% endcall %}
{% endblock %}
