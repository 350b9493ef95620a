from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tintling.generations.models import Generation


@pytest.fixture
def add_generation(session, user_client):
    """Insert a generation. With `latency_seconds=None` it is unfinished."""

    async def add(latency_seconds=1, age_days=0, **overrides):
        created_at = datetime.now(UTC) - timedelta(days=age_days)
        finished_at = None if latency_seconds is None else created_at + timedelta(seconds=latency_seconds)
        values = {"kind": "text", "prompt": "a fox", "status": "succeeded"} | overrides
        generation = Generation(
            id=uuid4(), user_id=user_client.user_id, created_at=created_at, finished_at=finished_at, **values
        )
        session.add(generation)
        await session.commit()
        return generation

    return add
