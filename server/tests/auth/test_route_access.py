"""Walks every operation in the OpenAPI document, so that a new route is covered without a new test."""

import re
from collections import defaultdict

from tests.artworks.helpers import CONTENT_BY_COLLECTION
from tests.auth.helpers import sign_in

PUBLIC_OPERATIONS = {
    ("get", "/health"),
    ("post", "/auth/anonymous"),
    ("get", "/templates"),
    ("get", "/templates/previews/{source_hash}.webp"),
    ("get", "/templates/{template_id}/page"),
}
BODIES_BY_PATH = {
    "/generations/{generation_id}/report": {"reason": "scary"},
    **{
        f"/{collection}/{{{name}_id}}/sync": {
            "baseRevision": "first",
            "revision": "first",
            "content": CONTENT_BY_COLLECTION[collection],
        }
        for collection, name in (("artworks", "artwork"), ("characters", "character"), ("stories", "story"))
    },
}


def list_private_operations(app, path_pattern):
    operations = [
        (method, path)
        for path, path_item in app.openapi()["paths"].items()
        for method in path_item
        if (method, path) not in PUBLIC_OPERATIONS and re.match(path_pattern, path)
    ]
    assert operations
    return sorted(operations, key=lambda operation: operation[0] == "delete")


async def collect_status_codes(client, operations, path_parameters):
    status_codes = {}
    for method, path in operations:
        url = path.format_map(defaultdict(lambda: "unknown", path_parameters))
        response = await client.request(method, url, params={"baseRevision": "first"}, json=BODIES_BY_PATH.get(path))
        status_codes[method, path] = response.status_code
    return status_codes


async def test_every_private_route_refuses_a_request_without_a_token(app, client, account_resources):
    operations = list_private_operations(app, "/")

    assert await collect_status_codes(client, operations, account_resources) == dict.fromkeys(operations, 401)


async def test_every_admin_route_refuses_a_user_token(app, account_client):
    operations = list_private_operations(app, "/admin")

    assert await collect_status_codes(account_client, operations, {}) == dict.fromkeys(operations, 401)


async def test_every_resource_route_serves_its_owner(app, account_client, account_resources):
    operations = list_private_operations(app, r"/(?!admin).*\{")

    status_codes = await collect_status_codes(account_client, operations, account_resources)

    # 426 is the reply of the WebSocket route to plain HTTP.
    assert set(status_codes.values()) == {200, 204, 426}


async def test_every_resource_route_is_not_found_for_another_user(app, user_client, mailer, account_resources):
    await sign_in(user_client, mailer, "sam@example.com")
    operations = list_private_operations(app, r"/(?!admin).*\{")

    assert await collect_status_codes(user_client, operations, account_resources) == dict.fromkeys(operations, 404)


async def test_no_list_shows_the_resources_of_another_user(app, user_client, mailer, account_resources):
    await sign_in(user_client, mailer, "sam@example.com")
    paths = [path for method, path in list_private_operations(app, r"/(?!admin)[^{]*$") if method == "get"]

    response_text = "".join([(await user_client.get(path)).raise_for_status().text for path in paths])

    assert [resource_id for resource_id in account_resources.values() if resource_id in response_text] == []
