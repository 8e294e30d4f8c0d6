from uuid import uuid4

import pytest

from tests.support.dilemmas import cast_vote, close_dilemma, create_dilemma, create_share_link


async def test_user_has_one_link_per_dilemma(author, viewer, dilemma):
    link = await create_share_link(viewer, dilemma)

    assert await create_share_link(viewer, dilemma) == link
    assert await create_share_link(author, dilemma) != link


async def test_link_resolves_without_naming_its_sharer(author, viewer, dilemma):
    share_id = (await create_share_link(author, dilemma))["id"]

    assert await viewer.call("GET", f"/share-links/{share_id}") == {
        "id": share_id,
        "url": f"http://testserver/s/{share_id}",
        "dilemmaId": dilemma["id"],
    }


async def test_link_uses_the_public_url(author, dilemma, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "public_url", "https://tossup.example")

    link = await create_share_link(author, dilemma)

    assert link["url"] == f"https://tossup.example/s/{link['id']}"


async def test_page_previews_the_dilemma_and_opens_the_app(author, client):
    link = await create_share_link(author, await create_dilemma(author, visibility="unlisted"))

    response = await client.get(link["url"])

    assert response.headers["content-type"].startswith("text/html")
    assert '<meta property="og:title" content="What should I drink?" />' in response.text
    assert '<meta property="og:description" content="Tea · Coffee" />' in response.text
    assert f'href="tossup://s/{link["id"]}">Open in Tossup</a>' in response.text
    assert "noindex" in response.headers["x-robots-tag"]


async def test_page_does_not_depend_on_votes(author, viewer, client):
    pages = []
    for option_index in (0, 1):
        dilemma = await create_dilemma(author)
        link = await create_share_link(author, dilemma)
        await cast_vote(viewer, dilemma, option_index)
        await close_dilemma(author, dilemma)
        pages.append((await client.get(link["url"])).text.replace(link["id"], ""))

    assert pages[0] == pages[1]
    assert "Voting has ended" in pages[0]


async def test_page_escapes_users_text(author, client):
    markup = '"><script>alert(1)</script>'
    dilemma = await create_dilemma(author, text=markup, options=[markup, "{{ 7 * 7 }}"])

    response = await client.get((await create_share_link(author, dilemma))["url"])

    assert "<script" not in response.text
    assert "&#34;&gt;&lt;script&gt;" in response.text
    assert "{{ 7 * 7 }}" in response.text


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("es-MX,es;q=0.9,en;q=0.8", "Abrir en Tossup"),
        ("ca, es;q=0.9", "Abrir en Tossup"),
        ("en-GB,es;q=0.5", "Open in Tossup"),
        ("fr-ES", "Open in Tossup"),
    ],
)
async def test_page_follows_the_language(author, client, dilemma, accept_language, expected):
    link = await create_share_link(author, dilemma)

    response = await client.get(link["url"], headers={"Accept-Language": accept_language})

    assert expected in response.text


async def test_page_of_a_deleted_dilemma_says_that_it_is_gone(author, client, dilemma):
    link = await create_share_link(author, dilemma)
    await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    response = await client.get(link["url"])

    assert response.status_code == 404
    assert "This dilemma is gone" in response.text


@pytest.mark.parametrize("share_id", [str(uuid4()), "3f2a"], ids=["unknown", "truncated"])
async def test_page_of_a_wrong_link_says_that_it_is_gone(client, share_id):
    response = await client.get(f"/s/{share_id}")

    assert response.status_code == 404
    assert "This dilemma is gone" in response.text
