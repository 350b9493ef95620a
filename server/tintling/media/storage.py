"""Files on the media volume, addressed by a bucket (one for each feature) and a server-made key."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

# A file is written before its row is committed, so a young file without a row is not an orphan yet.
MIN_ORPHAN_AGE = timedelta(hours=1)
ORPHAN_BATCH_SIZE = 1000
SHARD_NAME_LENGTH = 2


def list_visible_paths(directory: Path) -> list[Path]:
    """Leave out the hidden files that NFS and file managers create. A missing directory is empty."""
    return list(directory.glob("[!.]*"))


def list_files_modified_before(directory: Path, cutoff: datetime) -> list[str]:
    names = []
    for path in list_visible_paths(directory):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                names.append(path.name)
    return names


class MediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, bucket: str, key: str) -> Path:
        if "/" in key or key.startswith("."):
            raise ValueError(f"key must be a plain file name, got {key!r}.")
        return self._root_directory / bucket / key[:SHARD_NAME_LENGTH] / key

    async def write_file(self, bucket: str, key: str, content: bytes) -> None:
        """Write atomically: a reader sees the whole file or none."""
        path = self.get_path(bucket, key)
        temporary_path = path.with_name(f"{key}.{uuid4().hex}.tmp")
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)

    async def read_file(self, bucket: str, key: str) -> bytes:
        async with aiofiles.open(self.get_path(bucket, key), "rb") as file:
            return await file.read()

    async def delete_files(self, bucket: str, keys: Iterable[str]) -> None:
        for key in keys:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self.get_path(bucket, key))

    async def delete_orphaned_files(
        self, bucket: str, find_referenced_keys: Callable[[list[str]], Awaitable[Iterable[str]]]
    ) -> None:
        """Delete the old files of `bucket` that `find_referenced_keys`, given a batch of keys, does not return."""
        cutoff = datetime.now(UTC) - MIN_ORPHAN_AGE
        for shard_directory in await asyncio.to_thread(list_visible_paths, self._root_directory / bucket):
            keys = await asyncio.to_thread(list_files_modified_before, shard_directory, cutoff)
            for start in range(0, len(keys), ORPHAN_BATCH_SIZE):
                batch = keys[start : start + ORPHAN_BATCH_SIZE]
                await self.delete_files(bucket, set(batch).difference(await find_referenced_keys(batch)))
