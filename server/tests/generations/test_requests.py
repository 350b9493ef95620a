import asyncio
from uuid import uuid4

import pytest

from tests.auth.helpers import get_error
from tests.generations.helpers import (
    PROMPT,
    create_generation,
    get_generation,
    get_remaining_count,
    load_generation_row,
    post_generation,
    upload_image,
)


async def test_new_generation_is_queued_with_the_defaults(user_client):
    generation = (await post_generation(user_client)).json()

    assert generation == {
        "id": generation["id"],
        "createdAt": generation["createdAt"],
        "kind": "text",
        "prompt": PROMPT,
        "style": "simple",
        "pageLayout": "square",
        "conversionMode": "illustrate",
        "isColored": False,
        "status": "queued",
        "resultKeys": [],
        "errorCode": None,
        "remainingCount": 2,
    }


async def test_prompt_is_trimmed_and_otherwise_kept(user_client):
    generation_id = await create_generation(user_client, prompt='  Zoë\'s 🐉 <b>"café"</b>; --\n')

    assert (await get_generation(user_client, generation_id))["prompt"] == 'Zoë\'s 🐉 <b>"café"</b>; --'


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"prompt": " ab "}, "at least 3 characters"),
        ({"prompt": "a" * 401}, "at most 400 characters"),
        ({"prompt": "a\x00fox"}, "prompt"),
        ({"kind": "doodle"}, "requires inputImageKey"),
        ({"inputImageKey": "key.png"}, "takes no inputImageKey"),
        ({"kind": "doodle", "inputImageKey": "key.png", "conversionMode": "trace"}, "conversionMode trace"),
    ],
)
async def test_invalid_request_names_the_cause(user_client, fields, expected_cause):
    response = await post_generation(user_client, **fields)

    assert get_error(response) == (422, "validation_failed")
    assert expected_cause in response.json()["message"]


async def test_parallel_repeats_of_an_id_reserve_one_slot(user_client):
    generation_id = str(uuid4())

    await asyncio.gather(*(create_generation(user_client, id=generation_id) for _ in range(5)))

    assert await get_remaining_count(user_client) == 2


async def test_repeated_id_is_answered_at_the_daily_limit(user_client):
    generation_ids = [await create_generation(user_client) for _ in range(3)]

    assert await create_generation(user_client, id=generation_ids[0]) == generation_ids[0]


async def test_id_of_another_user_is_not_found(user_client, create_user_client):
    generation_id = await create_generation(await create_user_client())

    assert get_error(await post_generation(user_client, id=generation_id)) == (404, "not_found")


async def test_upload_of_another_user_is_not_found(user_client, create_user_client):
    key = await upload_image(await create_user_client())

    assert get_error(await post_generation(user_client, kind="doodle", inputImageKey=key)) == (404, "upload_not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"pageLayout": "sticker"},
        {"kind": "character", "inputImageKey": "key.png"},
        {"kind": "photo", "inputImageKey": "key.png"},
        {"kind": "photo", "inputImageKey": "key.png", "conversionMode": "trace"},
        {"kind": "photo", "inputImageKey": "key.png", "conversionMode": "scan"},
    ],
)
async def test_pro_feature_is_refused_to_a_free_user(user_client, fields):
    assert get_error(await post_generation(user_client, **fields)) == (403, "pro_required")


@pytest.mark.parametrize("kind", ["text", "doodle", "photo", "character", "scene"])
async def test_blocked_word_is_refused_for_every_kind(pro_client, kind):
    key = None if kind == "text" else "key.png"

    response = await post_generation(pro_client, kind=kind, prompt="a N4KED man", inputImageKey=key)

    assert get_error(response) == (422, "content_refused")


async def test_list_has_own_generations_newest_first(user_client, create_user_client):
    await create_generation(await create_user_client())
    generation_ids = [await create_generation(user_client) for _ in range(2)]

    generations = (await user_client.get("/generations")).json()

    assert [generation["id"] for generation in generations] == generation_ids[::-1]


async def test_list_offset_skips_the_newest(user_client):
    oldest_id = await create_generation(user_client)
    await create_generation(user_client)

    generations = (await user_client.get("/generations", params={"offset": 1})).json()

    assert [generation["id"] for generation in generations] == [oldest_id]


async def test_report_is_recorded(user_client, resources):
    generation_id = await create_generation(user_client)

    await user_client.post(f"/generations/{generation_id}/report", json={"reason": "scary"})

    assert (await load_generation_row(resources, generation_id)).report_reason == "scary"
