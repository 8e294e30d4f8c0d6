from tests.support.api_user import assert_error
from tests.support.dilemmas import build_dilemma_body, create_dilemma, get_dilemma
from tests.support.media import upload_photo, upload_video


def build_picture_options(*media_items):
    return [
        {"label": f"Option {index}", "mediaId": item["id"]}
        for index, item in enumerate(media_items)
    ]


async def test_media_keep_their_order(author, viewer):
    photos = [await upload_photo(author) for _ in range(3)][::-1]

    dilemma = await create_dilemma(author, mediaIds=[photo["id"] for photo in photos])

    assert (await get_dilemma(viewer, dilemma))["media"] == photos


async def test_option_pictures_are_attached_once(author):
    photos = [await upload_photo(author) for _ in range(2)]

    dilemma = await create_dilemma(
        author, options=build_picture_options(*photos), mediaIds=[photos[0]["id"]]
    )

    assert dilemma["media"] == photos
    assert [option["mediaId"] for option in dilemma["options"]] == [item["id"] for item in photos]


async def test_option_pictures_count_towards_the_limit(author):
    photos = [await upload_photo(author) for _ in range(11)]
    body = build_dilemma_body(
        options=build_picture_options(*photos[:2]), mediaIds=[photo["id"] for photo in photos[2:]]
    )

    response = await author.post("/dilemmas", json=body)

    assert response.json()["fields"] == {"mediaIds": "too_long"}


async def test_video_as_option_picture_returns_422(author):
    options = [*build_picture_options(await upload_video(author)), "No"]

    response = await author.post("/dilemmas", json=build_dilemma_body(options=options))

    assert response.json()["fields"] == {"options": "invalid_media_kind"}


async def test_another_users_upload_is_refused_and_nothing_is_stored(author, viewer):
    body = build_dilemma_body(mediaIds=[(await upload_photo(viewer))["id"]])

    assert_error(await author.post("/dilemmas", json=body), 422, "media_not_found")
    assert await author.list_items("/feed") == []


async def test_retry_does_not_attach_again(author):
    body = build_dilemma_body(mediaIds=[(await upload_photo(author))["id"]])

    card = await author.call("POST", "/dilemmas", json=body)

    assert await author.call("POST", "/dilemmas", json=body) == card
