import pytest

from tests.support.dilemmas import create_dilemma


@pytest.fixture
async def asker(create_user):
    return await create_user("asker")


@pytest.fixture
async def dilemma(asker):
    return await create_dilemma(asker)


@pytest.fixture
async def ana(create_user):
    return await create_user("ana")


@pytest.fixture
async def bob(create_user):
    return await create_user("bob")
