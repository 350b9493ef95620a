from datetime import timedelta

from sqlmodel import func

from tests.faults.helpers import wait_until
from tests.generations.helpers import list_media_files, update_rows, upload_image
from tintling.generations.notifications import NotificationListener
from tintling.media.models import Upload
from tintling.scheduler import run_background_work


async def test_starting_server_deletes_uploads_that_expired_during_downtime(
    user_client, resources, settings, monkeypatch
):
    monkeypatch.setattr("tintling.scheduler.FIRST_RUN_DELAY", timedelta(0))
    key = await upload_image(user_client)
    assert list_media_files(settings.media_directory) == [key]
    await update_rows(resources, Upload, expires_at=func.now() - timedelta(days=2))

    async with run_background_work(resources, NotificationListener(settings.database_url)):
        await wait_until(lambda: list_media_files(settings.media_directory) == [])
