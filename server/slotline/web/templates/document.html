<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{% block document_title %}{% block title %}{% endblock %} · Slotline{% endblock %}</title>
  <link rel="icon" href="{{ root_url(asset_path('logo.svg')) }}">
  <link rel="stylesheet" href="{{ root_url(asset_path('web.css')) }}">
  {% block head %}{% endblock %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
