{% from "settings/fields.html" import time_zone_field with context %}
{% set steps = [
  ("people", "account-multiple-outline", summary.user_count > 1, url("people/new"), "users"),
  ("resources", "view-grid-outline", summary.resource_count > 0, url("resources/new"), "resources"),
] %}
<section class="card stack{{ ' medium-width' if not summary.resource_count }}">
  <div>
    <h2>{{ t("overview.set_up.title") }}</h2>
    <p class="muted">{{ t("overview.set_up.text") }}</p>
  </div>
  <ol class="list">
    {% if has_time_zone %}
    {% call ui.list_item("check", t("overview.set_up.time_zone"), organisation.time_zone, "success") %}{{ ui.tag(t("overview.set_up.done"), "success") }}{% endcall %}
    {% else %}
    {% call ui.list_item("earth", t("overview.set_up.time_zone"), t("settings.time_zone_hint"), "accent") %}
    {% call(form) ui.form(url("settings"), {"time_zone": organisation.time_zone}, class="set-up-form") %}
    {{ time_zone_field(form, time_zone_names, suggests_own=true) }}
    {{ ui.button(t("common.save"), "primary") }}
    {% endcall %}
    {% endcall %}
    {% endif %}
    {% for name, icon_name, is_done, href, import_kind in steps %}
    {% call ui.list_item("check" if is_done else icon_name, t("overview.set_up." ~ name), t("overview.set_up." ~ name ~ "_text"), "success" if is_done else "brand") %}
    {% if is_done %}
    {{ ui.tag(t("overview.set_up.done"), "success") }}
    {% else %}
    {{ ui.link_button(t("overview.set_up.import"), url("import", kind=import_kind)) }}
    {{ ui.link_button(t("overview.set_up.add"), href) }}
    {% endif %}
    {% endcall %}
    {% endfor %}
    {% call ui.list_item("calendar-month-outline", t("overview.set_up.reservations"), t("overview.set_up.reservations_text")) %}
    {{ ui.link_button(t("overview.set_up.import"), url("import", kind="reservations")) }}
    {% endcall %}
  </ol>
</section>
