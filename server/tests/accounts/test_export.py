from tests.support.api_user import assert_error
from tests.support.social import block_user


async def test_export_is_a_json_download(create_user):
    response = await (await create_user("ana")).get("/account/export")

    assert response.headers["Content-Type"] == "application/json"
    assert response.headers["Content-Disposition"].startswith('attachment; filename="tossup-')
    assert response.json()["account"]["email"] == "ana@example.com"


async def test_export_holds_every_section(activity):
    export = await activity.user.call("GET", "/account/export")

    [dilemma] = export["dilemmas"]
    assert [section for section, value in export.items() if not value] == []
    assert (dilemma["text"], dilemma["outcomeNote"]) == ("Zebra dilemma", "Zebra outcome")
    assert [(option["label"], option["voteCount"]) for option in dilemma["options"]] == [
        ("Zebra one", 1),
        ("Zebra two", 0),
    ]
    assert [vote["optionLabel"] for vote in export["votes"]] == ["Tea"]
    assert [message["body"] for message in export["messages"]] == ["Zebra message"]
    assert [user["handle"] for user in export["blockedUsers"]] == ["blocked"]


async def test_export_holds_no_secret_and_nothing_private_of_others(activity):
    text = (await activity.user.get("/account/export")).text

    excluded = ["argon2", "Friend's", "blocker", activity.friend.email, "snapshot", "actorId"]
    assert [value for value in excluded if value in text] == []


async def test_export_hides_the_option_text_of_a_blocked_author(activity):
    await block_user(activity.friend, activity.user)

    export = await activity.user.call("GET", "/account/export")

    assert [vote["optionLabel"] for vote in export["votes"]] == [None]


async def test_eleventh_export_in_an_hour_returns_429(create_user):
    user = await create_user()
    for _ in range(10):
        await user.call("GET", "/account/export")

    assert_error(await user.get("/account/export"), 429, "rate_limited")
