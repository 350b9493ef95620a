import json
from uuid import uuid4

import pytest

from tests.artworks.helpers import CONTENT_BY_COLLECTION, delete_record, put_record
from tests.auth.helpers import get_error
from tintling.artworks import service


@pytest.fixture
def one_artwork_storage_limit(monkeypatch):
    monkeypatch.setattr(service, "MAX_LIBRARY_SIZE_BYTES", len(json.dumps(CONTENT_BY_COLLECTION["artworks"])))


async def test_artwork_over_the_size_limit_is_refused(account_client):
    response = await put_record(account_client, uuid4(), "first", operationLog="x" * service.MAX_ARTWORK_SIZE_BYTES)

    assert get_error(response) == (413, "artwork_too_large")


async def test_upload_over_the_storage_limit_is_refused(account_client, artwork_id, one_artwork_storage_limit):
    assert get_error(await put_record(account_client, uuid4(), "first")) == (413, "storage_limit_reached")


async def test_new_revision_replaces_the_storage_of_the_old_one(account_client, artwork_id, one_artwork_storage_limit):
    assert (await put_record(account_client, artwork_id, "second", "first")).status_code == 200


async def test_deletion_frees_storage(account_client, artwork_id, one_artwork_storage_limit):
    await delete_record(account_client, artwork_id, "first")

    assert (await put_record(account_client, uuid4(), "first")).status_code == 200


async def test_nul_character_in_a_title_is_stored(account_client, artwork_id):
    await put_record(account_client, artwork_id, "second", "first", title="a\x00b")

    assert (await account_client.get(f"/artworks/{artwork_id}")).json()["content"]["title"] == "a\x00b"


async def test_unpaired_surrogate_is_refused(account_client):
    content = CONTENT_BY_COLLECTION["characters"] | {"description": "\ud83d"}
    body = json.dumps({"baseRevision": None, "revision": "first", "content": content})

    response = await account_client.put(
        f"/characters/{uuid4()}/sync", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")
