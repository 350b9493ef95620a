import os
from datetime import timedelta

from sqlmodel import func

from tests.generations.helpers import create_generation, get_generation, list_media_files, update_rows, upload_image
from tintling.generations.attempts import record_success
from tintling.generations.jobs import delete_expired_generations, delete_orphaned_results
from tintling.generations.models import Generation
from tintling.generations.results import RESULT_BUCKET
from tintling.line_art.page import Page
from tintling.media.jobs import delete_expired_uploads, delete_orphaned_uploads
from tintling.media.models import UPLOAD_BUCKET, Upload

EMPTY_PAGE = Page(width=1024, height=1024, outline_path="", regions=[])


async def store_result(client, worker, resources):
    generation_id = await create_generation(client)
    [generation] = await worker.claim_generations()
    await record_success(resources, generation, [EMPTY_PAGE])
    [key] = (await get_generation(client, generation_id))["resultKeys"]
    return key


async def age_uploads(resources, **duration):
    await update_rows(resources, Upload, expires_at=Upload.expires_at - timedelta(**duration))


def age_files(media_directory):
    for path in media_directory.rglob("*"):
        os.utime(path, (0, 0))


async def test_unused_upload_is_deleted_after_24_hours(user_client, resources, settings):
    key = await upload_image(user_client)
    await age_uploads(resources, hours=24)

    await delete_expired_uploads(resources)

    assert list_media_files(settings.media_directory) == []
    assert (await user_client.get(f"/media/{key}")).status_code == 404


async def test_upload_retention_restarts_when_its_generation_ends(user_client, worker, resources, settings):
    key = await upload_image(user_client)
    await create_generation(user_client, kind="doodle", inputImageKey=key)
    await age_uploads(resources, minutes=15)
    await worker.complete_queued_generations()
    await age_uploads(resources, hours=23, minutes=50)

    await delete_expired_uploads(resources)

    assert list_media_files(settings.media_directory) == [key]


async def test_upload_does_not_expire_while_its_generation_waits(user_client, resources, settings):
    key = await upload_image(user_client)
    await age_uploads(resources, hours=23, minutes=59)
    await create_generation(user_client, kind="doodle", inputImageKey=key)
    await age_uploads(resources, minutes=15)

    await delete_expired_uploads(resources)

    assert list_media_files(settings.media_directory) == [key]


async def test_one_run_deletes_a_backlog_of_several_batches(user_client, resources, settings, monkeypatch):
    monkeypatch.setattr("tintling.media.jobs.DELETION_BATCH_SIZE", 2)
    for _ in range(3):
        await upload_image(user_client)
    await age_uploads(resources, days=7)

    await delete_expired_uploads(resources)

    assert list_media_files(settings.media_directory) == []


async def test_prompt_and_results_are_deleted_after_30_days(user_client, worker, resources, settings):
    await store_result(user_client, worker, resources)
    await update_rows(resources, Generation, created_at=func.now() - timedelta(days=30))
    recent_key = await store_result(user_client, worker, resources)

    await delete_expired_generations(resources)

    assert len((await user_client.get("/generations")).json()) == 1
    assert list_media_files(settings.media_directory) == [recent_key]


async def test_old_result_file_without_a_row_is_deleted(user_client, worker, resources, settings):
    key = await store_result(user_client, worker, resources)
    await resources.media_storage.write_file(RESULT_BUCKET, key.replace("-1-", "-2-"), b"{}")
    age_files(settings.media_directory)

    await delete_orphaned_results(resources)

    assert list_media_files(settings.media_directory) == [key]


async def test_old_upload_file_without_a_row_is_deleted(user_client, resources, settings):
    key = await upload_image(user_client)
    await resources.media_storage.write_file(UPLOAD_BUCKET, "orphan.png", b"content")
    age_files(settings.media_directory)

    await delete_orphaned_uploads(resources)

    assert list_media_files(settings.media_directory) == [key]


async def test_recent_file_without_a_row_is_kept(resources, settings):
    await resources.media_storage.write_file(UPLOAD_BUCKET, "uncommitted.png", b"content")

    await delete_orphaned_uploads(resources)

    assert list_media_files(settings.media_directory) == ["uncommitted.png"]
