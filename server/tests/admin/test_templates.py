import pytest

from tests.line_art.shapes import CIRCLE, build_svg, draw_image, encode_image
from tests.templates.helpers import BALL_SVG, build_source, fetch_templates, seed_sources
from tintling.templates.rendering import render_colored_art

SOURCES = [build_source("fox"), build_source("owl"), build_source("cat")]


@pytest.fixture(autouse=True)
async def seeded_templates(settings):
    await seed_sources(settings, *SOURCES)


async def post_template(client, content=BALL_SVG, **fields):
    data = {"title": "Ball", "category": "ocean", **fields}
    return await client.post("/admin/templates", data=data, files={"file": ("drawing", content)})


async def fetch_suggested_colors(client, template):
    return {region["suggestedColor"] for region in (await client.get(template["pageUrl"])).json()["regions"]}


async def test_user_token_is_not_an_operator_credential(pro_client):
    assert (await post_template(pro_client)).status_code == 401


async def test_non_ascii_token_is_unauthorized(client):
    response = await client.get("/admin/templates", headers={"Authorization": "Bearer é".encode()})

    assert response.status_code == 401


async def test_created_template_is_listed_last_and_survives_seeding(settings, admin_client, client):
    template = (await post_template(admin_client)).json()

    await seed_sources(settings, *SOURCES)

    assert list(await fetch_templates(client)) == ["fox", "owl", "cat", template["id"]]


async def test_form_fields_are_normalized(admin_client):
    response = await post_template(admin_client, title=" Ball ⚽ ", isPro="true", keywords="Toy, beach,,toy")

    template = response.json()
    assert (template["title"], template["isPro"], template["keywords"]) == ("Ball ⚽", True, ["toy", "beach"])


async def test_colored_raster_suggests_its_colors(admin_client, client):
    template = (await post_template(admin_client, encode_image(render_colored_art(BALL_SVG)))).json()

    assert await fetch_suggested_colors(client, template) == {"#FFFFFF", "#FF7A66"}


async def test_raster_line_art_suggests_no_colors(admin_client, client):
    template = (await post_template(admin_client, encode_image(draw_image(CIRCLE), "JPEG"))).json()

    assert await fetch_suggested_colors(client, template) == {None}


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (build_svg('<image href="drawing.png"/>'), 422, "invalid_svg"),
        (build_svg(""), 422, "unusable_image"),
        (b"GIF89a", 415, "unsupported_image_format"),
    ],
    ids=["external", "blank", "gif"],
)
async def test_bad_file_is_refused_with_its_cause(admin_client, content, expected_status, expected_code):
    response = await post_template(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


async def test_edit_changes_only_the_given_fields(admin_client, client):
    changes = {"isPro": True, "category": "fantasy"}
    expected_template = (await fetch_templates(client))["fox"] | changes

    await admin_client.patch("/admin/templates/fox", json=changes | {"title": None})

    assert (await fetch_templates(client))["fox"] == expected_template


@pytest.mark.parametrize("changes", [{"title": "  "}, {"title": "x" * 61}, {"category": "cars"}, {"name": "Fox"}])
async def test_invalid_edit_is_refused(admin_client, changes):
    assert (await admin_client.patch("/admin/templates/fox", json=changes)).status_code == 422


async def test_edit_of_an_unknown_template_is_not_found(admin_client):
    assert (await admin_client.patch("/admin/templates/yeti", json={"isPro": True})).status_code == 404


async def test_reorder_moves_the_given_templates_first(admin_client, client):
    await admin_client.put("/admin/template-order", json={"templateIds": ["cat"]})

    assert list(await fetch_templates(client)) == ["cat", "fox", "owl"]


async def test_reorder_names_an_unknown_id(admin_client):
    response = await admin_client.put("/admin/template-order", json={"templateIds": ["cat", "yeti"]})

    assert response.status_code == 404
    assert "yeti" in response.json()["message"]


async def test_retired_template_is_hidden_from_users(admin_client, client):
    await admin_client.delete("/admin/templates/owl")

    assert list(await fetch_templates(client)) == ["fox", "cat"]
    assert (await client.get("/templates/owl/page")).status_code == 404


async def test_retired_template_is_listed_for_the_operator(admin_client):
    await admin_client.delete("/admin/templates/owl")

    templates = (await admin_client.get("/admin/templates")).json()
    assert [template["id"] for template in templates if template["isRetired"]] == ["owl"]


async def test_retired_template_can_be_restored(admin_client, client):
    await admin_client.delete("/admin/templates/owl")

    await admin_client.patch("/admin/templates/owl", json={"isRetired": False})

    assert list(await fetch_templates(client)) == ["fox", "owl", "cat"]
