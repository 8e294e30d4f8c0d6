"""FastAPI dependencies that authenticate a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tossup.auth.sessions import Viewer, load_viewer
from tossup.auth.tokens import decode_token
from tossup.core.context import Context, ContextDep
from tossup.core.errors import ForbiddenError, UnauthenticatedError
from tossup.models.users import Role

_CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def _get_session_id(context: Context, credentials: HTTPAuthorizationCredentials | None) -> UUID:
    if credentials is None:
        raise UnauthenticatedError
    return decode_token(context.runtime.settings, credentials.credentials)


async def _get_active_viewer(context: ContextDep, credentials: _CredentialsDep) -> Viewer:
    return await load_viewer(context, _get_session_id(context, credentials))


async def _get_any_viewer(context: ContextDep, credentials: _CredentialsDep) -> Viewer:
    return await load_viewer(context, _get_session_id(context, credentials), allow_suspended=True)


ViewerDep = Annotated[Viewer, Depends(_get_active_viewer)]
ActiveOrSuspendedViewerDep = Annotated[Viewer, Depends(_get_any_viewer)]


async def _get_moderator(viewer: ViewerDep) -> Viewer:
    if viewer.role is not Role.MODERATOR:
        raise ForbiddenError("This route requires the moderator role")
    return viewer


ModeratorDep = Annotated[Viewer, Depends(_get_moderator)]
