{% extends "card_layout.html" %}
{% import "public/parts.html" as parts with context %}

{% block head %}
<link rel="stylesheet" href="{{ root_url(asset_path('pages.css')) }}">
<script src="{{ root_url(asset_path('pages.js')) }}" defer></script>
{% endblock %}
