"""What a form's fields show: the stored values, or the input and errors of a refused form."""

from collections.abc import Mapping

from slotline.console.posted_form import FormValue, convert_to_form_value, encode_baseline
from slotline.console.refusals import Refusal


class FormState:
    def __init__(
        self, action_url: str, stored_values: Mapping[str, object], refusal: Refusal | None
    ) -> None:
        self.action = action_url.lstrip("./").removeprefix("console/")
        self.stored_values = stored_values
        self.baseline = encode_baseline(stored_values)
        self.refusal = refusal if refusal and refusal.form.action == self.action else None

    def get_value(self, name: str) -> FormValue:
        """Return the operator's input if they changed the field, and otherwise what is stored.

        So saving a refused form again does not undo another person's change of another field.
        """
        if self.refusal and name in self.refusal.form.values:
            posted = self.refusal.form
            if name not in posted.baseline or posted.differs_from_baseline(
                name, posted.values[name]
            ):
                return posted.values[name]
        return self.get_stored_value(name)

    def get_stored_value(self, name: str) -> FormValue:
        return convert_to_form_value(self.stored_values.get(name))

    def is_changed_by_another(self, name: str) -> bool:
        return self.refusal is not None and self.refusal.form.differs_from_baseline(
            name, self.stored_values.get(name)
        )

    def display_error(self, name: str) -> str | None:
        """Return the field's error, which the top of the page then omits."""
        if self.refusal is None:
            return None
        self.refusal.displayed_fields.add(name)
        return self.refusal.field_messages.get(name)

    def build_field_id(self, name: str) -> str:
        return "-".join([*self.action.partition("?")[0].split("/"), name])
