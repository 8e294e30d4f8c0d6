from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.errors import create_field_error
from tossup.core.schemas import PathId
from tossup.media import service
from tossup.media.errors import CorruptMediaError
from tossup.media.limits import UPLOAD_LIMIT
from tossup.media.schemas import MediaItem
from tossup.media.storage import FileName

UPLOAD_PATH = "/media"

_BINARY_SCHEMA = {"type": "string", "format": "binary"}
_UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": _BINARY_SCHEMA},
                "required": ["file"],
            }
        }
    },
}
_FILE_CONTENT = {
    media_type: {"schema": _BINARY_SCHEMA}
    for media_type in ("image/jpeg", "image/gif", "video/mp4")
}
_FILE_HEADERS = {
    # A shared cache would keep serving a file after its parent is deleted or hidden.
    "Cache-Control": "private, max-age=86400, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


# A declared body parameter would make FastAPI store the body before it authenticates the request.
@router.post(
    UPLOAD_PATH,
    operation_id="uploadMedia",
    status_code=201,
    openapi_extra={"requestBody": _UPLOAD_REQUEST_BODY},
)
async def upload_media(request: Request, viewer: ViewerDep, context: ContextDep) -> MediaItem:
    """Re-encode a photo, GIF or video. It is purged unless it is attached within 24 hours."""
    await context.runtime.rate_limiter.check(UPLOAD_LIMIT, viewer.id)
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise create_field_error("file", "missing", "must be a multipart file")
            # An interrupted transfer is free. A refused file counts, because it was decoded.
            await context.runtime.rate_limiter.consume(UPLOAD_LIMIT, viewer.id)
            return await service.store_upload(context, user_id=viewer.id, source=file.file)
    except ClientDisconnect:
        raise CorruptMediaError from None


@router.get(
    "/media/{id}/{fileName}",
    operation_id="getMediaFile",
    response_class=FileResponse,
    responses={
        200: {"description": "The file", "content": _FILE_CONTENT},
        206: {"description": "The requested range of the file", "content": _FILE_CONTENT},
    },
)
async def get_media_file(
    media_id: PathId,
    file_name: Annotated[FileName, Path(alias="fileName")],
    context: ContextDep,
) -> FileResponse:
    """Serve a file without a token, because its URL is unguessable. Supports `Range`."""
    path = await service.get_servable_path(context, media_id, file_name)
    return FileResponse(path, headers=_FILE_HEADERS)
