{% extends "public/layout.html" %}
{% block overline %}{{ t("public." ~ link.purpose ~ ".overline") }}{% endblock %}
{% block title %}{{ t("public." ~ link.purpose ~ ".title", name=link.display_name) }}{% endblock %}

{% block content %}
{% set length_text = t("public.password.length", minimum=min_length, maximum=max_length) %}
<p class="muted">{{ t("public." ~ link.purpose ~ ".text") }}</p>
{{ parts.alert(t("public.password.busy")) if error == "busy" }}
<form class="stack" method="post" data-mismatch-message="{{ t('public.password.mismatch') }}">
  {# A password manager saves the password under this username. #}
  {{ parts.field("username", t("public.username"), value=link.username, readonly="", autocomplete="username") }}
  {{ parts.field("password", t("public.password.new"), length_text if error == "length", length_text, type="password", minlength=min_length, autocomplete="new-password") }}
  {{ parts.field("repeated_password", t("public.password.repeat"), t("public.password.mismatch") if error == "mismatch", type="password", autocomplete="new-password") }}
  <button class="button button-primary">{{ t("public.password.save") }}</button>
</form>
{% endblock %}
