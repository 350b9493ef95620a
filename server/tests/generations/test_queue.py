import asyncio
from datetime import timedelta

from sqlmodel import func

from tests.generations.helpers import create_generation, get_outcome, get_remaining_count, list_media_files, update_rows
from tests.image_service.scripted_service import CIRCLE_PNG, build_images_reply
from tintling.generations import queue
from tintling.generations.jobs import fail_overdue_generations
from tintling.generations.models import Generation


async def test_oldest_generation_is_claimed_first(user_client, worker):
    oldest_id = await create_generation(user_client)
    await create_generation(user_client)

    [generation] = await worker.claim_generations(max_count=1)

    assert str(generation.id) == oldest_id


async def test_parallel_claims_share_no_generation(pro_client, worker):
    generation_ids = [await create_generation(pro_client) for _ in range(6)]

    batches = await asyncio.gather(*(worker.claim_generations(max_count=2) for _ in range(5)))

    assert sorted(str(generation.id) for batch in batches for generation in batch) == sorted(generation_ids)


async def test_expired_lease_is_claimed_as_the_next_attempt(user_client, worker):
    await create_generation(user_client)
    await worker.claim_generations()
    await worker.expire_leases_and_delays()

    [generation] = await worker.claim_generations()

    assert generation.attempt_number == 2


async def test_superseded_attempt_cannot_complete(user_client, worker):
    generation_id = await create_generation(user_client)
    [first_attempt] = await worker.claim_generations()
    await worker.expire_leases_and_delays()
    await worker.claim_generations()

    await worker.complete_generation(first_attempt)

    assert await get_outcome(user_client, generation_id) == ("running", None)


async def test_repeated_completion_is_counted_once(user_client, worker):
    await create_generation(user_client)
    [generation] = await worker.claim_generations()

    await asyncio.gather(worker.complete_generation(generation), worker.complete_generation(generation))

    assert await get_remaining_count(user_client) == 2


async def test_generation_abandoned_three_times_fails(user_client, worker, resources):
    generation_id = await create_generation(user_client)
    for _ in range(3):
        await worker.claim_generations()
        await worker.expire_leases_and_delays()

    await fail_overdue_generations(resources)

    assert await get_outcome(user_client, generation_id) == ("failed", "generation_timeout")


async def test_last_attempt_keeps_running_during_its_lease(user_client, worker, resources):
    generation_id = await create_generation(user_client)
    await update_rows(resources, Generation, attempt_number=queue.MAX_ATTEMPT_COUNT - 1)
    await worker.claim_generations()

    await fail_overdue_generations(resources)

    assert await get_outcome(user_client, generation_id) == ("running", None)


async def test_generation_fails_after_twenty_minutes(user_client, resources):
    generation_id = await create_generation(user_client)
    await update_rows(resources, Generation, created_at=func.now() - timedelta(minutes=20))

    await fail_overdue_generations(resources)

    assert await get_outcome(user_client, generation_id) == ("failed", "generation_timeout")


async def test_attempt_of_a_deleted_account_leaves_no_files(user_client, worker, image_service, settings):
    image_service.image_replies = [build_images_reply(CIRCLE_PNG), build_images_reply()]
    await create_generation(user_client)
    [generation] = await worker.claim_generations()
    (await user_client.delete("/account")).raise_for_status()

    await worker.run_attempt(generation)

    assert list_media_files(settings.media_directory) == []
