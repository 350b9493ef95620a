import asyncio
from collections import Counter
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlmodel import func

from tests.auth.helpers import get_error
from tests.generations.helpers import create_generation, get_remaining_count, post_generation, update_rows, upload_image
from tintling.auth.models import User
from tintling.generations.usage import add_usage


async def add_successes(session, client, count):
    user = await session.get(User, client.user_id)
    await add_usage(session, user.id, user.usage_day, count)
    await session.commit()


async def test_usage_resets_at_the_next_local_midnight(create_user_client):
    client = await create_user_client(time_zone="Asia/Kathmandu")

    resets_at = datetime.fromisoformat((await client.get("/usage")).json()["resetsAt"])

    assert resets_at.astimezone(ZoneInfo("Asia/Kathmandu")).time() == time.min
    assert timedelta(0) < resets_at - datetime.now(UTC) <= timedelta(days=1)


async def test_twenty_parallel_requests_yield_exactly_three_successes(user_client, worker):
    responses = await asyncio.gather(*(post_generation(user_client) for _ in range(20)))
    await worker.run_queued_generations()

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 17}
    generations = (await user_client.get("/generations")).json()
    assert [generation["status"] for generation in generations] == ["succeeded"] * 3


async def test_fourth_generation_of_a_day_is_refused(user_client, session):
    await add_successes(session, user_client, 3)

    assert get_error(await post_generation(user_client)) == (429, "daily_limit_reached")


async def test_count_starts_over_once_the_day_has_ended(user_client, session, resources):
    await add_successes(session, user_client, 3)

    await update_rows(resources, User, usage_resets_at=func.now())

    assert await get_remaining_count(user_client) == 3


async def test_success_counts_on_the_day_of_its_request(user_client, worker, resources):
    await create_generation(user_client)
    await update_rows(resources, User, usage_resets_at=func.now())
    await user_client.get("/usage")

    await worker.complete_queued_generations()

    assert await get_remaining_count(user_client) == 3


async def test_changing_time_zone_grants_no_generations(create_user_client, session):
    client = await create_user_client(time_zone="Pacific/Pago_Pago")
    await add_successes(session, client, 3)

    (await client.patch("/account", json={"timeZone": "Pacific/Kiritimati"})).raise_for_status()

    assert await get_remaining_count(client) == 0


async def test_pro_user_stops_at_the_fair_use_limit(pro_client, session):
    await add_successes(session, pro_client, 99)
    await create_generation(pro_client)

    assert get_error(await post_generation(pro_client)) == (429, "fair_use_limit_reached")


async def test_doodle_scan_is_not_counted(user_client, worker):
    key = await upload_image(user_client)
    await create_generation(user_client, kind="doodle", conversionMode="scan", inputImageKey=key)

    await worker.complete_queued_generations()

    assert await get_remaining_count(user_client) == 3


@pytest.mark.settings(daily_free_attempt_limit=0)
async def test_doodle_scan_is_accepted_past_every_daily_limit(user_client, session):
    await add_successes(session, user_client, 3)
    key = await upload_image(user_client)

    response = await post_generation(user_client, kind="doodle", conversionMode="scan", inputImageKey=key)

    assert response.status_code == 200


@pytest.mark.settings(daily_free_attempt_limit=1)
async def test_free_users_share_the_daily_capacity(user_client, create_user_client):
    await create_generation(await create_user_client())

    assert get_error(await post_generation(user_client)) == (503, "capacity_reached")


@pytest.mark.settings(daily_free_attempt_limit=1)
async def test_refused_request_uses_no_capacity(user_client):
    await post_generation(user_client, prompt="a naked man")

    assert (await post_generation(user_client)).status_code == 200


@pytest.mark.settings(daily_free_attempt_limit=0)
async def test_pro_user_is_not_subject_to_the_daily_capacity(pro_client):
    assert (await post_generation(pro_client)).status_code == 200
