import pytest

from tests.support.chat import create_direct_chat, send_message
from tests.support.dilemmas import create_dilemma
from tests.support.media import upload_photo
from tests.support.moderation import create_moderator
from tests.support.social import post_comment


@pytest.fixture
async def moderator(create_user):
    return await create_moderator(create_user, "moderator")


@pytest.fixture
async def author(create_user):
    return await create_user("author", bio="Reported bio")


@pytest.fixture
async def reporter(create_user):
    return await create_user("reporter")


@pytest.fixture
async def dilemma(author):
    photo = await upload_photo(author)
    return await create_dilemma(author, text="Reported dilemma", mediaIds=[photo["id"]])


@pytest.fixture
async def comment(author, dilemma):
    return await post_comment(author, dilemma, "Reported comment")


@pytest.fixture
async def conversation(author, reporter):
    return await create_direct_chat(author, reporter)


@pytest.fixture
async def author_socket(author, connect_socket):
    return await connect_socket(author)


@pytest.fixture
async def message(author, author_socket, conversation):
    photo = await upload_photo(author)
    return await send_message(author_socket, conversation, "Reported message", mediaId=photo["id"])


@pytest.fixture
def target_ids(author, dilemma, comment, message):
    """One target of each kind, all by `author` and visible to `reporter`."""
    return {
        "dilemma": dilemma["id"],
        "comment": comment["id"],
        "message": message["id"],
        "user": author.id,
    }
