{% extends "account/layout.html" %}
{% block title %}{{ t("account.choose_password" if operator.must_change_password else "account.change_password") }}{% endblock %}

{% block card %}
<p class="muted">{{ t("account.one_time_text" if operator.must_change_password else "account.change_text") }}</p>
{% call(form) ui.form(url("password", language=language)) %}
{{ ui.text_field(form, "current_password", t("account.current_password"), type="password", required=true, autocomplete="current-password") }}
{{ ui.text_field(form, "new_password", t("account.new_password"), type="password", required=true, autocomplete="new-password") }}
{{ ui.text_field(form, "repeated_password", t("account.repeated_password"), type="password", required=true, autocomplete="new-password") }}
{{ ui.button(t("account.save_password"), "primary") }}
{% endcall %}
{% if operator.must_change_password %}
{% call(form) ui.form(url("sign-out")) %}{{ ui.button(t("account.sign_out"), "plain") }}{% endcall %}
{% else %}
{{ ui.link_button(t("common.cancel"), url("settings"), "plain") }}
{% endif %}
{% endblock %}
