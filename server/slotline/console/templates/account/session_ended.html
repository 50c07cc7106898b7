{# Its form has no token, so posting it saves nothing: the original form returns with `fields`. #}
{% extends "account/layout.html" %}
{% block title %}{{ t("account.session_ended") }}{% endblock %}
{% block language_switch %}{% endblock %}

{% block card %}
<p class="muted">{{ t("account.session_ended_text") }}</p>
{{ ui.link_button(t("account.sign_in_in_new_tab"), url(), "primary", target="_blank") }}
<form class="stack" method="post" action="{{ url(page_path) }}">
  {% for name, value in fields %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  {{ ui.button(t("account.return_to_form")) }}
</form>
{% endblock %}
