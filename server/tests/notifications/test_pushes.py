import pytest

from tests.support.dilemmas import cast_vote, create_dilemma
from tests.support.notifications import register_push_token
from tests.support.social import follow_user
from tossup.models.notifications import NotificationKind
from tossup.models.users import Locale
from tossup.notifications.push_texts import TITLES_BY_LOCALE


@pytest.fixture
def list_pushes(client):
    async def list_payloads():
        return [push["payload"] for push in (await client.get("/dev/pushes")).json()]

    return list_payloads


async def test_registration_reaches_the_gateway(create_user, runtime):
    user = await create_user()

    await register_push_token(user)

    [token] = runtime.services.push_gateway.tokens
    assert (token.user_id, token.value, token.platform) == (user.uuid, "abc", "ios")


async def test_push_has_the_recipients_language_and_tokens(create_user, list_pushes):
    user = await create_user(locale=Locale.ES)
    await register_push_token(user)

    await follow_user(await create_user(display_name="Ana {0}"), user)

    [push] = await list_pushes()
    assert push["title"] == "Ana {0} ha empezado a seguirte"
    assert [token["value"] for token in push["tokens"]] == ["abc"]


async def test_sign_out_drops_the_token(create_user, list_pushes):
    user = await create_user()
    await register_push_token(user)
    await user.call("POST", "/auth/signout")

    await follow_user(await create_user(), user)

    assert [push["tokens"] for push in await list_pushes()] == [[]]


async def test_token_moves_to_the_next_account_on_the_device(create_user, list_pushes):
    previous_user, current_user = await create_user(), await create_user()
    await register_push_token(previous_user)
    await register_push_token(current_user)

    await follow_user(current_user, previous_user)

    assert [push["tokens"] for push in await list_pushes()] == [[]]


async def test_unread_votes_cause_one_push(create_user, list_pushes):
    dilemma = await create_dilemma(await create_user())

    for _ in range(3):
        await cast_vote(await create_user(), dilemma)

    assert [push["body"] for push in await list_pushes()] == [dilemma["text"]]


async def test_gateway_failure_leaves_the_notification(create_user, runtime, monkeypatch):
    async def fail_to_send(_user_id, _payload):
        raise ConnectionError

    monkeypatch.setattr(runtime.services.push_gateway, "send", fail_to_send)
    user = await create_user()

    await follow_user(await create_user(), user)

    assert len(await user.list_items("/notifications")) == 1


@pytest.mark.parametrize("locale", Locale)
def test_every_kind_has_a_title(locale):
    assert set(TITLES_BY_LOCALE[locale]) == set(NotificationKind)
