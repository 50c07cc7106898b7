{% set access_url = url("people", user.id, "access") %}
{% set link = profile.latest_link %}
<section class="card stack">
  <h2>{{ t("people.sign_in.title") }}</h2>
  <ul class="list">
    {% if user.is_directory_user %}
    {% call ui.list_item("server-network", t("people.sign_in.directory"), t("people.sign_in.directory_text")) %}
    {{ ui.link_button(t("people.sign_in.change"), access_url) }}
    {% endcall %}
    {% elif profile.status == "active" %}
    {% call ui.list_item("key-outline", t("people.sign_in.password"), t("people.sign_in.password_text"), "success") %}
    {{ ui.link_button(t("people.sign_in.reset"), access_url) }}
    {% endcall %}
    {% else %}
    {% set state = "one_time" if profile.has_one_time_password else "no_password" %}
    {% call ui.list_item("key-outline", t("people.sign_in." ~ state), t("people.sign_in." ~ state ~ "_text"), "warning") %}
    {{ ui.link_button(t("people.sign_in.invite_again" if profile.status == "invited" else "people.sign_in.invite"), access_url) }}
    {% endcall %}
    {% endif %}

    {% if link and link.last_error %}
    {{ ui.list_item("email-alert-outline", t("people.sign_in.mail_failed"), link.last_error, "danger") }}
    {% elif link %}
    {{ ui.list_item("link-variant", t("people.sign_in." ~ link.purpose ~ "_link"), t("people.sign_in.link_pending" if link.is_mail_pending else "people.sign_in.link_open", expiry=format.date_time(link.expires_at))) }}
    {% endif %}

    {% call ui.list_item("cellphone", t("people.sign_in.sessions", count=profile.session_count) if profile.session_count else t("people.sign_in.no_sessions"), t("people.sign_in.calendar_feed") if profile.has_calendar_feed) %}
    {{ ui.link_button(t("people.sign_out.action"), url("people", user.id, "sign-out")) if profile.session_count or profile.has_calendar_feed }}
    {% endcall %}
  </ul>
</section>
