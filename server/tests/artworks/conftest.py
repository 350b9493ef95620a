from uuid import uuid4

import pytest

from tests.artworks.helpers import put_record


@pytest.fixture
async def artwork_id(account_client):
    """The id of an artwork at revision "first"."""
    artwork_id = str(uuid4())
    (await put_record(account_client, artwork_id, "first")).raise_for_status()
    return artwork_id
