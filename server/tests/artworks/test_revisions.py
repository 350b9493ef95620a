import asyncio
from uuid import uuid4

import pytest

from tests.artworks.helpers import CONTENT_BY_COLLECTION, delete_record, put_record
from tests.auth.helpers import get_error, sign_in
from tintling.artworks import service

CONFLICT = (409, "revision_conflict")


async def get_title(client, artwork_id):
    return (await client.get(f"/artworks/{artwork_id}")).json()["content"]["title"]


async def list_changes(client, cursor=0, collection="artworks"):
    return (await client.get(f"/{collection}", params={"cursor": cursor})).json()


@pytest.mark.parametrize("collection", CONTENT_BY_COLLECTION)
async def test_second_device_downloads_the_record_unchanged(account_client, user_client, mailer, collection):
    record_id = str(uuid4())
    await put_record(account_client, record_id, "first", collection=collection)
    await sign_in(user_client, mailer)

    response = await user_client.get(f"/{collection}/{record_id}")

    assert response.json() == {"id": record_id, "revision": "first", "content": CONTENT_BY_COLLECTION[collection]}


@pytest.mark.parametrize("collection", CONTENT_BY_COLLECTION)
async def test_deleted_record_is_listed_as_a_tombstone(account_client, collection):
    record_id = str(uuid4())
    await put_record(account_client, record_id, "first", collection=collection)
    cursor = (await list_changes(account_client, collection=collection))["cursor"]

    await delete_record(account_client, record_id, "first", collection)

    change_list = await list_changes(account_client, cursor, collection)
    assert change_list["changes"] == [{"id": record_id, "revision": "first", "isDeleted": True}]


async def test_anonymous_user_cannot_sync(user_client):
    assert get_error(await put_record(user_client, uuid4(), "first")) == (403, "sign_in_required")


async def test_current_base_revision_wins_over_a_later_timestamp(account_client, artwork_id):
    await put_record(account_client, artwork_id, "second", "first", title="Edited", updatedAt="2001-01-01T00:00:00Z")

    assert await get_title(account_client, artwork_id) == "Edited"


async def test_repeated_upload_succeeds_and_adds_no_change(account_client, artwork_id):
    cursor = (await list_changes(account_client))["cursor"]

    response = await put_record(account_client, artwork_id, "first")

    assert response.status_code == 200
    assert await list_changes(account_client, cursor) == {"changes": [], "cursor": cursor, "hasMore": False}


async def test_stale_upload_is_a_conflict(account_client, artwork_id):
    await put_record(account_client, artwork_id, "second", "first", title="Edited")

    assert get_error(await put_record(account_client, artwork_id, "third", "first")) == CONFLICT
    assert await get_title(account_client, artwork_id) == "Edited"


async def test_one_of_several_parallel_uploads_succeeds(account_client, artwork_id):
    uploads = (put_record(account_client, artwork_id, f"parallel-{index}", "first") for index in range(5))

    responses = await asyncio.gather(*uploads)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_upload_does_not_restore_a_deleted_record(account_client, artwork_id):
    await delete_record(account_client, artwork_id, "first")

    assert get_error(await put_record(account_client, artwork_id, "second", "first")) == CONFLICT
    assert (await account_client.get(f"/artworks/{artwork_id}")).status_code == 404


async def test_stale_deletion_is_a_conflict(account_client, artwork_id):
    await put_record(account_client, artwork_id, "second", "first")

    assert get_error(await delete_record(account_client, artwork_id, "first")) == CONFLICT


async def test_repeated_deletion_succeeds(account_client, artwork_id):
    await delete_record(account_client, artwork_id, "first")

    assert (await delete_record(account_client, artwork_id, "first")).status_code == 204


async def test_same_id_in_another_account_is_a_separate_record(account_client, artwork_id, user_client, mailer):
    await sign_in(user_client, mailer, "sam@example.com")

    await put_record(user_client, artwork_id, "other", title="Sam's")

    assert await get_title(user_client, artwork_id) == "Sam's"
    assert await get_title(account_client, artwork_id) == CONTENT_BY_COLLECTION["artworks"]["title"]


async def test_changes_are_paged_in_order(account_client, monkeypatch):
    monkeypatch.setattr(service, "CHANGE_PAGE_SIZE", 2)
    artwork_ids = [str(uuid4()) for _ in range(3)]
    for artwork_id in artwork_ids:
        await put_record(account_client, artwork_id, "first")

    first_page = await list_changes(account_client)
    second_page = await list_changes(account_client, first_page["cursor"])

    assert [change["id"] for change in first_page["changes"] + second_page["changes"]] == artwork_ids
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
