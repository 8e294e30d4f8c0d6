import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import literal, select

from tests.support.api_user import assert_error
from tests.support.dilemmas import create_dilemma
from tests.support.media import list_media_files, upload_gif, upload_photo, upload_video
from tests.support.pixels import download_image
from tossup.core.errors import ValidationFailedError
from tossup.media.attachments import attach_to_dilemma, attach_to_message, set_avatar
from tossup.media.errors import MediaNotFoundError
from tossup.media.lifecycle import list_stored_media, match_avatar
from tossup.media.queries import build_dilemma_media_json


@pytest.fixture
def attach_message_media(context):
    async def attach(user, media):
        async with context.begin() as transaction:
            await attach_to_message(transaction, user_id=user.uuid, media_id=UUID(media["id"]))

    return attach


@pytest.fixture
async def attach_dilemma_media(context, user):
    """Attach media to a new dilemma of `user`, and return the media that it then embeds."""
    dilemma_id = UUID((await create_dilemma(user))["id"])

    async def attach(*media_items):
        media_ids = [UUID(media["id"]) for media in media_items]
        async with context.begin() as transaction:
            await attach_to_dilemma(
                transaction, user_id=user.uuid, dilemma_id=dilemma_id, media_ids=media_ids
            )
        result = await context.execute(select(build_dilemma_media_json(literal(dilemma_id))))
        return [media["id"] for media in result.scalar_one()]

    return attach


@pytest.fixture
def replace_avatar(context, user):
    async def replace(media):
        async with context.begin() as transaction:
            await set_avatar(transaction, user_id=user.uuid, media_id=media and UUID(media["id"]))
        return (await user.call("GET", "/account"))["avatarUrl"]

    return replace


async def test_dilemma_keeps_the_order_of_its_media(user, attach_dilemma_media):
    first, second, third = [
        await upload(user) for upload in (upload_photo, upload_gif, upload_photo)
    ]

    media_ids = await attach_dilemma_media(third, first, second)

    assert media_ids == [third["id"], first["id"], second["id"]]


async def test_dilemma_refuses_a_video_with_a_photo(user, attach_dilemma_media):
    with pytest.raises(ValidationFailedError, match="photos or one video"):
        await attach_dilemma_media(await upload_video(user), await upload_photo(user))


async def test_dilemma_refuses_the_same_photo_twice(user, attach_dilemma_media):
    photo = await upload_photo(user)

    with pytest.raises(ValidationFailedError, match="duplicates"):
        await attach_dilemma_media(photo, photo)


async def test_refused_attachment_leaves_the_other_uploads_usable(user, attach_dilemma_media):
    photo = await upload_photo(user)

    with pytest.raises(MediaNotFoundError):
        await attach_dilemma_media(photo, {"id": str(uuid4())})

    assert await attach_dilemma_media(photo) == [photo["id"]]


async def test_only_the_uploader_can_attach(user, create_user, attach_message_media):
    photo = await upload_photo(user)

    with pytest.raises(MediaNotFoundError):
        await attach_message_media(await create_user(), photo)


async def test_concurrent_attachments_of_one_upload_have_one_winner(user, attach_message_media):
    photo = await upload_photo(user)

    results = await asyncio.gather(
        *(attach_message_media(user, photo) for _ in range(4)), return_exceptions=True
    )

    assert [isinstance(result, MediaNotFoundError) for result in results].count(False) == 1


async def test_message_refuses_a_video(user, attach_message_media):
    with pytest.raises(ValidationFailedError, match="photo or GIF"):
        await attach_message_media(user, await upload_video(user))


async def test_avatar_is_a_still_square(user, client, replace_avatar):
    avatar = await download_image(client, await replace_avatar(await upload_gif(user)))

    assert (avatar.format, avatar.size) == ("JPEG", (320, 320))


async def test_new_avatar_deletes_the_previous_one(user, client, replace_avatar):
    previous_url = await replace_avatar(await upload_photo(user))

    await replace_avatar(await upload_photo(user))

    assert_error(await client.get(previous_url), 404, "not_found")


async def test_repeating_the_current_avatar_keeps_it(user, client, replace_avatar):
    photo = await upload_photo(user)
    await replace_avatar(photo)

    assert (await client.get(await replace_avatar(photo))).status_code == 200


async def test_refused_avatar_keeps_the_current_one(user, client, replace_avatar):
    avatar_url = await replace_avatar(await upload_photo(user))

    with pytest.raises(ValidationFailedError):
        await replace_avatar(await upload_video(user))

    assert (await client.get(avatar_url)).status_code == 200


async def test_removing_the_avatar_deletes_its_files(user, runtime, replace_avatar):
    await replace_avatar(await upload_photo(user))

    assert await replace_avatar(None) is None
    assert list_media_files(runtime) == []


async def test_concurrent_replacements_leave_one_avatar(user, context, replace_avatar):
    photos = [await upload_photo(user) for _ in range(4)]

    await asyncio.gather(*map(replace_avatar, photos))

    (avatar,) = await list_stored_media(context, match_avatar(user.uuid))
    assert str(avatar.item.id) in (await user.call("GET", "/account"))["avatarUrl"]
