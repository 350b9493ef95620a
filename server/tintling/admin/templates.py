"""An operator's changes to the template catalog."""

from uuid import uuid4

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.admin.errors import SvgRefusedError, UnusableImageError
from tintling.admin.schemas import TemplateCreateRequest, TemplateUpdateRequest
from tintling.errors import NotFoundError
from tintling.line_art.errors import ImageDecodingError, UnusablePageError
from tintling.media.errors import convert_decoding_error
from tintling.process_pool import ProcessPool
from tintling.resources import Resources
from tintling.templates.conversion import TemplateFiles, convert_source, describe_page
from tintling.templates.files import hash_source, write_files
from tintling.templates.models import Template
from tintling.templates.service import list_templates, lock_templates
from tintling.templates.svg_validation import InvalidSvgError


async def create_template(session: AsyncSession, resources: Resources, request: TemplateCreateRequest) -> Template:
    source_data = await request.file.read()
    files = await convert_upload(resources.process_pool, source_data)
    source_hash = hash_source(source_data)
    await write_files(resources.media_storage, source_hash, files)

    await lock_templates(session)
    last_sort = (await session.exec(select(func.coalesce(func.max(Template.sort), -1)))).one()
    template = Template(
        id=str(uuid4()),
        sort=last_sort + 1,
        source_hash=source_hash,
        **request.model_dump(exclude={"file"}),
        **describe_page(files.page),
    )
    session.add(template)
    await session.commit()
    return template


async def convert_upload(process_pool: ProcessPool, source_data: bytes) -> TemplateFiles:
    try:
        return await process_pool.run_task(convert_source, source_data)
    except ImageDecodingError as error:
        raise convert_decoding_error(error) from None
    except InvalidSvgError as error:
        raise SvgRefusedError(str(error)) from None
    except UnusablePageError as error:
        raise UnusableImageError(str(error)) from None


async def update_template(session: AsyncSession, template_id: str, request: TemplateUpdateRequest) -> Template:
    template = await session.get(Template, template_id, with_for_update=True)
    if template is None:
        raise NotFoundError
    apply_edits(template, request.model_dump(exclude_none=True))
    await session.commit()
    return template


async def reorder_templates(session: AsyncSession, first_ids: list[str]) -> list[Template]:
    await lock_templates(session)
    templates_by_id = {template.id: template for template in await list_templates(session, include_retired=True)}
    if unknown_ids := set(first_ids).difference(templates_by_id):
        raise NotFoundError(f"templateIds contains unknown ids: {', '.join(sorted(unknown_ids))}.")
    templates = [templates_by_id[template_id] for template_id in dict.fromkeys([*first_ids, *templates_by_id])]
    for sort, template in enumerate(templates):
        apply_edits(template, {"sort": sort})
    await session.commit()
    return templates


def apply_edits(template: Template, values: dict[str, object]) -> None:
    template.sqlmodel_update(values)
    template.edited_fields = sorted({*template.edited_fields, *values})
