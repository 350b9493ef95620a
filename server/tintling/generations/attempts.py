"""Runs one attempt of a claimed generation and records its outcome."""

import logging
import random
from datetime import UTC, datetime, timedelta

from tintling.generations import queue
from tintling.generations.enums import GenerationErrorCode
from tintling.generations.models import Generation
from tintling.generations.pipeline import GenerationPipeline
from tintling.generations.results import RESULT_BUCKET, write_results
from tintling.image_service.errors import ContentRefusedError, ImageServiceError, ImageServiceTimeoutError
from tintling.line_art.page import Page
from tintling.resources import Resources

FIRST_RETRY_DELAY_SECONDS = 2
RETRY_DELAY_FACTOR = 4
MAX_RETRY_JITTER_FACTOR = 1.25

logger = logging.getLogger(__name__)


async def run_attempt(resources: Resources, pipeline: GenerationPipeline, generation: Generation) -> None:
    try:
        if pages := await pipeline.create_pages(generation):
            await record_success(resources, generation, pages)
        else:
            await record_failure(resources, generation, GenerationErrorCode.UNUSABLE_IMAGE)
    except ContentRefusedError:
        await record_failure(resources, generation, GenerationErrorCode.CONTENT_REFUSED)
    except ImageServiceError as error:
        logger.warning("Generation %s, attempt %d: %s", generation.id, generation.attempt_number, error)
        is_timeout = isinstance(error, ImageServiceTimeoutError)
        error_code = GenerationErrorCode.GENERATION_TIMEOUT if is_timeout else GenerationErrorCode.GENERATION_FAILED
        if error.is_retryable:
            await retry_or_fail(resources, generation, error_code, error.retry_after_seconds)
        else:
            await record_failure(resources, generation, error_code)
    except Exception:
        logger.exception("Generation %s, attempt %d: unexpected error.", generation.id, generation.attempt_number)
        await retry_or_fail(resources, generation, GenerationErrorCode.GENERATION_FAILED)


async def record_success(resources: Resources, generation: Generation, pages: list[Page]) -> None:
    result_keys = await write_results(resources.media_storage, generation, pages)
    async with resources.session_factory.begin() as session:
        is_recorded = await queue.complete_generation(session, generation, result_keys)
    if is_recorded:
        logger.info("Generation %s succeeded with %d pages.", generation.id, len(pages))
    else:
        await resources.media_storage.delete_files(RESULT_BUCKET, result_keys)


async def record_failure(resources: Resources, generation: Generation, error_code: GenerationErrorCode) -> None:
    async with resources.session_factory.begin() as session:
        await queue.fail_generation(session, generation, error_code)
    logger.info("Generation %s failed with %s.", generation.id, error_code)


async def retry_or_fail(
    resources: Resources, generation: Generation, error_code: GenerationErrorCode, min_delay_seconds: int = 0
) -> None:
    backoff_seconds = FIRST_RETRY_DELAY_SECONDS * RETRY_DELAY_FACTOR ** (generation.attempt_number - 1)
    delay_seconds = max(backoff_seconds * random.uniform(1, MAX_RETRY_JITTER_FACTOR), min_delay_seconds)
    remaining_time = generation.created_at + queue.GENERATION_TIMEOUT - datetime.now(UTC)
    if generation.attempt_number >= queue.MAX_ATTEMPT_COUNT or delay_seconds >= remaining_time.total_seconds():
        await record_failure(resources, generation, error_code)
        return
    async with resources.session_factory.begin() as session:
        await queue.schedule_retry(session, generation, timedelta(seconds=delay_seconds))
