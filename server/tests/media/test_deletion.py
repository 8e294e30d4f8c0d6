from datetime import timedelta

import pytest

from tests.support.dilemmas import create_dilemma
from tests.support.media import list_media_files, upload_photo, upload_video
from tossup.media import jobs
from tossup.media.lifecycle import delete_media, list_stored_media, match_id, match_uploader
from tossup.media.storage import get_temporary_root


async def test_deleting_a_dilemma_removes_its_files(user, client, runtime):
    video = await upload_video(user)
    dilemma = await create_dilemma(user, mediaIds=[video["id"]])

    await user.call("DELETE", f"/dilemmas/{dilemma['id']}")

    assert (await client.get(video["url"])).status_code == 404
    assert list_media_files(runtime) == []


async def test_deleting_by_uploader_keeps_the_media_of_others(user, create_user, context, runtime):
    other_photo = await upload_photo(await create_user())
    await upload_photo(user)

    async with context.begin() as transaction:
        await delete_media(transaction, match_uploader(user.uuid))

    assert {path.parent.name for path in list_media_files(runtime)} == {other_photo["id"]}


async def test_rolled_back_deletion_keeps_the_files(user, client, context):
    photo = await upload_photo(user)

    async def delete_and_fail():
        async with context.begin() as transaction:
            await delete_media(transaction, match_id(photo["id"]))
            raise RuntimeError("rollback")

    with pytest.raises(RuntimeError, match="rollback"):
        await delete_and_fail()

    assert (await client.get(photo["url"])).status_code == 200


async def test_stored_paths_hold_the_served_files(user, client, context):
    video = await upload_video(user)

    (stored,) = await list_stored_media(context, match_id(video["id"]))

    assert stored.path.read_bytes() == (await client.get(video["url"])).content
    assert stored.thumbnail_path.read_bytes() == (await client.get(video["thumbnailUrl"])).content


async def test_unattached_uploads_are_purged_after_24_hours(
    user, runtime, clock, run_minute_jobs, monkeypatch
):
    monkeypatch.setattr(jobs, "PURGE_BATCH_SIZE", 2)
    for _ in range(3):
        await upload_photo(user)

    clock.offset = timedelta(hours=24)
    await run_minute_jobs()

    assert list_media_files(runtime) == []


async def test_purge_keeps_recent_and_attached_uploads(user, client, clock, run_minute_jobs):
    attached_photo = await upload_photo(user)
    await create_dilemma(user, mediaIds=[attached_photo["id"]])
    clock.offset = timedelta(hours=2)
    recent_photo = await upload_photo(user)

    clock.offset = timedelta(hours=25)
    await run_minute_jobs()

    for photo in (attached_photo, recent_photo):
        assert (await client.get(photo["url"])).status_code == 200


@pytest.mark.parametrize(("age_hours", "is_kept"), [(0, True), (25, False)])
async def test_output_of_a_killed_process_is_purged_once_it_is_old(
    runtime, clock, run_minute_jobs, age_hours, is_kept
):
    output_directory = get_temporary_root(runtime.settings) / "abandoned"
    output_directory.mkdir(parents=True)

    clock.offset = timedelta(hours=age_hours)
    await run_minute_jobs()

    assert output_directory.exists() == is_kept
