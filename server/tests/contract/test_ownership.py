"""Every route that changes something refuses a signed-in user who does not own it."""

import pytest
from sqlalchemy import select
from sqlmodel import SQLModel

from tests.support.chat import create_direct_chat, send_message, start_chat
from tests.support.dilemmas import build_dilemma_body, close_dilemma, create_dilemma
from tests.support.media import upload_photo
from tests.support.moderation import create_moderator, moderate_target, report_target
from tests.support.operations import OPERATIONS
from tests.support.social import follow_user

OWN_STATE_OPERATION_IDS = {
    # These take no id of another user's record: they change the caller's own state only.
    *("changePassword", "deleteAccount", "markNotificationsRead", "registerPushToken"),
    *("revokeOtherSessions", "signOut", "uploadMedia"),
    # Any user may do these to whatever is visible.
    *("blockUser", "unblockUser", "followUser", "unfollowUser", "createConversation"),
    *("castVote", "saveDilemma", "unsaveDilemma", "createShareLink"),
    *("createComment", "likeComment", "unlikeComment"),
}
OWNED_OPERATION_IDS = sorted(
    name
    for name, operation in OPERATIONS.items()
    if operation.method != "GET" and not operation.is_public and name not in OWN_STATE_OPERATION_IDS
)


@pytest.fixture
async def arguments_by_operation(scenario, create_user, connect_socket):
    """Valid requests of `viewer` for records that others own. The viewer is in the group."""
    subject, mutual = scenario.subject, scenario.mutual
    closed_dilemma = await close_dilemma(subject, await create_dilemma(subject))
    photo = await upload_photo(subject)
    candidate = await create_user()
    await follow_user(scenario.viewer, candidate)

    private_chat = await create_direct_chat(subject, mutual)
    private_message = await send_message(await connect_socket(subject), private_chat)
    request = await start_chat(subject, candidate)

    await report_target(mutual, "comment", scenario.comment["id"])
    moderator = await create_moderator(create_user)
    action = await moderate_target(moderator, "comment", scenario.comment["id"], "dismiss")
    await report_target(mutual, "dilemma", scenario.dilemma["id"])

    group = {"id": scenario.group["id"]}
    return {
        "deleteDilemma": {"id": scenario.dilemma["id"]},
        "closeDilemma": {"id": scenario.dilemma["id"]},
        "setOutcome": {
            "id": closed_dilemma["id"],
            "json": {"optionId": closed_dilemma["options"][0]["id"]},
        },
        "createDilemma": {"json": build_dilemma_body(mediaIds=[photo["id"]])},
        "updateAccount": {"json": {"avatarMediaId": photo["id"]}},
        "deleteComment": {"id": scenario.comment["id"]},
        "renameGroup": group | {"json": {"name": "Renamed"}},
        "addMembers": group | {"json": {"memberIds": [candidate.id]}},
        "removeMember": group | {"userId": subject.id},
        "removeHiddenMembers": group,
        "acceptRequest": {"id": request["id"]},
        "leaveConversation": {"id": private_chat["id"]},
        "markConversationRead": {"id": private_chat["id"], "json": {"sequence": 1}},
        "createReport": {
            "json": {"targetKind": "message", "targetId": private_message["id"], "reason": "spam"}
        },
        "applyModerationAction": {
            "json": {"targetKind": "dilemma", "targetId": scenario.dilemma["id"], "action": "hide"}
        },
        "undoModerationAction": {"id": action["id"]},
    }


async def dump_database(context):
    await context.runtime.wait_for_background_tasks()
    return {
        table.name: sorted(map(repr, await context.execute(select(table))))
        for table in SQLModel.metadata.sorted_tables
    }


@pytest.mark.parametrize("operation_id", OWNED_OPERATION_IDS)
async def test_non_owner_is_refused_and_changes_nothing(
    scenario, arguments_by_operation, context, operation_id
):
    rows_before = await dump_database(context)

    operation = OPERATIONS[operation_id]
    response = await operation.send(scenario.viewer, **arguments_by_operation[operation_id])

    assert response.json()["code"] in {"forbidden", "not_found", "media_not_found"}
    assert await dump_database(context) == rows_before
