"""Every way in which a dilemma becomes unavailable, against every way to reach it."""

import pytest
from sqlalchemy import select

from tests.support.api_user import assert_error
from tests.support.database import run_command, suspend_user
from tests.support.dilemmas import (
    cast_vote,
    close_dilemma,
    create_dilemma,
    create_share_link,
    get_dilemma,
    list_ids,
    request_vote,
    save_dilemma,
    set_outcome,
)
from tests.support.media import list_media_files, upload_photo
from tests.support.notifications import list_notifications, register_push_token
from tests.support.social import block_user, follow_user
from tossup.dilemmas.removal import erase_user_dilemmas, set_dilemma_hidden
from tossup.models.dilemmas import Dilemma, DilemmaTag, Option, Save, Vote

LIST_PATHS = [
    "/feed",
    "/feed?tab=following",
    "/feed/needs-votes",
    "/search/dilemmas?tag=tea",
    "/tags/popular",
    "/saved",
    "/my-votes",
]


@pytest.fixture(params=["deleted", "hidden", "suspended", "viewer blocks", "author blocks"])
def make_unavailable(request, author, viewer, context):
    async def apply(dilemma):
        match request.param:
            case "deleted":
                await author.call("DELETE", f"/dilemmas/{dilemma['id']}")
            case "hidden":
                await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)
            case "suspended":
                await suspend_user(context, author)
            case "viewer blocks":
                await block_user(viewer, author)
            case "author blocks":
                await block_user(author, viewer)

    return apply


async def test_unavailable_dilemma_is_in_no_list(author, viewer, make_unavailable):
    await follow_user(viewer, author)
    dilemmas = [await create_dilemma(author, tags=["tea"]) for _ in range(2)]
    await save_dilemma(viewer, dilemmas[0])
    await cast_vote(viewer, dilemmas[0])
    for path in LIST_PATHS:
        assert (await viewer.call("GET", path))["items"] != [], path

    for dilemma in dilemmas:
        await make_unavailable(dilemma)

    for path in LIST_PATHS:
        assert (await viewer.call("GET", path))["items"] == [], path


async def test_unavailable_dilemma_answers_404(viewer, dilemma, make_unavailable, context):
    link = await create_share_link(viewer, dilemma)
    path = f"/dilemmas/{dilemma['id']}"

    await make_unavailable(dilemma)

    for response in (
        await viewer.get(path),
        await viewer.delete(path),
        await request_vote(viewer, dilemma),
        await viewer.put(f"{path}/save"),
        await viewer.post(f"{path}/share-links"),
        await viewer.post(f"{path}/close"),
        await viewer.put(f"{path}/outcome", json={"optionId": dilemma["options"][0]["id"]}),
        await viewer.get(f"{path}/insights"),
        await viewer.get(f"/share-links/{link['id']}"),
    ):
        assert_error(response, 404, "not_found")
    assert (await context.execute(select(Vote.user_id))).all() == []


async def test_only_the_author_may_manage_a_dilemma(author, viewer, dilemma):
    path = f"/dilemmas/{dilemma['id']}"

    for response in (
        await viewer.delete(path),
        await viewer.post(f"{path}/close"),
        await viewer.put(f"{path}/outcome", json={"optionId": dilemma["options"][0]["id"]}),
        await viewer.get(f"{path}/insights"),
    ):
        assert_error(response, 403, "forbidden")
    assert await get_dilemma(author, dilemma) == dilemma


async def test_deletion_erases_text_and_files(author, client, context, runtime):
    photo = await upload_photo(author)
    options = [{"label": "Tea", "mediaId": photo["id"]}, "Coffee"]
    dilemma = await create_dilemma(author, tags=["tea"], options=options)
    await close_dilemma(author, dilemma)
    await set_outcome(author, dilemma, note="Tea it is")

    await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    stored = await context.execute(select(Dilemma.text, Dilemma.tags, Dilemma.outcome_note))
    assert stored.one() == ("", [], None)
    assert set((await context.execute(select(Option.label))).scalars()) == {""}
    assert (await context.execute(select(DilemmaTag.tag))).all() == []
    assert list_media_files(runtime) == []
    assert (await client.get(photo["url"])).status_code == 404
    assert_error(await author.get(f"/dilemmas/{dilemma['id']}"), 404, "not_found")


async def test_author_sees_their_hidden_dilemma(author, viewer, dilemma, context):
    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)

    assert (await get_dilemma(author, dilemma))["state"] == "hidden"
    assert await list_ids(author, "/users/author/dilemmas") == [dilemma["id"]]
    assert await list_ids(viewer, "/users/author/dilemmas") == []
    assert_error(await author.post(f"/dilemmas/{dilemma['id']}/close"), 404, "not_found")


async def test_restoring_brings_back_the_dilemma_and_its_files(author, viewer, client, context):
    photo = await upload_photo(author)
    dilemma = await create_dilemma(author, mediaIds=[photo["id"]])
    card = await get_dilemma(viewer, dilemma)
    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)
    assert (await client.get(photo["url"])).status_code == 404

    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=False)

    assert await get_dilemma(viewer, dilemma) == card
    assert (await client.get(photo["url"])).status_code == 200


async def test_restored_dilemma_stays_closed(author, viewer, dilemma, context, run_minute_jobs):
    await close_dilemma(author, dilemma)
    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)

    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=False)

    assert_error(await request_vote(viewer, dilemma), 403, "voting_ended")
    await run_minute_jobs()
    assert len(await list_notifications(author, "dilemma_closed")) == 1


async def test_hiding_and_restoring_leave_a_deleted_dilemma_deleted(author, dilemma, context):
    await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)
    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=False)

    assert (await context.execute(select(Dilemma.state))).scalar_one() == "deleted"


async def test_erasing_a_user_keeps_their_votes(author, viewer, dilemma, context):
    await create_dilemma(viewer)
    await cast_vote(viewer, dilemma)
    await save_dilemma(viewer, dilemma)

    await run_command(context, erase_user_dilemmas, viewer.id)

    assert [(card["id"], card["voteCount"]) for card in await author.list_items("/feed")] == [
        (dilemma["id"], 1)
    ]
    assert (await context.execute(select(Save.user_id))).all() == []


async def test_nothing_that_the_author_receives_identifies_a_voter(
    author, viewer, dilemma, connect_socket, runtime
):
    socket = await connect_socket(author)
    await socket.request("results:subscribe", {"dilemmaId": dilemma["id"]})
    await register_push_token(author, "a")
    link = await create_share_link(author, dilemma)
    await cast_vote(viewer, dilemma, share_id=link["id"])
    await socket.wait_for_event("results:changed")
    payloads = [await close_dilemma(author, dilemma), await set_outcome(author, dilemma)]
    await runtime.wait_for_background_tasks()

    path = f"/dilemmas/{dilemma['id']}"
    for readable_path in (
        *LIST_PATHS,
        *(path, f"{path}/insights", f"/share-links/{link['id']}", "/users/author/dilemmas"),
        *("/notifications", "/account/export"),
    ):
        payloads.append(await author.call("GET", readable_path))

    pushes = [push for push in runtime.services.push_gateway.pushes if push[0] == author.uuid]
    received_text = repr([payloads, socket.events, pushes])
    assert pushes
    assert viewer.id not in received_text
    assert "'viewer'" not in received_text.lower()
