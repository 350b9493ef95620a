import json
from datetime import UTC, datetime, timedelta

import pytest
from PIL import Image, ImageDraw

from tests.generations.helpers import (
    PROMPT,
    create_generation,
    get_outcome,
    get_pages,
    get_remaining_count,
    load_generation_row,
    upload_image,
)
from tests.image_service.scripted_service import (
    BLANK_PNG,
    CIRCLE_PNG,
    build_error_reply,
    build_images_reply,
    build_moderation_reply,
    draw_circle,
    encode_image,
)


async def convert_single_image(client, worker, image_service, image_file, **fields):
    image_service.image_replies = [build_images_reply(image_file), build_images_reply()]
    generation_id = await create_generation(client, **fields)
    await worker.run_queued_generations()
    [page] = await get_pages(client, generation_id)
    return page


async def measure_retry_delay(worker, resources, generation_id):
    await worker.expire_leases_and_delays()
    start_time = datetime.now(UTC)
    await worker.run_queued_generations()
    return (await load_generation_row(resources, generation_id)).claimable_at - start_time


async def test_prompt_becomes_four_fillable_pages(user_client, worker):
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert [len(page["regions"]) for page in await get_pages(user_client, generation_id)] == [2, 2, 2, 2]


async def test_square_image_fits_an_a4_page_without_stretching(user_client, worker, image_service):
    page = await convert_single_image(user_client, worker, image_service, CIRCLE_PNG, pageLayout="landscape")

    _, _, circle_width, circle_height = page["regions"][1]["bounds"]
    assert (page["width"], page["height"]) == (1448, 1024)
    assert circle_width == pytest.approx(circle_height, abs=3)


async def test_a4_margin_does_not_join_sky_and_ground(user_client, worker, image_service):
    image = Image.new("RGB", (1024, 1536), "white")
    ImageDraw.Draw(image).line((0, 900, 1024, 900), fill="black", width=8)

    page = await convert_single_image(user_client, worker, image_service, encode_image(image), pageLayout="portrait")

    assert len(page["regions"]) == 2


async def test_colored_image_gives_suggested_colors(user_client, worker, image_service):
    image_file = encode_image(draw_circle(fill="#FF8800"))

    page = await convert_single_image(user_client, worker, image_service, image_file, isColored=True)

    assert page["regions"][1]["suggestedColor"] == "#FF8800"


@pytest.mark.parametrize("conversion_mode", ["trace", "scan"])
async def test_local_mode_gives_four_pages_without_an_outside_request(
    pro_client, worker, image_service, conversion_mode
):
    key = await upload_image(pro_client, encode_image(draw_circle(fill="gold"), "JPEG"))
    generation_id = await create_generation(pro_client, kind="photo", conversionMode=conversion_mode, inputImageKey=key)

    await worker.run_queued_generations()

    assert len(await get_pages(pro_client, generation_id)) == 4
    assert image_service.requests == []


async def test_scan_of_a_blank_image_fails_as_unusable(user_client, worker):
    key = await upload_image(user_client, BLANK_PNG)
    generation_id = await create_generation(user_client, kind="doodle", conversionMode="scan", inputImageKey=key)

    await worker.run_queued_generations()

    assert await get_outcome(user_client, generation_id) == ("failed", "unusable_image")


@pytest.mark.parametrize("kind", ["doodle", "photo", "character", "scene"])
async def test_moderation_sees_text_and_image_before_the_image_service(pro_client, worker, image_service, kind):
    image_service.moderation_reply = build_moderation_reply(is_flagged=True)
    await create_generation(pro_client, kind=kind, inputImageKey=await upload_image(pro_client))

    await worker.run_queued_generations()

    [request] = image_service.requests
    text_input, image_input = json.loads(request.content)["input"]
    assert text_input["text"] == PROMPT
    assert image_input["image_url"]["url"].startswith("data:image/png;base64,")


async def test_flagged_prompt_is_refused_and_not_counted(user_client, worker, image_service):
    image_service.moderation_reply = build_moderation_reply(is_flagged=True)
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert await get_outcome(user_client, generation_id) == ("failed", "content_refused")
    assert await get_remaining_count(user_client) == 3


@pytest.mark.parametrize(("status", "expected_status"), [(500, "queued"), (404, "failed")])
async def test_nothing_is_generated_when_moderation_errors(user_client, worker, image_service, status, expected_status):
    image_service.moderation_reply = build_error_reply(status)
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert (await get_outcome(user_client, generation_id))[0] == expected_status
    assert image_service.list_image_requests() == []


async def test_unusable_variants_are_requested_once_more(user_client, worker, image_service):
    image_service.image_replies = [build_images_reply(CIRCLE_PNG, BLANK_PNG, b"not an image", CIRCLE_PNG)]
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert [request["n"] for request in image_service.list_image_requests()] == [4, 2]
    assert len(await get_pages(user_client, generation_id)) == 4


async def test_usable_variants_survive_a_failed_second_request(user_client, worker, image_service):
    image_service.image_replies = [build_images_reply(CIRCLE_PNG), build_error_reply(500)]
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert len(await get_pages(user_client, generation_id)) == 1


async def test_retry_delay_grows_with_each_attempt(user_client, worker, image_service, resources):
    image_service.image_replies = [build_error_reply(500), build_error_reply(500)]
    generation_id = await create_generation(user_client)

    assert await measure_retry_delay(worker, resources, generation_id) >= timedelta(seconds=2)
    assert await measure_retry_delay(worker, resources, generation_id) >= timedelta(seconds=8)
    assert await get_outcome(user_client, generation_id) == ("queued", None)


async def test_retry_waits_as_long_as_the_service_asks(user_client, worker, image_service, resources):
    image_service.image_replies = [build_error_reply(429, headers={"Retry-After": "120"})]
    generation_id = await create_generation(user_client)

    assert await measure_retry_delay(worker, resources, generation_id) >= timedelta(seconds=120)


@pytest.mark.parametrize(
    "reply", [build_error_reply(429, "insufficient_quota"), build_error_reply(429, headers={"Retry-After": "3600"})]
)
async def test_generation_fails_at_once_when_no_retry_can_succeed(user_client, worker, image_service, reply):
    image_service.image_replies = [reply]
    generation_id = await create_generation(user_client)

    await worker.run_queued_generations()

    assert await get_outcome(user_client, generation_id) == ("failed", "generation_failed")
