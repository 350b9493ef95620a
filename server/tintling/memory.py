"""Gives memory back to the operating system after a burst of generations."""

import asyncio
import ctypes
import gc
import platform


async def release_unused_memory() -> None:
    # An httpx response is part of a reference cycle, so its megabytes of images stay until a full collection.
    gc.collect()
    # glibc keeps freed memory in the process until it is asked to trim its heaps.
    if platform.libc_ver()[0] == "glibc":
        await asyncio.to_thread(ctypes.CDLL(None).malloc_trim, 0)
