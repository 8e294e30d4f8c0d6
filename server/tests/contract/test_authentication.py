import re
from collections import defaultdict
from uuid import uuid4

import pytest

from tests.support.api_user import assert_error
from tests.support.operations import OPERATIONS
from tossup.models.users import UserStatus

PUBLIC_OPERATION_IDS = {
    "confirmPasswordReset",
    "createAccount",
    "getHandleAvailability",
    "getHealth",
    "getMediaFile",
    "getSharePage",
    "getSupportContact",
    "requestPasswordReset",
    "signIn",
}
SUSPENDED_USER_OPERATION_IDS = {"deleteAccount", "exportAccount", "getAccountStatus", "signOut"}
PRIVATE_OPERATION_IDS = OPERATIONS.keys() - PUBLIC_OPERATION_IDS


async def send_with_random_ids(client, operation_id):
    operation = OPERATIONS[operation_id]
    return await client.request(operation.method, operation.path.format_map(defaultdict(uuid4)))


def test_document_marks_exactly_the_public_operations():
    public_ids = {name for name, operation in OPERATIONS.items() if operation.is_public}

    assert public_ids == PUBLIC_OPERATION_IDS


def test_operation_ids_are_camel_case_phrases():
    assert [name for name in OPERATIONS if not re.fullmatch(r"[a-z]+([A-Z][a-z]+)+", name)] == []


@pytest.mark.parametrize("operation_id", sorted(PRIVATE_OPERATION_IDS))
async def test_request_without_token_returns_401(client, operation_id):
    assert_error(await send_with_random_ids(client, operation_id), 401, "unauthenticated")


@pytest.mark.parametrize(
    "operation_id", sorted(PRIVATE_OPERATION_IDS - SUSPENDED_USER_OPERATION_IDS)
)
async def test_request_of_suspended_user_returns_403(create_user, operation_id):
    user = await create_user(status=UserStatus.SUSPENDED)

    assert_error(await send_with_random_ids(user, operation_id), 403, "account_suspended")
