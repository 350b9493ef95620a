import asyncio
import os

from tests.templates.helpers import BOX_SVG, build_source, fetch_templates, seed_sources
from tintling.templates.jobs import delete_orphaned_template_files
from tintling.templates.seeding import seed_catalog

FOX, OWL = build_source("fox"), build_source("owl")


async def test_second_run_converts_and_changes_nothing(settings, client):
    assert await seed_catalog(settings, [FOX]) == 1
    expected_templates = await fetch_templates(client)

    assert await seed_catalog(settings, [FOX]) == 0
    assert await fetch_templates(client) == expected_templates


async def test_parallel_runs_insert_each_template_once(settings, client):
    await asyncio.gather(*(seed_sources(settings, FOX, OWL) for _ in range(3)))

    assert list(await fetch_templates(client)) == ["fox", "owl"]


async def test_changed_drawing_is_converted_again(settings, client):
    await seed_sources(settings, FOX)
    previous_image_url = (await fetch_templates(client))["fox"]["imageUrl"]

    await seed_catalog(settings, [build_source("fox", svg_text=BOX_SVG)])

    template = (await fetch_templates(client))["fox"]
    assert template["imageUrl"] != previous_image_url
    assert (await client.get(template["pageUrl"])).json()["height"] == template["height"] == 1448


async def test_catalog_updates_only_the_fields_that_no_operator_edited(settings, client, admin_client):
    await seed_sources(settings, FOX)
    await admin_client.patch("/admin/templates/fox", json={"title": "Edited"})

    await seed_sources(settings, build_source("fox", title="Renamed", is_pro=True))

    template = (await fetch_templates(client))["fox"]
    assert (template["title"], template["isPro"]) == ("Edited", True)


async def test_operator_order_is_kept(settings, client, admin_client):
    await seed_sources(settings, FOX, OWL)
    await admin_client.put("/admin/template-order", json={"templateIds": ["owl"]})

    await seed_sources(settings, FOX, OWL)

    assert list(await fetch_templates(client)) == ["owl", "fox"]


async def test_retired_template_stays_retired(settings, client, admin_client):
    await seed_sources(settings, FOX, OWL)
    await admin_client.delete("/admin/templates/fox")

    await seed_sources(settings, FOX, OWL)

    assert list(await fetch_templates(client)) == ["owl"]


async def test_template_whose_source_is_gone_is_retired(settings, client):
    await seed_sources(settings, FOX, OWL)

    await seed_sources(settings, OWL)

    assert list(await fetch_templates(client)) == ["owl"]


async def test_job_deletes_only_the_files_of_a_replaced_drawing(settings, resources, client):
    await seed_sources(settings, FOX)
    await seed_sources(settings, build_source("fox", svg_text=BOX_SVG))
    for path in settings.media_directory.rglob("*.*"):
        os.utime(path, (0, 0))

    await delete_orphaned_template_files(resources)

    template = (await fetch_templates(client))["fox"]
    assert len(list(settings.media_directory.rglob("*.*"))) == 2
    assert [(await client.get(template[name])).status_code for name in ("imageUrl", "pageUrl")] == [200, 200]
