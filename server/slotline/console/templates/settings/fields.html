{# With `suggests_own`, the script selects the browser's time zone. #}
{% macro time_zone_field(form, names, hint=none, suggests_own=false) %}
{% set current_name = organisation.time_zone|string %}
{% set options = [] if current_name in names else [(current_name, current_name)] %}
{% for name in names %}{% do options.append((name, name|replace("_", " "))) %}{% endfor %}
{{ ui.select(form, "time_zone", t("settings.time_zone"), options, hint, data_suggests_time_zone=suggests_own) }}
{% endmacro %}
