"""One application and one migrated database per test process, emptied after each test."""

import asyncio
import itertools
import shutil
import socket
from contextlib import contextmanager
from datetime import date, timedelta

import httpx
import hypothesis
import pytest
import uvicorn
from sqlalchemy import event, text
from sqlmodel import SQLModel

from dev.application import create_dev_app, create_dev_settings
from dev.databases import create_throwaway_database
from tests.support.api_user import PASSWORD, ApiUser
from tests.support.dilemmas import create_dilemma
from tests.support.sockets import RecordingSocket, wait_until
from tossup.auth.passwords import hash_password
from tossup.auth.sessions import create_session
from tossup.core.context import Context
from tossup.features import MINUTE_JOBS
from tossup.models.users import Gender, User

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def shared_app(tmp_path_factory):
    with create_throwaway_database() as database_url:
        app = create_dev_app(
            create_dev_settings(
                database_url=database_url, media_directory=tmp_path_factory.mktemp("media")
            )
        )
        yield app
        await app.state.runtime.close()


@pytest.fixture
async def app(shared_app):
    yield shared_app

    runtime = shared_app.state.runtime
    await runtime.wait_for_background_tasks()
    tables = reversed(SQLModel.metadata.sorted_tables)
    deletions = " ".join(f"DELETE FROM {table.name};" for table in tables)
    await Context(runtime).execute(text(f"DO $$ BEGIN {deletions} END $$"))
    shutil.rmtree(runtime.settings.media_directory)
    runtime.settings.media_directory.mkdir()
    runtime.rate_limiter.reset()
    runtime.services.clock.offset = timedelta()
    runtime.services.push_gateway.tokens.clear()
    runtime.services.push_gateway.pushes.clear()
    runtime.services.mail_gateway.emails.clear()


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def clock(runtime):
    return runtime.services.clock


@pytest.fixture
def context(runtime):
    """Direct database access, at the time when the test started."""
    return Context(runtime)


@pytest.fixture
def client(app):
    """An HTTP client without a token."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
def create_user(app, runtime, password_hash):
    """Create a signed-in user. Keyword arguments set columns of `User`."""
    user_numbers = itertools.count(1)

    async def create(handle=None, **columns):
        handle = handle or f"user_{next(user_numbers)}"
        async with Context(runtime).begin() as transaction:
            defaults = {
                "email": f"{handle.lower()}@example.com",
                "password_hash": password_hash,
                "display_name": handle.title(),
                "birth_date": date(2000, 1, 1),
                "gender": Gender.WOMAN,
                "created_at": transaction.now,
            }
            user = User(handle=handle, **defaults | columns)
            await transaction.add(user)
            session = await create_session(transaction, user.id)
        return ApiUser(app, user=user, token=session.token)

    return create


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def ana(create_user):
    return await create_user("ana")


@pytest.fixture
async def ben(create_user):
    return await create_user("ben")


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


@pytest.fixture
def run_minute_jobs(runtime):
    async def run():
        for job in MINUTE_JOBS:
            await job(Context(runtime))
        await runtime.wait_for_background_tasks()

    return run


@pytest.fixture
def record_queries(runtime):
    """A context manager that yields the list of SQL statements executed inside it."""
    engines = (runtime.database.autocommit_engine, runtime.database.transaction_engine)

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        for engine in engines:
            event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            for engine in engines:
                event.remove(engine.sync_engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture(scope="session")
async def server_url(shared_app):
    """The application on a loopback port, without its job scheduler."""
    listener = socket.create_server(("127.0.0.1", 0))
    config = uvicorn.Config(
        shared_app, lifespan="off", log_level="warning", timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    serve_task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serve_task


@pytest.fixture
async def connect_socket(runtime, server_url):
    """Open a `RecordingSocket` for a user."""
    sockets = []

    async def connect(user, url=server_url):
        sockets.append(recording_socket := RecordingSocket())
        await recording_socket.open(url, user.token)
        return recording_socket

    yield connect
    await asyncio.gather(*(recording_socket.disconnect() for recording_socket in sockets))
    manager = runtime.sockets.server.manager
    await wait_until(lambda: not any(manager.get_participants("/", None)))
