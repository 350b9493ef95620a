import pytest

from tests.templates.helpers import BALL_SVG, convert_source_once
from tintling.generations.results import write_results
from tintling.line_art.decoding import decode_image


@pytest.fixture
async def generation(add_generation, session, resources):
    generation = await add_generation()
    page = convert_source_once(BALL_SVG.encode()).page
    generation.result_keys = await write_results(resources.media_storage, generation, [page])
    await session.commit()
    return generation


async def report_generation(user_client, generation, reason="scary"):
    (await user_client.post(f"/generations/{generation.id}/report", json={"reason": reason})).raise_for_status()


async def test_only_reported_generations_are_listed_newest_first(admin_client, user_client, add_generation):
    await add_generation(prompt="a kitten")
    await report_generation(user_client, await add_generation(prompt="a ghost"), "scary")
    await report_generation(user_client, await add_generation(prompt="a horse"), "low_quality")

    reports = (await admin_client.get("/admin/reports")).json()

    assert [(report["prompt"], report["reportReason"]) for report in reports] == [
        ("a horse", "low_quality"),
        ("a ghost", "scary"),
    ]


async def test_limit_and_offset_page_through_reports(admin_client, user_client, add_generation):
    for prompt in "first", "second", "third":
        await report_generation(user_client, await add_generation(prompt=prompt))

    reports = (await admin_client.get("/admin/reports", params={"limit": 1, "offset": 1})).json()

    assert [report["prompt"] for report in reports] == ["second"]


async def test_reported_page_is_shown_as_a_picture(admin_client, user_client, generation):
    await report_generation(user_client, generation)

    response = await admin_client.get(f"/admin/reports/results/{generation.result_keys[0]}")

    assert decode_image(response.content)[256, 256].tolist() == pytest.approx([0xFF, 0x7A, 0x66], abs=4)


async def test_unreported_page_is_not_shown(admin_client, generation):
    assert (await admin_client.get(f"/admin/reports/results/{generation.result_keys[0]}")).status_code == 404
