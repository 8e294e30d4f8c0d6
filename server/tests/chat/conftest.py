import pytest

from tests.support.chat import create_direct_chat, create_group


@pytest.fixture
async def cyrus(create_user):
    return await create_user("cyrus")


@pytest.fixture
async def ana_socket(connect_socket, ana):
    return await connect_socket(ana)


@pytest.fixture
async def ben_socket(connect_socket, ben):
    return await connect_socket(ben)


@pytest.fixture
async def cyrus_socket(connect_socket, cyrus):
    return await connect_socket(cyrus)


@pytest.fixture
async def chat(ana, ben):
    """An accepted direct conversation."""
    return await create_direct_chat(ana, ben)


@pytest.fixture
async def group(ana, ben, cyrus):
    """A group that `ana` owns."""
    return await create_group(ana, ben, cyrus)
