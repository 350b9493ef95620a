from datetime import timedelta

from fastapi import APIRouter, Response, UploadFile

from tintling.auth.dependencies import CurrentUser
from tintling.body_limits import limit_body_size
from tintling.database import DatabaseSession
from tintling.line_art.decoding import MAX_IMAGE_BYTES
from tintling.line_art.page import Page
from tintling.media import service
from tintling.media.errors import ImageTooLargeError
from tintling.media.schemas import UploadResponse
from tintling.rate_limits.dependencies import limit_per_token
from tintling.rate_limits.service import RateLimit
from tintling.resources import AppResources
from tintling.schemas import UserText

MULTIPART_OVERHEAD_BYTES = 4096
UPLOAD_RATE_LIMIT = RateLimit("uploads", 200, timedelta(hours=1))

router = APIRouter(tags=["media"])


@router.post("/uploads", dependencies=[limit_per_token(UPLOAD_RATE_LIMIT)])
@limit_body_size(MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES, ImageTooLargeError)
async def create_upload(file: UploadFile, user: CurrentUser, resources: AppResources) -> UploadResponse:
    """Store a JPEG, PNG or WebP image of up to 20 MB and 50 megapixels: upright, re-encoded, with no metadata."""
    upload = await service.create_upload(resources, user_id=user.id, content=await file.read())
    return UploadResponse(input_image_key=upload.key)


@router.get("/media/{key}", responses={200: {"model": Page, "content": {"image/jpeg": {}, "image/png": {}}}})
async def get_media(key: UserText, user: CurrentUser, session: DatabaseSession, resources: AppResources) -> Response:
    """Return the page that a result key names, or the image that an input image key names."""
    content = await service.read_media(session, resources.media_storage, user_id=user.id, key=key)
    return Response(content, media_type=service.get_media_type(key), headers={"Cache-Control": "no-store"})
