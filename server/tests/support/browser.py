"""Opens console pages and submits their forms as a browser without JavaScript does."""

from urllib.parse import urlencode, urljoin

from bs4 import BeautifulSoup

from slotline.console.session import SESSION_COOKIE, create_console_session

CONSOLE_URL = "https://slotline.test/console/"


def get_text(element):
    return " ".join(element.get_text(" ").split())


class HtmlPage:
    def __init__(self, response):
        self.response = response
        self.status_code = response.status_code
        self.url = str(response.url)
        self.path = self.url.removeprefix(CONSOLE_URL)
        self.document = BeautifulSoup(response.text, "html.parser")

    @property
    def text(self):
        return get_text(self.document.main)

    @property
    def flash(self):
        return " ".join(self.list_texts("[data-flash]")) or None

    @property
    def alert(self):
        return " ".join(self.list_texts("[role=alert]")) or None

    @property
    def field_errors(self):
        return {error["data-field"]: get_text(error) for error in self.select("[data-field]")}

    @property
    def rows(self):
        return [
            [get_text(cell) for cell in row.select("th, td:not(.selection)")]
            for row in self.select("tbody tr")
        ]

    def select(self, selector):
        return self.document.select(selector)

    def list_texts(self, selector):
        return [get_text(element) for element in self.select(selector)]

    def get_value(self, name):
        values = read_fields(self.document.main)
        return values[f"{name}[]"][1:] if f"{name}[]" in values else values[name][-1]

    def find_control(self, tag, label):
        controls = self.document.main.find_all(tag) + self.document.find_all(tag)
        control = next((item for item in controls if get_text(item) == label), None)
        assert control is not None, f"No {tag} reads {label!r} in: {self.text}"
        return control


def read_fields(element):
    """Return the values that a browser would send, as a list for each name."""
    values = {}
    for field in element.select(":is(input, select, textarea)[name]:not([disabled], [type=file])"):
        if field.name == "select":
            value = (field.select_one("[selected]") or field.option)["value"]
        elif field.name == "textarea":
            value = field.get_text()
        elif field.get("type") in ("checkbox", "radio") and not field.has_attr("checked"):
            continue
        else:
            value = field.get("value", "")
        values.setdefault(field["name"], []).append(value)
    return values


class Browser:
    def __init__(self, client):
        self.client = client

    async def start_session(self, factory, user):
        """Sign in without the form, and so without hashing a password."""
        async with factory.database.begin() as transaction:
            cookie = await create_console_session(
                transaction, user.id, factory.clock(), factory.settings
            )
        self.client.cookies.set(SESSION_COOKIE, cookie, "slotline.test", "/console")

    async def open(self, path):
        return HtmlPage(await self.client.get(urljoin(CONSOLE_URL, path), follow_redirects=True))

    async def click(self, page, link_text):
        return await self.open(urljoin(page.url, page.find_control("a", link_text)["href"]))

    async def submit(self, page, button_text, /, files=None, **changes):
        """Press a button. `files` maps a field to (name, content), and `changes` to a value."""
        button = page.find_control("button", button_text)
        form = (
            page.document.find(id=button["form"])
            if button.has_attr("form")
            else button.find_parent("form")
        )
        values = read_fields(form)
        if button.has_attr("name"):
            values[button["name"]] = [button.get("value", "")]
        for name, value in changes.items():
            items = value if isinstance(value, list) else [value]
            texts = [str(item).lower() if isinstance(item, bool) else str(item) for item in items]
            if f"{name}[]" in values:
                values[f"{name}[]"] = ["", *texts]
            else:
                assert form.select(f'[name="{name}"]'), f"The form has no field {name!r}"
                values[name] = texts
        url = urljoin(page.url, button.get("formaction") or form.get("action", ""))
        if form.get("method") != "post":
            return await self.open(f"{url.partition('?')[0]}?{urlencode(values, doseq=True)}")
        return HtmlPage(
            await self.client.post(url, data=values, files=files, follow_redirects=True)
        )
