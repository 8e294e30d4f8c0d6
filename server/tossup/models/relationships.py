from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class Follow(SQLModel, table=True):
    __tablename__ = "follows"
    __table_args__ = (
        Index(None, "followee_id", "created_at", "follower_id"),
        Index(None, "follower_id", "created_at", "followee_id"),
    )

    follower_id: UUID = Field(foreign_key="users.id", primary_key=True)
    followee_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (
        Index(None, "blocked_id", "blocker_id"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime
