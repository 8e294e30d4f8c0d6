from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from slowapi.util import get_remote_address

from tossup.accounts import deletion, export, onboarding, service
from tossup.accounts.export_schemas import AccountExport
from tossup.accounts.schemas import (
    Account,
    AccountStatus,
    AccountUpdate,
    HandleAvailability,
    OnboardingRequest,
    SupportContact,
)
from tossup.auth.dependencies import ActiveOrSuspendedViewerDep, ViewerDep
from tossup.auth.schemas import SessionToken
from tossup.core.context import ContextDep
from tossup.users.handles import Handle

router = APIRouter(tags=["accounts"])


@router.post("/auth/onboarding", operation_id="createAccount", status_code=201)
async def create_account(
    body: OnboardingRequest, request: Request, context: ContextDep
) -> SessionToken:
    return await onboarding.create_account(
        context, body, client_address=get_remote_address(request)
    )


@router.get("/auth/handle-availability", operation_id="getHandleAvailability")
async def get_handle_availability(
    handle: Annotated[Handle, Query()], context: ContextDep
) -> HandleAvailability:
    is_available = await onboarding.is_handle_available(context, handle)
    return HandleAvailability(handle=handle, is_available=is_available)


@router.get("/account", operation_id="getAccount")
async def get_account(viewer: ViewerDep, context: ContextDep) -> Account:
    return await service.get_account(context, viewer.id)


@router.patch("/account", operation_id="updateAccount")
async def update_account(body: AccountUpdate, viewer: ViewerDep, context: ContextDep) -> Account:
    async with context.begin() as transaction:
        await service.update_account(transaction, viewer.id, body)
    return await service.get_account(context, viewer.id)


@router.delete("/account", operation_id="deleteAccount", status_code=204)
async def delete_account(viewer: ActiveOrSuspendedViewerDep, context: ContextDep) -> None:
    await deletion.delete_account(context, viewer.id)


@router.get("/account/export", operation_id="exportAccount", response_model=AccountExport)
async def export_account(viewer: ActiveOrSuspendedViewerDep, context: ContextDep) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="tossup-{context.now.date()}.json"',
        "Cache-Control": "no-store",
    }
    content = await export.export_account(context, viewer.id)
    return Response(content, media_type="application/json", headers=headers)


@router.get("/account/status", operation_id="getAccountStatus")
async def get_account_status(
    viewer: ActiveOrSuspendedViewerDep, context: ContextDep
) -> AccountStatus:
    """Also answers a suspended user, with the reason."""
    return await service.get_account_status(context, viewer.id)


@router.get("/support", operation_id="getSupportContact")
async def get_support_contact(context: ContextDep) -> SupportContact:
    return SupportContact(email=context.runtime.settings.support_email)
