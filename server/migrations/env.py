"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the configuration."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import tossup.models  # noqa: F401 (registers the tables)
from tossup.core.database import parse_database_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
