"""Runs image and speech work in low-priority processes, off the event loop."""

import asyncio
import logging
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import partial
from multiprocessing import forkserver
from typing import ParamSpec, TypeVar

import cv2

WORKER_NICENESS = 10

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


def exit_with_parent() -> None:
    """Wait for the server process to end, so that a killed server leaves no worker behind."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def initialize_worker() -> None:
    os.nice(WORKER_NICENESS)
    cv2.setNumThreads(1)
    # Ctrl-C reaches the whole process group; the server shuts its workers down itself.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_with_parent, daemon=True).start()


class ProcessPool:
    def __init__(self, size: int) -> None:
        self.size = size
        self._executor = self._create_executor()

    async def run_task(
        self, function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
    ) -> ResultT:
        """Call a module-level `function` in a worker. Its arguments, result and exceptions must be picklable."""
        task = partial(function, *args, **kwargs)
        try:
            return await self._submit_task(task)
        except BrokenProcessPool:
            # One dead worker fails every pending task, so each gets one more try in the new pool.
            return await self._submit_task(task)

    async def close(self) -> None:
        await asyncio.to_thread(self._executor.shutdown, cancel_futures=True)

    async def _submit_task(self, task: Callable[[], ResultT]) -> ResultT:
        executor = self._executor
        try:
            # `submit` blocks while it starts a worker.
            future = await asyncio.to_thread(executor.submit, task)
            return await asyncio.wrap_future(future)
        except BrokenProcessPool:
            if executor is self._executor:
                logger.warning("A worker process died; recreating the process pool.")
                self._executor = self._create_executor()
            raise

    def _create_executor(self) -> ProcessPoolExecutor:
        # Workers fork from a process that imports the image libraries once, ahead of the first task.
        context = multiprocessing.get_context("forkserver")
        context.set_forkserver_preload(["tintling.app"])
        forkserver.ensure_running()
        return ProcessPoolExecutor(self.size, context, initializer=initialize_worker)
