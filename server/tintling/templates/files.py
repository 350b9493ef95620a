"""A template's page and preview on the media volume, named after the hash of its source."""

import hashlib

import aiofiles.os

from tintling.media.storage import MediaStorage
from tintling.templates.conversion import TemplateFiles

TEMPLATES_BUCKET = "templates"
SOURCE_HASH_LENGTH = 32
# Increase this when the conversion's output changes, so that seeding converts every source again.
CONVERSION_VERSION = 1


def hash_source(source_data: bytes) -> str:
    return hashlib.sha256(b"%d:%b" % (CONVERSION_VERSION, source_data)).hexdigest()[:SOURCE_HASH_LENGTH]


def build_page_key(source_hash: str) -> str:
    return f"{source_hash}.json"


def build_preview_key(source_hash: str) -> str:
    return f"{source_hash}.webp"


def build_file_keys(source_hash: str) -> list[str]:
    return [build_page_key(source_hash), build_preview_key(source_hash)]


async def has_files(media_storage: MediaStorage, source_hash: str) -> bool:
    paths = [media_storage.get_path(TEMPLATES_BUCKET, key) for key in build_file_keys(source_hash)]
    return all([await aiofiles.os.path.exists(path) for path in paths])


async def write_files(media_storage: MediaStorage, source_hash: str, files: TemplateFiles) -> None:
    await media_storage.write_file(TEMPLATES_BUCKET, build_page_key(source_hash), files.page.model_dump_json().encode())
    await media_storage.write_file(TEMPLATES_BUCKET, build_preview_key(source_hash), files.preview_data)


async def read_page_json(media_storage: MediaStorage, source_hash: str) -> bytes:
    return await media_storage.read_file(TEMPLATES_BUCKET, build_page_key(source_hash))
