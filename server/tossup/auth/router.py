from fastapi import APIRouter

from tossup.auth import service
from tossup.auth.dependencies import ActiveOrSuspendedViewerDep
from tossup.auth.schemas import SessionToken, SignInRequest
from tossup.auth.sessions import revoke_session
from tossup.core.context import ContextDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signin", operation_id="signIn")
async def sign_in(body: SignInRequest, context: ContextDep) -> SessionToken:
    return await service.sign_in(context, email=body.email, password=body.password)


@router.post("/signout", operation_id="signOut", status_code=204)
async def sign_out(viewer: ActiveOrSuspendedViewerDep, context: ContextDep) -> None:
    async with context.begin() as transaction:
        await revoke_session(transaction, viewer.session_id)
