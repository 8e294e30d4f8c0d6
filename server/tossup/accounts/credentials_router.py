from fastapi import APIRouter, BackgroundTasks

from tossup.accounts import password_change, password_reset
from tossup.accounts.emails import send_after_response
from tossup.accounts.schemas import (
    OtherSessions,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
)
from tossup.auth.dependencies import ViewerDep
from tossup.auth.schemas import SessionToken
from tossup.auth.sessions import count_other_sessions, revoke_user_sessions
from tossup.core.context import ContextDep

router = APIRouter(tags=["accounts"])


@router.post("/auth/password-reset", operation_id="requestPasswordReset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, context: ContextDep, tasks: BackgroundTasks
) -> None:
    """Email a code. The response is the same whether or not `email` has an account."""
    email = await password_reset.issue_reset_code(context, body.email)
    if email:
        send_after_response(tasks, context.runtime, email)


@router.post("/auth/password-reset/confirm", operation_id="confirmPasswordReset")
async def confirm_password_reset(
    body: PasswordResetConfirmation, context: ContextDep, tasks: BackgroundTasks
) -> SessionToken:
    """Set the password, revoke every session, and start a new one."""
    token, notice = await password_reset.reset_password(context, body)
    send_after_response(tasks, context.runtime, notice)
    return token


@router.put("/account/password", operation_id="changePassword", status_code=204)
async def change_password(
    body: PasswordChangeRequest, viewer: ViewerDep, context: ContextDep, tasks: BackgroundTasks
) -> None:
    """Set the password and revoke the other sessions."""
    notice = await password_change.change_password(context, viewer, body)
    send_after_response(tasks, context.runtime, notice)


@router.get("/account/other-sessions", operation_id="getOtherSessions")
async def get_other_sessions(viewer: ViewerDep, context: ContextDep) -> OtherSessions:
    return OtherSessions(count=await count_other_sessions(context, viewer))


@router.delete("/account/other-sessions", operation_id="revokeOtherSessions", status_code=204)
async def revoke_other_sessions(viewer: ViewerDep, context: ContextDep) -> None:
    async with context.begin() as transaction:
        await revoke_user_sessions(transaction, viewer.id, except_session_id=viewer.session_id)
