"""Database access and the current time for one request, socket event or job."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, TypeAlias

from fastapi import Depends, Request
from sqlalchemy import CursorResult, Executable, insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import SQLModel

from tossup.core.runtime import Runtime, SideEffect, run_side_effect

Parameters: TypeAlias = Mapping[str, Any] | None
Result: TypeAlias = CursorResult[*tuple[Any, ...]]


class Context:
    """Runs each statement in autocommit mode, and holds no connection between statements."""

    def __init__(self, runtime: Runtime, now: datetime | None = None) -> None:
        self.runtime = runtime
        self.now = now or runtime.services.clock.get_time()

    async def execute(self, statement: Executable, parameters: Parameters = None) -> Result:
        async with self.runtime.database.autocommit_engine.connect() as connection:
            return await connection.execute(statement, parameters)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["Transaction"]:
        """Commit when the block ends, then run its side effects. An exception rolls back."""
        async with self.runtime.database.transaction_engine.begin() as connection:
            transaction = Transaction(self.runtime, self.now, connection)
            yield transaction
        for side_effect in transaction.side_effects:
            await run_side_effect(side_effect)


class Transaction(Context):
    def __init__(self, runtime: Runtime, now: datetime, connection: AsyncConnection) -> None:
        super().__init__(runtime, now)
        self._connection = connection
        self.side_effects: list[SideEffect] = []

    async def execute(self, statement: Executable, parameters: Parameters = None) -> Result:
        return await self._connection.execute(statement, parameters)

    async def add(self, *records: SQLModel) -> None:
        """Insert `records`, which belong to one table."""
        if records:
            rows = [record.model_dump() for record in records]
            await self._connection.execute(insert(type(records[0])), rows)

    def after_commit(self, side_effect: SideEffect) -> None:
        """Run `side_effect` after the commit and before the response."""
        self.side_effects.append(side_effect)


async def _create_request_context(request: Request) -> Context:
    return Context(request.app.state.runtime)


ContextDep = Annotated[Context, Depends(_create_request_context)]
