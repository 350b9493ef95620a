from datetime import datetime


async def fetch_usage(admin_client, **parameters):
    return (await admin_client.get("/admin/usage", params=parameters)).raise_for_status().json()


async def test_idle_server_has_empty_statistics(admin_client):
    assert await fetch_usage(admin_client) == {
        "queue": {"queuedCount": 0, "runningCount": 0, "oldestQueuedAt": None},
        "latencySeconds": None,
        "groups": [],
    }


async def test_generations_are_counted_by_day_kind_and_outcome(admin_client, add_generation):
    today = str((await add_generation()).created_at.date())
    yesterday = str((await add_generation(age_days=1)).created_at.date())
    await add_generation()
    await add_generation(status="failed", error_code="content_refused")
    await add_generation(kind="photo", status="queued", latency_seconds=None)

    groups = (await fetch_usage(admin_client))["groups"]

    assert [(group["day"], group["kind"], group["outcome"], group["count"]) for group in groups] == [
        (today, "photo", "queued", 1),
        (today, "text", "content_refused", 1),
        (today, "text", "succeeded", 2),
        (yesterday, "text", "succeeded", 1),
    ]


async def test_day_count_limits_the_period(admin_client, add_generation):
    for age_days in range(3):
        await add_generation(age_days=age_days)

    assert len((await fetch_usage(admin_client, dayCount=2))["groups"]) == 2


async def test_latency_percentiles_cover_only_successes(admin_client, add_generation):
    for latency_seconds in 10, 20, 120:
        await add_generation(latency_seconds)
    await add_generation(1200, status="failed", error_code="generation_timeout")

    assert (await fetch_usage(admin_client))["latencySeconds"] == {"p50": 20, "p95": 110, "p99": 118}


async def test_queue_depth_counts_unfinished_generations(admin_client, add_generation):
    await add_generation()
    await add_generation(status="running", latency_seconds=None)
    oldest_generation = await add_generation(status="queued", latency_seconds=None)
    await add_generation(status="queued", latency_seconds=None)

    queue = (await fetch_usage(admin_client))["queue"]

    assert (queue["queuedCount"], queue["runningCount"]) == (2, 1)
    assert datetime.fromisoformat(queue["oldestQueuedAt"]) == oldest_generation.created_at
