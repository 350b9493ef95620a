from uuid import uuid4

COMMON_CONTENT = {"version": 1, "createdAt": "2027-01-02T09:00:00.000Z", "updatedAt": "2027-01-03T09:00:00.000Z"}
PAGE = {
    "version": 1,
    "width": 1024,
    "height": 1024,
    "outlinePath": "M508 0h8v1024h-8z",
    "regions": [{"path": "M0 0h1024v1024H0z", "bounds": [0, 0, 1024, 1024], "area": 1048576, "suggestedColor": None}],
}
CONTENT_BY_COLLECTION = {
    "artworks": {
        **COMMON_CONTENT,
        "title": "Zoë's dragon 🐉",
        "source": "text",
        "status": "draft",
        "templateId": None,
        "characterId": None,
        "page": PAGE,
        "operationLog": '{"type":"fill","regionIndex":0,"color":"#FF7A66"}\n',
    },
    "characters": {**COMMON_CONTENT, "name": "Pip", "traits": ["brave"], "description": "", "sheetArtworkId": None},
    "stories": {
        **COMMON_CONTENT,
        "title": "Pip at sea",
        "characterIds": [str(uuid4())],
        "pages": [{"artworkId": str(uuid4()), "caption": "Pip <3 boats & waves"}],
    },
}


async def put_record(client, record_id, revision, base_revision=None, collection="artworks", **content):
    body = {"baseRevision": base_revision, "revision": revision, "content": CONTENT_BY_COLLECTION[collection] | content}
    return await client.put(f"/{collection}/{record_id}/sync", json=body)


async def delete_record(client, record_id, base_revision, collection="artworks"):
    return await client.delete(f"/{collection}/{record_id}", params={"baseRevision": base_revision})
