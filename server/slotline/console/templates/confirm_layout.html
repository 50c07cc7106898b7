{# Says what an action will affect. A page fills `overline`, `title`, `effects` and `confirmation`,
   which holds the form: ui.form_actions(label, cancel_url, variant="destructive"). #}
{% extends "console_layout.html" %}

{% block content %}
<section class="card stack medium-width">
  {% block effects %}{% endblock %}
  {% block confirmation %}{% endblock %}
</section>
{% endblock %}
