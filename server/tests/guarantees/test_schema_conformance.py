"""Schemathesis, over HTTP: no request gets a 5xx or a response that openapi.json does not allow."""

import asyncio
from urllib.parse import quote

import pytest
import requests
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.guarantees.boundary_values import generate_variants
from tests.guarantees.scenario import (
    build_path_parameters,
    build_request_data,
    create_scenario,
    create_user,
)
from tests.support.application import OPENAPI_PATH
from tests.support.server import run_server

EXAMPLE_COUNT = 5
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def operations():
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    return [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
async def check_case(app):
    """A blocking function that sends a case and returns its checked response."""
    async with run_server(app) as server:
        with requests.Session() as session:
            session.trust_env = False

            def call_and_validate(case, caller):
                return case.call_and_validate(
                    f"http://{server.address}", session, headers=caller.headers, checks=CHECKS
                )

            yield call_and_validate


async def create_valid_request(factory, operation):
    """Return a caller who may do everything, and the attributes of a case that succeeds."""
    caller = await create_user(factory, role="admin")
    scenario = await create_scenario(factory, owner=caller, administrator=caller)
    query, body, _ = build_request_data(operation.definition.raw["operationId"], scenario, caller)
    path_parameters = {
        name: value
        for name, value in build_path_parameters(scenario, caller).items()
        if f"{{{name}}}" in operation.path
    }
    attributes = {"path_parameters": path_parameters, "query": query, "body": body}
    return caller, {name: values for name, values in attributes.items() if values}


def build_case(operation, attributes):
    """A lone surrogate has no UTF-8 form, so a URL carries the bytes that CESU-8 gives it."""

    def encode_values(name):
        values = attributes.get(name, {}).items()
        return {
            key: str(item).encode(errors="surrogatepass")
            for key, item in values
            if item is not None
        }

    path_parameters = {key: quote(item) for key, item in encode_values("path_parameters").items()}
    url_attributes = {"path_parameters": path_parameters, "query": encode_values("query")}
    return operation.Case(**attributes | url_attributes)


def has_invalid_input(operation):
    # Every string is a well-formed secret.
    return bool(operation.body) or any(
        item.name != "secret" for item in operation.iter_parameters()
    )


def check_generated_cases(operation, mode, caller, valid_attributes, check_case, settings):
    @settings
    @given(case=operation.as_strategy(generation_mode=mode), data=st.data())
    def check_generated_case(case, data):
        # Random ids and times alone would end nearly every request in a 404 or a 422.
        for name, valid_values in valid_attributes.items():
            generated_values = getattr(case, name)
            if isinstance(generated_values, dict):
                fuzzed_keys = data.draw(st.sets(st.sampled_from(list(valid_values)), max_size=2))
                replaced = {
                    key: valid_values[key] for key in valid_values if key not in fuzzed_keys
                }
                setattr(case, name, generated_values | replaced)
        check_case(case, caller)

    check_generated_case()


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
async def test_generated_requests_get_conforming_responses(
    factory, operations, check_case, build_hypothesis_settings, mode
):
    settings = build_hypothesis_settings(EXAMPLE_COUNT)
    for operation in operations:
        if mode.is_positive or has_invalid_input(operation):
            caller, attributes = await create_valid_request(factory, operation)
            await asyncio.to_thread(
                check_generated_cases, operation, mode, caller, attributes, check_case, settings
            )


async def test_boundary_values_get_conforming_responses(factory, operations, check_case):
    for operation in operations:
        caller, attributes = await create_valid_request(factory, operation)
        # By index, because a successful write replaces `attributes` with those of new rows.
        for index in range(len(list(generate_variants(attributes)))):
            case = build_case(operation, list(generate_variants(attributes))[index])
            response = await asyncio.to_thread(check_case, case, caller)
            if response.status_code < 400 and operation.method.upper() != "GET":
                caller, attributes = await create_valid_request(factory, operation)
