from collections.abc import Sequence

from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User
from tintling.errors import NotFoundError, ProRequiredError, UnauthorizedError
from tintling.media.storage import MediaStorage
from tintling.templates.files import TEMPLATES_BUCKET, build_preview_key, read_page_json
from tintling.templates.models import Template


async def list_templates(session: AsyncSession, *, include_retired: bool = False) -> Sequence[Template]:
    query = select(Template).order_by(col(Template.sort), col(Template.id))
    if not include_retired:
        query = query.where(not_(Template.is_retired))
    return (await session.exec(query)).all()


async def read_template_page(
    session: AsyncSession, media_storage: MediaStorage, *, template_id: str, user: User | None
) -> bytes:
    template = await session.get(Template, template_id)
    if template is None or template.is_retired:
        raise NotFoundError
    if template.is_pro:
        if user is None:
            raise UnauthorizedError
        if not user.is_pro:
            raise ProRequiredError
    return await read_page_json(media_storage, template.source_hash)


async def read_template_preview(media_storage: MediaStorage, source_hash: str) -> bytes:
    try:
        return await media_storage.read_file(TEMPLATES_BUCKET, build_preview_key(source_hash))
    except FileNotFoundError:
        raise NotFoundError from None


async def lock_templates(session: AsyncSession) -> None:
    """Make other writers wait until the transaction ends. Readers are not blocked."""
    connection = await session.connection()
    await connection.exec_driver_sql("LOCK TABLE templates IN EXCLUSIVE MODE")
