"""Finds the resource, the owner and the reviewer that a row names."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence

from slotline.domains.accounts.schemas import User
from slotline.domains.resources.records import ResourceRecord
from slotline.domains.spreadsheets.names import NameIndex, build_name_key
from slotline.domains.spreadsheets.problems import InvalidCellError, Problem, create_problem


class ResourceFinder:
    def __init__(self, resources: Sequence[ResourceRecord]) -> None:
        self._resources = NameIndex((resource.name, resource) for resource in resources)
        self._paths_by_name: dict[str, dict[str, str]] = defaultdict(dict)

    def get_resource(self, text: str) -> ResourceRecord:
        if not text:
            raise InvalidCellError("missing_resource")
        if resource := self._find_by_path(text):
            return resource
        # Outlook lists "Boardroom; Microsoft Teams Meeting", and Google uses commas.
        for separator in (";", "[;,]"):
            found = map(self._find_by_path, re.split(separator, text))
            resources = {resource.id: resource for resource in found if resource}
            if len(resources) == 1:
                return resources.popitem()[1]
        raise InvalidCellError("unknown_resource", value=text)

    def list_warnings(self) -> list[Problem]:
        """Two areas of the other system may each have a room of the same name."""
        return [
            create_problem("merged_locations", locations=", ".join(paths.values()), resource=name)
            for name, paths in self._paths_by_name.items()
            if len(paths) > 1
        ]

    def _find_by_path(self, path: str) -> ResourceRecord | None:
        """Match "Room" or "Area/Room". Either name may itself contain a slash."""
        parts = path.split("/")
        for index in range(len(parts)):
            if resource := self._resources.find_value("/".join(parts[index:])):
                if index > 0:
                    self._paths_by_name[resource.name][build_name_key(path)] = path
                return resource
        return None


class UserFinder:
    def __init__(self, users: Sequence[User], default_owner: User | None) -> None:
        self._by_username = NameIndex((user.username, user) for user in users)
        self._by_email = NameIndex((user.email, user) for user in users)
        self._by_display_name = NameIndex((user.display_name, user) for user in users)
        self._default_owner = default_owner
        self._default_count = 0

    def get_owner(self, cells: Mapping[str, str]) -> User:
        if owner := self._find_owner(cells):
            return owner
        if self._default_owner:
            self._default_count += 1
            return self._default_owner
        if name := cells.get("username") or cells.get("email") or cells.get("userDisplayName"):
            raise InvalidCellError("unknown_owner", value=name)
        raise InvalidCellError("missing_owner")

    def get_reviewer(self, username: str) -> User | None:
        reviewer = self._by_username.find_value(username)
        if username and reviewer is None:
            raise InvalidCellError("unknown_reviewer", value=username)
        return reviewer

    def list_warnings(self) -> list[Problem]:
        if not self._default_owner or not self._default_count:
            return []
        username = self._default_owner.username
        return [create_problem("default_owner", username=username, count=self._default_count)]

    def _find_owner(self, cells: Mapping[str, str]) -> User | None:
        name, email = cells.get("username", ""), cells.get("email", "")
        user = (
            self._by_username.find_value(name)
            or self._by_email.find_value(email or name)
            or self._by_username.find_value(email)
        )
        if user:
            return user
        # A namesake with another username or address is somebody else.
        namesake = self._by_display_name.find_value(name or cells.get("userDisplayName", ""))
        return None if namesake and namesake.email and email else namesake
