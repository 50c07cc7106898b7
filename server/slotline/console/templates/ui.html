{# The macros that every page has as `ui`. #}
{% import "ui/content.html" as content with context %}
{% import "ui/forms.html" as forms with context %}
{% import "ui/tables.html" as tables with context %}
{% set button, link_button, tag, notice = content.button, content.link_button, content.tag, content.notice %}
{% set empty_state, stat, tabs, list_item = content.empty_state, content.stat, content.tabs, content.list_item %}
{% set secret, status_tag, refusal_notice = content.secret, content.status_tag, content.refusal_notice %}
{% set form, form_actions, text_field, textarea = forms.form, forms.form_actions, forms.text_field, forms.textarea %}
{% set select, checkbox, file_field = forms.select, forms.checkbox, forms.file_field %}
{% set checkbox_group, radio_group, field_messages = forms.checkbox_group, forms.radio_group, forms.field_messages %}
{% set table, pagination, filter_bar, select_all = tables.table, tables.pagination, tables.filter_bar, tables.select_all %}
{% set filter_select, filter_date, no_match = tables.filter_select, tables.filter_date, tables.no_match %}
