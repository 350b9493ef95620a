from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.artworks.helpers import PAGE, put_record
from tests.auth.helpers import queue_generation, request_code
from tintling.generations.enums import GenerationStatus
from tintling.generations.models import Generation
from tintling.generations.results import write_results
from tintling.generations.usage import add_usage
from tintling.line_art.page import Page
from tintling.media.models import UPLOAD_BUCKET, Upload


@pytest.fixture
async def account_resources(account_client, mailer, session, resources):
    """Give the account a row in every table, and return the ids by the name of their path parameter."""
    await account_client.purchase_pro()
    await request_code(account_client, mailer)
    await queue_generation(account_client)

    generation_id = await queue_generation(account_client)
    generation = await session.get_one(Generation, generation_id)
    generation.result_keys = await write_results(resources.media_storage, generation, [Page.model_validate(PAGE)])
    generation.status = GenerationStatus.SUCCEEDED
    generation.finished_at = datetime.now(UTC)
    await add_usage(session, generation.user_id, generation.usage_day, 1)

    await resources.media_storage.write_file(UPLOAD_BUCKET, "doodle.png", b"image bytes")
    session.add(
        Upload(key="doodle.png", user_id=account_client.user_id, expires_at=datetime.now(UTC) + timedelta(days=1))
    )
    await session.commit()

    record_id = str(uuid4())
    for collection in ("artworks", "characters", "stories"):
        (await put_record(account_client, record_id, "first", collection=collection)).raise_for_status()
    record_ids = {"artwork_id": record_id, "character_id": record_id, "story_id": record_id}
    return {"generation_id": generation_id, "key": generation.result_keys[0], **record_ids}
