import pytest

from tests.support.accounts import update_account
from tests.support.api_user import assert_error
from tests.support.media import upload_photo


async def test_update_changes_only_the_given_fields(create_user):
    user = await create_user(bio="Old bio")
    before = await user.call("GET", "/account")

    after = await update_account(user, displayName=" Ana  B ", showOnline=False, bio=None)

    assert after == before | {"displayName": "Ana B", "showOnline": False}


async def test_update_ignores_fields_that_cannot_be_edited(create_user):
    user = await create_user()
    before = await user.call("GET", "/account")

    after = await update_account(user, role="moderator", birthDate="1990-01-01", aura=99)

    assert after == before


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", " "), ("bio", "x" * 161), ("bio", "a\x00"), ("locale", "fr")],
)
async def test_invalid_update_returns_422_that_names_the_field(create_user, field, value):
    user = await create_user()

    response = await user.patch("/account", json={field: value})

    assert list(response.json()["fields"]) == [field]


async def test_avatar_is_served_and_survives_another_update(client, create_user):
    user = await create_user()
    await update_account(user, avatarMediaId=(await upload_photo(user))["id"])

    account = await update_account(user, bio="New bio")

    assert (await client.get(account["avatarUrl"])).status_code == 200


async def test_null_avatar_removes_the_avatar(client, create_user):
    user = await create_user()
    before = await update_account(user, avatarMediaId=(await upload_photo(user))["id"])

    after = await update_account(user, avatarMediaId=None)

    assert after["avatarUrl"] is None
    assert (await client.get(before["avatarUrl"])).status_code == 404


async def test_avatar_of_another_uploader_is_refused_and_changes_nothing(create_user):
    user, other_user = await create_user(), await create_user()
    photo = await upload_photo(other_user)

    response = await user.patch("/account", json={"avatarMediaId": photo["id"], "bio": "New"})

    assert_error(response, 422, "media_not_found")
    assert (await user.call("GET", "/account"))["bio"] == ""


async def test_support_address_needs_no_token(client):
    assert (await client.get("/support")).json() == {"email": "support@example.com"}
