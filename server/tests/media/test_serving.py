from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.api_user import assert_error
from tests.support.media import list_media_files, upload_gif, upload_photo, upload_video
from tossup.media.lifecycle import match_id, set_media_hidden
from tossup.models.users import User, UserStatus


@pytest.mark.parametrize(
    ("upload", "expected_type"),
    [(upload_photo, "image/jpeg"), (upload_gif, "image/gif"), (upload_video, "video/mp4")],
)
async def test_file_is_served_without_a_token_and_not_to_shared_caches(
    user, client, upload, expected_type
):
    response = await client.get((await upload(user))["url"])

    assert response.headers["Content-Type"] == expected_type
    assert response.headers["Cache-Control"].startswith("private")


async def test_range_request_returns_only_those_bytes(user, client):
    url = (await upload_video(user))["url"]
    content = (await client.get(url)).content

    response = await client.get(url, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, content[100:200])
    assert response.headers["Content-Range"] == f"bytes 100-199/{len(content)}"


async def test_range_past_the_end_returns_416(user, client):
    url = (await upload_video(user))["url"]

    assert (await client.get(url, headers={"Range": "bytes=99999999-"})).status_code == 416


async def test_unknown_id_returns_404(client):
    assert_error(await client.get(f"/media/{uuid4()}/photo.jpg"), 404, "not_found")


async def test_file_name_of_another_kind_returns_404(user, client):
    media = await upload_photo(user)

    assert_error(await client.get(f"/media/{media['id']}/video.mp4"), 404, "not_found")


async def test_hidden_media_return_404_until_restored(user, client, context, runtime):
    media = await upload_photo(user)
    paths = list_media_files(runtime)

    for is_hidden, expected_status in ((True, 404), (False, 200)):
        async with context.begin() as transaction:
            await set_media_hidden(transaction, match_id(media["id"]), is_hidden=is_hidden)

        assert (await client.get(media["url"])).status_code == expected_status
        assert (await client.get(media["thumbnailUrl"])).status_code == expected_status
        assert list_media_files(runtime) == paths


async def test_media_of_a_suspended_uploader_return_404(user, client, context):
    media = await upload_photo(user)

    await context.execute(update(User).values(status=UserStatus.SUSPENDED))

    assert_error(await client.get(media["url"]), 404, "not_found")
