"""Routes of share links, and their public page."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Request
from fastapi.responses import HTMLResponse

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import Context, ContextDep
from tossup.core.schemas import PathId
from tossup.dilemmas.schemas import ShareLinkDetails
from tossup.dilemmas.share_links import get_or_create_share_link, get_shared_dilemma_id
from tossup.dilemmas.share_page import render_share_page

router = APIRouter(tags=["sharing"])


def _build_share_url(context: Context, request: Request, share_id: UUID | str) -> str:
    base_url = context.runtime.settings.public_url or str(request.base_url).rstrip("/")
    return f"{base_url}/s/{share_id}"


@router.post("/dilemmas/{id}/share-links", operation_id="createShareLink", status_code=201)
async def create_share_link(
    dilemma_id: PathId, request: Request, viewer: ViewerDep, context: ContextDep
) -> ShareLinkDetails:
    share_id = await get_or_create_share_link(context, sharer_id=viewer.id, dilemma_id=dilemma_id)
    url = _build_share_url(context, request, share_id)
    return ShareLinkDetails(id=share_id, url=url, dilemma_id=dilemma_id)


@router.get("/share-links/{id}", operation_id="getShareLink")
async def get_share_link(
    share_id: PathId, request: Request, viewer: ViewerDep, context: ContextDep
) -> ShareLinkDetails:
    dilemma_id = await get_shared_dilemma_id(context, viewer_id=viewer.id, share_id=share_id)
    url = _build_share_url(context, request, share_id)
    return ShareLinkDetails(id=share_id, url=url, dilemma_id=dilemma_id)


@router.get(
    "/s/{shareId}",
    operation_id="getSharePage",
    responses={
        status: {"description": description, "content": {"text/html": {"schema": {}}}}
        for status, description in [(200, "The share page"), (404, "The dilemma is gone")]
    },
)
async def get_share_page(
    # A truncated link gets the page for a missing dilemma, not a JSON validation error.
    share_id: Annotated[str, Path(alias="shareId")],
    request: Request,
    context: ContextDep,
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    return await render_share_page(
        context,
        share_id=share_id,
        url=_build_share_url(context, request, share_id),
        accept_language=accept_language,
    )
