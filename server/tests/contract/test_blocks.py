"""Every route that returns a person or their content, across a block in each direction."""

import pytest

from tests.support.operations import OPERATIONS
from tests.support.social import block_user, build_comment_body, unfollow_user

UNAFFECTED_OPERATION_IDS = {
    # The viewer's own account, or no person at all.
    *("changePassword", "createDilemma", "deleteAccount", "getAccount", "getAccountStatus"),
    *("getAuraRules", "getOtherSessions", "markNotificationsRead", "registerPushToken"),
    *("revokeOtherSessions", "signOut", "updateAccount", "uploadMedia"),
    # Counts and group management, which have their own block tests.
    *("countUnreadNotifications", "getConversationCounts"),
    *("addMembers", "removeHiddenMembers", "removeMember", "renameGroup"),
    # Managing the block itself, and the viewer's record of their own actions.
    *("blockUser", "exportAccount", "listBlockedUsers", "unblockUser", "unsaveDilemma"),
    # A user must not escape moderation by blocking the moderators.
    *(name for name, operation in OPERATIONS.items() if operation.path.startswith("/moderation")),
    *(name for name, operation in OPERATIONS.items() if operation.is_public),
}


def build_list_requests(scenario):
    """Requests whose responses include the subject among others."""
    return [
        ("getFeed", {"params": {"tab": "for_you"}}),
        ("getFeed", {"params": {"tab": "following"}}),
        ("listDilemmasNeedingVotes", {}),
        ("listSavedDilemmas", {}),
        ("listVotedDilemmas", {}),
        ("searchDilemmas", {"params": {"tag": "zebra"}}),
        ("listPopularTags", {}),
        ("listComments", {"id": scenario.mutual_dilemma["id"]}),
        ("listMentionSuggestions", {"id": scenario.mutual_dilemma["id"]}),
        ("getComment", {"id": scenario.mutual_comment["id"]}),
        ("listReplies", {"id": scenario.mutual_comment["id"]}),
        ("listConversations", {}),
        ("getConversation", {"id": scenario.group["id"]}),
        ("listMessages", {"id": scenario.group["id"]}),
        ("listMessageChanges", {"id": scenario.group["id"], "params": {"afterVersion": 0}}),
        ("listNotifications", {}),
        ("searchUsers", {"params": {"query": "zeb"}}),
        ("listFollowers", {"handle": "mutual"}),
        ("listFollowing", {"handle": "mutual"}),
        ("searchFollowing", {}),
        ("getLadder", {"params": {"period": "week"}}),
        ("getLadder", {"params": {"period": "all_time"}}),
    ]


def build_direct_requests(scenario):
    """Requests that address the subject or their content."""
    profile = {"handle": scenario.subject.handle}
    dilemma = {"id": scenario.dilemma["id"]}
    comment = {"id": scenario.comment["id"]}
    direct_chat = {"id": scenario.direct_chat["id"]}
    option = {"optionId": scenario.dilemma["options"][0]["id"]}
    reply = build_comment_body(parent=scenario.comment)
    report = {"targetKind": "dilemma", "targetId": dilemma["id"], "reason": "spam"}
    return [
        *((name, profile) for name in ("getProfile", "listUserDilemmas", "listFollowers")),
        *((name, profile) for name in ("listFollowing", "followUser", "unfollowUser")),
        *((name, dilemma) for name in ("getDilemma", "getInsights", "createShareLink")),
        *((name, dilemma) for name in ("saveDilemma", "listComments")),
        *((name, dilemma) for name in ("listMentionSuggestions", "closeDilemma", "deleteDilemma")),
        ("castVote", dilemma | {"json": option}),
        ("setOutcome", dilemma | {"json": option}),
        ("createComment", dilemma | {"json": build_comment_body()}),
        ("createComment", {"id": scenario.mutual_dilemma["id"], "json": reply}),
        ("getShareLink", {"id": scenario.share_link["id"]}),
        *((name, comment) for name in ("getComment", "likeComment", "unlikeComment")),
        ("deleteComment", comment),
        ("createReport", {"json": report}),
        ("createConversation", {"json": {"memberIds": [scenario.subject.id]}}),
        *((name, direct_chat) for name in ("getConversation", "listMessages", "acceptRequest")),
        ("markConversationRead", direct_chat | {"json": {"sequence": 1}}),
        ("leaveConversation", direct_chat),
    ]


@pytest.fixture(params=["viewer_blocks", "subject_blocks"])
def create_block(request, scenario):
    users = (scenario.viewer, scenario.subject)
    return lambda: block_user(*(users if request.param == "viewer_blocks" else users[::-1]))


async def list_revealing_operations(scenario, requests):
    """Return the ids of the operations whose response contains a trace of the subject."""
    operation_ids = []
    for operation_id, arguments in requests:
        response = await OPERATIONS[operation_id].send(scenario.viewer, **arguments)
        assert response.status_code == 200, f"{operation_id}: {response.text}"
        if any(trace in response.text.lower() for trace in ("zebra", "🦓", scenario.subject.id)):
            operation_ids.append(operation_id)
    return operation_ids


async def test_every_operation_is_classified(scenario):
    requests = build_list_requests(scenario) + build_direct_requests(scenario)
    tested_ids = {operation_id for operation_id, _ in requests} | {"listSuggestedUsers"}

    assert OPERATIONS.keys() - UNAFFECTED_OPERATION_IDS == tested_ids


async def test_lists_leave_out_the_subject(scenario, create_block):
    requests = build_list_requests(scenario)
    assert await list_revealing_operations(scenario, requests) == [name for name, _ in requests]

    await create_block()

    assert await list_revealing_operations(scenario, requests) == []


async def test_suggestions_leave_out_the_subject(scenario, create_block):
    requests = [("listSuggestedUsers", {})]
    await unfollow_user(scenario.viewer, scenario.subject)
    assert await list_revealing_operations(scenario, requests) == ["listSuggestedUsers"]

    await create_block()

    assert await list_revealing_operations(scenario, requests) == []


async def test_subject_and_their_content_answer_404(scenario, create_block):
    await create_block()

    statuses = [
        (
            operation_id,
            (await OPERATIONS[operation_id].send(scenario.viewer, **arguments)).status_code,
        )
        for operation_id, arguments in build_direct_requests(scenario)
    ]

    assert [entry for entry in statuses if entry[1] != 404] == []
