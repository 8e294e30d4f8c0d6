"""Generated requests for every operation, sent to the server on its loopback port."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import update

from tests.support.operations import DOCUMENT, OPERATIONS
from tossup.models.users import Role, User

EXAMPLE_COUNT = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def get_existing_path_parameters(scenario, path):
    """Random ids reach only the 404 branch, so half of the requests address real records."""
    ids_by_collection = {
        "dilemmas": scenario.mutual_dilemma["id"],
        "comments": scenario.mutual_comment["id"],
        "conversations": scenario.group["id"],
        "share-links": scenario.share_link["id"],
    }
    collection = path.split("/")[1]
    parameters = {"id": ids_by_collection[collection]} if collection in ids_by_collection else {}
    return parameters | {"handle": scenario.subject.handle, "shareId": scenario.share_link["id"]}


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS))
async def test_responses_match_the_document(scenario, context, server_url, operation_id):
    await context.execute(
        update(User).where(User.id == scenario.mutual.uuid).values(role=Role.MODERATOR)
    )
    operation = SCHEMA.find_operation_by_id(operation_id)
    existing_parameters = get_existing_path_parameters(scenario, operation.path)
    statuses = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=st.one_of(
            operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
        ),
        uses_existing_record=st.booleans(),
    )
    def send_generated_requests(case, uses_existing_record):
        if uses_existing_record:
            for name in case.path_parameters.keys() & existing_parameters.keys():
                case.path_parameters[name] = existing_parameters[name]
        response = case.call(
            base_url=server_url, headers={"Authorization": f"Bearer {scenario.mutual.token}"}
        )
        case.validate_response(response, checks=CHECKS)
        statuses.append(response.status_code)

    # The requests block, and the server runs on this thread's event loop.
    await asyncio.to_thread(send_generated_requests)

    assert statuses
