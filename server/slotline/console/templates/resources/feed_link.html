{% extends "resources/layout.html" %}
{% set tab = "sharing" %}

{% block tab_content %}
<section class="card stack medium-width">
  <h2>{{ t("resources.feed.title") }}</h2>
  {{ ui.notice(t("resources.feed.shown_once"), "success", role="status") }}
  {{ ui.secret(link, t("resources.feed.link" if is_absolute else "resources.feed.path")) }}
  <p class="muted">{{ t("resources.feed.instructions") }}</p>
  <div class="row">{{ ui.link_button(t("resources.feed.done"), url("resources", resource.id, "sharing"), "primary") }}</div>
</section>
{% endblock %}
