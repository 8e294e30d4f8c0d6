import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.api_user import assert_error
from tests.support.dilemmas import cast_vote, create_dilemma
from tests.support.notifications import list_notification_kinds
from tests.support.social import (
    block_user,
    follow_user,
    get_handles,
    list_comments,
    post_comment,
    request_comment,
)
from tossup.comments.mentions import parse_mentions


@pytest.mark.parametrize(
    "text",
    ["@ana?", "(@ana)", "@ANA's", "hi.@ana", "你好@ana你好", "🙂@ana", "@ana @Ana", "ok/@ana"],
)
def test_text_mentions_ana(text):
    assert parse_mentions(text) == {"ana"}


@pytest.mark.parametrize(
    "text",
    [
        "bo@ana.com",
        "иван@ana.com",
        "https://example.com/@ana",
        "example.com/a?by=@ana",
        "@ana@example.social",
        "@anaïs",
        "@an",
        "@" + "a" * 21,
    ],
)
def test_text_mentions_nobody(text):
    assert parse_mentions(text) == set()


@given(st.text(), st.from_regex(r"[A-Za-z0-9_]{3,20}", fullmatch=True), st.text())
def test_handle_between_spaces_is_always_a_mention(prefix, handle, suffix):
    assert handle.lower() in parse_mentions(f"{prefix} @{handle} {suffix}")


async def test_existing_unblocked_handles_are_linked_and_notified(create_user, ana, ben, dilemma):
    blocker = await create_user("blocker")
    await block_user(blocker, ana)

    comment = await post_comment(ana, dilemma, "@BEN @blocker @nobody")

    assert get_handles(comment["mentions"]) == ["ben"]
    assert await list_notification_kinds(ben) == ["mention"]
    assert await list_notification_kinds(blocker) == []


async def test_mention_is_not_linked_for_a_viewer_across_a_block(author, ana, ben, dilemma):
    await post_comment(ana, dilemma, "@ben")
    await block_user(ben, author)

    assert (await list_comments(author, dilemma))[0]["mentions"] == []


async def test_mentioned_asker_gets_one_notification(author, ana, dilemma):
    await post_comment(ana, dilemma, "@author")

    assert await list_notification_kinds(author) == ["mention"]


async def test_mention_in_a_blocked_thread_does_not_notify(author, ana, ben, dilemma):
    parent = await post_comment(ana, dilemma)
    await block_user(ben, ana)

    await post_comment(author, dilemma, "@ben", parent=parent)

    assert await list_notification_kinds(ben) == []


async def test_unlisted_dilemma_notifies_only_its_author_voters_and_commenters(
    create_user, author, ana
):
    dilemma = await create_dilemma(author, visibility="unlisted")
    voter, commenter, outsider = [await create_user() for _ in range(3)]
    await cast_vote(voter, dilemma)
    await post_comment(commenter, dilemma)
    users = [author, voter, commenter, outsider]

    comment = await post_comment(ana, dilemma, " ".join(f"@{user.handle}" for user in users))

    is_notified = ["mention" in await list_notification_kinds(user) for user in users]
    assert is_notified == [True, True, True, False]
    # Linking only the notified users would reveal who voted.
    assert len(comment["mentions"]) == 4


async def test_more_than_ten_mentions_return_422(create_user, ana, dilemma):
    mentions = [f"@{(await create_user()).handle}" for _ in range(11)]

    assert_error(await request_comment(ana, dilemma, " ".join(mentions)), 422, "too_many_mentions")
    assert len((await post_comment(ana, dilemma, " ".join(mentions[:10])))["mentions"]) == 10


async def list_suggested_handles(user, dilemma, query):
    path = f"/dilemmas/{dilemma['id']}/mention-suggestions"
    return get_handles(await user.list_items(path, query=query))


async def test_suggestions_list_the_thread_then_followed_users_then_others(
    create_user, ana, dilemma, record_queries
):
    with record_queries() as empty_list_queries:
        await list_suggested_handles(ana, dilemma, "sam")
    await post_comment(await create_user("sam_z"), dilemma)
    await follow_user(ana, await create_user("sam_m"))
    await create_user("sam_a")
    await block_user(await create_user("sam_blocker"), ana)

    with record_queries() as long_list_queries:
        handles = await list_suggested_handles(ana, dilemma, "SAM")

    assert handles == ["sam_z", "sam_m", "sam_a"]
    assert len(long_list_queries) == len(empty_list_queries)


async def test_suggestions_before_typing_omit_the_viewer_and_voters(create_user, ana, ben, dilemma):
    await cast_vote(await create_user(), dilemma)
    await post_comment(ana, dilemma)
    await post_comment(ben, dilemma)

    assert await list_suggested_handles(ana, dilemma, "") == ["author", "ben"]
