"""Direct reads and writes, for state that the API does not expose."""

from uuid import UUID

from sqlalchemy import func, select, update

from tossup.models.aura import AuraEvent
from tossup.models.users import User, UserStatus


async def count_rows(context, table):
    return (await context.execute(select(func.count()).select_from(table))).scalar_one()


async def sum_ledger(context, user):
    statement = select(func.sum(AuraEvent.points)).where(AuraEvent.user_id == user.uuid)
    return (await context.execute(statement)).scalar() or 0


async def suspend_user(context, user):
    """Set the status without a report or a moderator."""
    await context.execute(update(User).filter_by(id=user.uuid).values(status=UserStatus.SUSPENDED))


async def run_command(context, command, record_id, **options):
    """Call a service function on `record_id`, a string, in a transaction of its own."""
    async with context.begin() as transaction:
        await command(transaction, UUID(record_id), **options)
