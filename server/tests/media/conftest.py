import pytest


@pytest.fixture
async def user(create_user):
    return await create_user()
