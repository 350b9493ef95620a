from unittest.mock import ANY

import pytest

from tests.templates.helpers import build_source, fetch_templates, seed_sources
from tintling.line_art.decoding import decode_image


@pytest.fixture
async def templates(settings, client):
    await seed_sources(settings, build_source("zebra"), build_source("lion", is_pro=True))
    return await fetch_templates(client)


async def test_list_describes_a_template(templates):
    assert templates["zebra"] == {
        "id": "zebra",
        "title": "Zebra",
        "category": "animals",
        "isPro": False,
        "sort": 0,
        "difficulty": "easy",
        "width": 1024,
        "height": 1024,
        "keywords": ["zebra"],
        "imageUrl": ANY,
        "pageUrl": "/templates/zebra/page",
    }


async def test_list_is_in_catalog_order(templates):
    assert list(templates) == ["zebra", "lion"]


async def test_free_page_needs_no_token(client, templates):
    page = (await client.get(templates["zebra"]["pageUrl"])).json()

    assert {region["suggestedColor"] for region in page["regions"]} == {"#FFFFFF", "#FF7A66"}


async def test_pro_page_needs_a_token(client, templates):
    assert (await client.get(templates["lion"]["pageUrl"])).status_code == 401


async def test_pro_page_is_refused_to_a_free_user(user_client, templates):
    response = await user_client.get(templates["lion"]["pageUrl"])

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


async def test_pro_page_is_served_privately_to_a_pro_user(pro_client, templates):
    response = await pro_client.get(templates["lion"]["pageUrl"])

    assert response.status_code == 200
    assert "private" in response.headers["Cache-Control"]


async def test_pro_preview_is_public_and_cacheable(client, templates):
    response = await client.get(templates["lion"]["imageUrl"])

    assert response.headers["Content-Type"] == "image/webp"
    assert "immutable" in response.headers["Cache-Control"]


async def test_preview_is_colored_left_of_the_diagonal_only(client, templates):
    preview = decode_image((await client.get(templates["zebra"]["imageUrl"])).content)

    assert preview[100, 256].tolist() == pytest.approx([0xFF, 0x7A, 0x66], abs=4)
    assert preview[412, 256].tolist() == pytest.approx([0xFF, 0xFF, 0xFF], abs=4)


@pytest.mark.parametrize("path", ["/templates/unknown/page", f"/templates/previews/{'0' * 32}.webp"])
async def test_unknown_file_is_not_found(client, path):
    assert (await client.get(path)).status_code == 404
