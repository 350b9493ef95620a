from uuid import UUID, uuid4

from sqlmodel import update

from tests.image_service.scripted_service import CIRCLE_PNG
from tintling.generations.models import Generation

PROMPT = "a dragon reading a book"


async def post_generation(client, **fields):
    return await client.post("/generations", json={"id": str(uuid4()), "kind": "text", "prompt": PROMPT, **fields})


async def create_generation(client, **fields):
    return (await post_generation(client, **fields)).raise_for_status().json()["id"]


async def get_generation(client, generation_id):
    return (await client.get(f"/generations/{generation_id}")).raise_for_status().json()


async def get_outcome(client, generation_id):
    generation = await get_generation(client, generation_id)
    return generation["status"], generation["errorCode"]


async def get_pages(client, generation_id):
    result_keys = (await get_generation(client, generation_id))["resultKeys"]
    return [(await client.get(f"/media/{key}")).raise_for_status().json() for key in result_keys]


async def get_remaining_count(client):
    return (await client.get("/usage")).raise_for_status().json()["remainingCount"]


async def upload_image(client, content=CIRCLE_PNG):
    return (await client.post("/uploads", files={"file": content})).raise_for_status().json()["inputImageKey"]


async def update_rows(resources, model, **values):
    async with resources.session_factory.begin() as session:
        await session.exec(update(model).values(**values))


async def load_generation_row(resources, generation_id):
    async with resources.session_factory() as session:
        return await session.get(Generation, UUID(generation_id))


def list_media_files(media_directory):
    return sorted(path.name for path in media_directory.rglob("*") if path.is_file())
