import pytest

from tests.support.chat import create_direct_chat, create_group


@pytest.fixture
async def ana(create_user):
    return await create_user("ana")


@pytest.fixture
async def ben(create_user):
    return await create_user("ben")


@pytest.fixture
async def cy(create_user):
    return await create_user("cyrus")


@pytest.fixture
async def ana_socket(connect_socket, ana):
    return await connect_socket(ana)


@pytest.fixture
async def ben_socket(connect_socket, ben):
    return await connect_socket(ben)


@pytest.fixture
async def cy_socket(connect_socket, cy):
    return await connect_socket(cy)


@pytest.fixture
async def chat(ana, ben):
    """An accepted direct conversation."""
    return await create_direct_chat(ana, ben)


@pytest.fixture
async def group(ana, ben, cy):
    """A group that `ana` owns."""
    return await create_group(ana, ben, cy)
