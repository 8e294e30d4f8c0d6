"""PostgreSQL connection pools."""

from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, Engine, event, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from tossup.core.settings import Settings


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@event.listens_for(Engine, "handle_error")
def _remove_error_detail(context: ExceptionContext) -> None:
    """PostgreSQL's DETAIL line quotes the failing row, and users' text must not reach the log."""
    if context.sqlalchemy_exception is not None:
        for error in (context.original_exception, context.sqlalchemy_exception):
            error.args = (str(error.args[0]).partition("\n")[0],)


def _create_engine(settings: Settings, **options: Any) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
        # JIT compilation takes longer than the queries that it would accelerate.
        connect_args={"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
        **options,
    )


class Database:
    """Two pools, so that writers waiting for a row lock never starve readers.

    Autocommit also saves the BEGIN and ROLLBACK round trips of a read, and keeps psycopg's
    prepared statements, which a rollback discards.
    """

    def __init__(self, settings: Settings) -> None:
        self.autocommit_engine = _create_engine(
            settings, isolation_level="AUTOCOMMIT", pool_reset_on_return=None
        )
        self.transaction_engine = _create_engine(settings)

    async def close(self) -> None:
        await self.autocommit_engine.dispose()
        await self.transaction_engine.dispose()
