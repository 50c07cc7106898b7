{% from "ui/forms.html" import select_control with context %}

{# imports.js shows it, and keeps it current, while a form of the page is being answered. #}
{% macro progress_notice() %}
<div class="card import-progress" data-progress-url="{{ url('import', 'progress') }}" hidden>
  <p id="import-progress-text" role="status">{{ t("imports.progress.waiting") }}</p>
  <progress aria-labelledby="import-progress-text"></progress>
</div>
{% endmacro %}

{% macro choice_field(id, name, label, options, selected_value, is_ignored=false) %}
<div class="field{{ ' import-ignored' if is_ignored }}">
  <label for="{{ id }}">{{ label }}</label>
  {{ select_control({"id": id, "name": name}|attributes, options, selected_value) }}
</div>
{% endmacro %}
