import json
from pathlib import Path

import pytest

FIXTURE_PATH = Path(__file__).parents[3] / "test/fixtures/format-v1/sync-payloads.json"


@pytest.mark.parametrize("payload", json.loads(FIXTURE_PATH.read_bytes()), ids=lambda payload: payload["collection"])
async def test_version_1_payload_is_returned_unchanged(account_client, payload):
    record_url = f"/{payload['collection']}/{payload['id']}"

    (await account_client.put(f"{record_url}/sync", json=payload["body"])).raise_for_status()

    assert (await account_client.get(record_url)).json()["content"] == payload["body"]["content"]
