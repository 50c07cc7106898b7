{% extends "public/layout.html" %}
{% block overline %}{{ t("public.reset.overline") }}{% endblock %}
{% block title %}{{ t("public.forgot.title") }}{% endblock %}

{% block content %}
<p class="muted">{{ t("public.forgot.text") }}</p>
{{ parts.alert(t("public.forgot.throttled", count=wait_minutes)) if wait_minutes }}
<form class="stack" method="post">
  {{ parts.field("username", t("public.forgot.username"), t("public.forgot.required") if is_invalid, value=username, autocomplete="username", autocapitalize="none", spellcheck="false") }}
  <button class="button button-primary">{{ t("public.forgot.send") }}</button>
</form>
{% if directory_enabled %}<p class="caption page-footer">{{ t("public.forgot.directory") }}</p>{% endif %}
{% endblock %}
