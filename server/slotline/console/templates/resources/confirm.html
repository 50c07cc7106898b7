{% extends "confirm_layout.html" %}

{% block overline %}<a href="{{ url('resources', resource.id) }}">{{ resource.name }}</a>{% endblock %}
