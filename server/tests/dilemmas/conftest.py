import pytest

from tests.support.dilemmas import create_dilemma


@pytest.fixture
async def author(create_user):
    return await create_user("author")


@pytest.fixture
async def viewer(create_user):
    return await create_user("viewer")


@pytest.fixture
async def dilemma(author):
    """Open for 24 hours, with two options."""
    return await create_dilemma(author)
