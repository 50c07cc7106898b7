{% extends "account/layout.html" %}
{% block title %}{{ t("account.sign_in") }}{% endblock %}

{% block card %}
<p class="muted">{{ t("account.sign_in_text") }}</p>
{% call(form) ui.form(url("sign-in", next=next_path, language=language)) %}
{{ ui.text_field(form, "username", t("account.username"), required=true, autocomplete="username", autocapitalize="none", spellcheck="false", autofocus=not refusal) }}
{{ ui.text_field(form, "password", t("account.password"), type="password", required=true, autocomplete="current-password") }}
{{ ui.button(t("account.sign_in"), "primary") }}
{% endcall %}
{{ ui.link_button(t("account.forgot_password"), root_url("password/forgot", {"language": language}), "plain") }}
{% endblock %}
