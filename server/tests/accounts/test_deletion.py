from datetime import timedelta

import pytest
from sqlalchemy import select, text, update
from sqlmodel import SQLModel

from tests.support.accounts import request_sign_in, request_sign_up
from tests.support.api_user import assert_error
from tests.support.chat import list_messages
from tests.support.database import sum_ledger
from tests.support.dilemmas import build_dilemma_body, create_dilemma, get_dilemma
from tests.support.media import list_media_files
from tests.support.moderation import create_moderator, moderate_target, report_target
from tests.support.social import (
    delete_comment,
    follow_user,
    like_comment,
    list_comments,
    post_comment,
)
from tests.support.sockets import wait_until
from tossup.accounts import deletion
from tossup.core.errors import UnauthenticatedError
from tossup.dilemmas import creation
from tossup.dilemmas.schemas import DilemmaCreate
from tossup.models.accounts import PendingErasure
from tossup.models.users import User


async def find_columns(context, substring):
    """Return every "table.column" in which some value contains `substring`, in any case."""
    columns = set()
    for table in SQLModel.metadata.sorted_tables:
        statement = text(
            f"SELECT key FROM {table.name} AS record, json_each_text(to_json(record)) "
            "WHERE value ILIKE :pattern"
        )
        result = await context.execute(statement, {"pattern": f"%{substring}%"})
        columns |= {f"{table.name}.{key}" for key in result.scalars()}
    return columns


async def test_deletion_leaves_no_text_in_any_table_and_no_file(activity, context, runtime):
    assert {"users.email", "messages.body", "reports.note"} < await find_columns(context, "zebra")

    await activity.user.call("DELETE", "/account")

    assert await find_columns(context, "zebra") == set()
    assert list_media_files(runtime) == []


async def test_deletion_keeps_only_report_snapshots(activity, create_user, context, runtime):
    moderator = await create_moderator(create_user)
    await report_target(activity.friend, "user", activity.user.id)
    await moderate_target(moderator, "user", activity.user.id, "suspend", reason="Zebra spams")

    await activity.user.call("DELETE", "/account")

    media_directory = runtime.settings.media_directory
    directories = {path.relative_to(media_directory).parts[0] for path in list_media_files(runtime)}
    assert await find_columns(context, "zebra") == {"reports.snapshot"}
    assert directories == {"evidence"}


async def test_deletion_removes_the_users_private_rows(activity, context):
    await activity.user.call("DELETE", "/account")

    tables = {column.split(".")[0] for column in await find_columns(context, activity.user.id)}
    user = (await context.execute(select(User).where(User.id == activity.user.uuid))).one()
    assert tables.isdisjoint(
        {"sessions", "password_resets", "saves", "reactions", "follows", "blocks", "comment_likes"}
    )
    assert "notifications.user_id" not in await find_columns(context, activity.user.id)
    assert (user.password_hash, user.birth_date, user.gender) == (None, None, "undisclosed")


async def test_others_keep_the_vote_and_see_placeholders(activity):
    await activity.user.call("DELETE", "/account")

    friend = activity.friend
    [comment] = await list_comments(friend, activity.friend_dilemma)
    _, message = await list_messages(friend, activity.conversation)
    assert (await get_dilemma(friend, activity.friend_dilemma))["voteCount"] == 1
    assert (comment["state"], comment["author"], comment["text"]) == ("deleted", None, "")
    assert (message["deletedForAll"], message["body"]) == (True, "")


async def test_follows_and_likes_are_undone_once(activity, context, clock, run_minute_jobs):
    await activity.user.call("DELETE", "/account")
    clock.advance(deletion.SECOND_ERASURE_DELAY)
    await run_minute_jobs()

    friend = activity.friend
    profile = await friend.call("GET", "/users/friend")
    [comment] = await list_comments(friend, activity.friend_dilemma)
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)
    assert comment["replies"][0]["likeCount"] == 0
    assert profile["aura"] == await sum_ledger(context, friend) == 1


async def test_deletion_revokes_every_session_and_closes_sockets(
    client, create_user, connect_socket
):
    user = await create_user()
    socket = await connect_socket(user)

    assert (await user.delete("/account")).status_code == 204

    assert_error(await user.get("/account"), 401, "unauthenticated")
    assert_error(await request_sign_in(client, user.email), 401, "invalid_credentials")
    assert await wait_until(lambda: not socket.connected)


async def test_email_and_handle_become_available(client, create_user):
    await (await create_user("ana")).call("DELETE", "/account")

    assert (await request_sign_up(client, email="ana@example.com", handle="ana")).status_code == 201


async def test_minute_job_completes_an_interrupted_erasure(
    activity, context, clock, run_minute_jobs
):
    async def fail(_transaction, _user_id):
        raise ConnectionError

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(deletion, "erase_user_dilemmas", fail)
        await activity.user.call("DELETE", "/account")
    assert "dilemmas.text" in await find_columns(context, "zebra")

    clock.advance(timedelta(minutes=5))
    await run_minute_jobs()

    assert await find_columns(context, "zebra") == set()
    assert (await context.execute(select(PendingErasure))).all() == []


async def test_minute_job_erases_a_write_that_was_in_flight(
    create_user, context, clock, run_minute_jobs
):
    user = await create_user()
    await user.call("DELETE", "/account")
    await context.execute(update(User).values(bio="Zebra bio"))

    clock.advance(timedelta(minutes=5))
    await run_minute_jobs()

    assert await find_columns(context, "zebra") == set()


async def test_comments_and_replies_without_replies_become_placeholders(create_user):
    user, author = await create_user(), await create_user()
    dilemma = await create_dilemma(author)
    comment = await post_comment(user, dilemma)
    reply = await post_comment(user, dilemma, parent=await post_comment(author, dilemma))
    await delete_comment(user, await post_comment(user, dilemma))

    await user.call("DELETE", "/account")

    author_thread, user_thread = await list_comments(author, dilemma)
    assert [
        (item["id"], item["state"], item["author"], item["text"])
        for item in (user_thread, *author_thread["replies"])
    ] == [(comment["id"], "deleted", None, ""), (reply["id"], "deleted", None, "")]


async def test_query_count_does_not_grow_with_follows_and_likes(create_user, record_queries):
    async def count_deletion_queries(other_count):
        user = await create_user()
        for _ in range(other_count):
            other = await create_user()
            await follow_user(other, user)
            await like_comment(user, await post_comment(other, await create_dilemma(other)))
        with record_queries() as statements:
            await user.call("DELETE", "/account")
        return len(statements)

    assert await count_deletion_queries(3) == await count_deletion_queries(1)


async def test_dilemma_that_arrives_after_the_deletion_is_refused(create_user, context):
    user = await create_user()
    await user.call("DELETE", "/account")
    body = DilemmaCreate.model_validate(build_dilemma_body(text="Zebra"))

    with pytest.raises(UnauthenticatedError):
        await creation.create_dilemma(context, author_id=user.uuid, body=body)

    assert await find_columns(context, "zebra") == set()
