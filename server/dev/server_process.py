"""Runs real servers on the loopback interface, for fault tests and benchmarks."""

import os
import socket
import subprocess
import sys
import threading
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from dev.fake_image_service.router import API_PATH, create_router
from dev.fake_image_service.scenarios import FakeImageService
from dev.settings import DEFAULT_ENVIRONMENT
from tintling.config import Settings

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
KEEP_ALIVE_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    url: str
    log_path: Path


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(port: int, is_running: Callable[[], bool]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while is_running() and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"The server on port {port} did not start.")


@contextmanager
def run_server_process(environment: Mapping[str, str], log_directory: Path) -> Iterator[ServerProcess]:
    """Run the production entry point. `environment` adds to and overrides `DEFAULT_ENVIRONMENT`."""
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    options = [f"--host={HOST}", f"--port={port}", f"--timeout-keep-alive={KEEP_ALIVE_TIMEOUT_SECONDS}"]
    inherited = {name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields}
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "tintling.main:app", *options],
            env={**inherited, **DEFAULT_ENVIRONMENT, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        wait_until_listening(port, lambda: process.poll() is None)
        yield ServerProcess(process, f"http://{HOST}:{port}", log_path)
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        finally:
            process.kill()


@contextmanager
def serve_in_thread(app: FastAPI) -> Iterator[str]:
    """Serve `app` from this process, and yield its URL."""
    port = find_free_port()
    config = uvicorn.Config(
        app, HOST, port, log_level="error", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    try:
        wait_until_listening(port, thread.is_alive)
        yield f"http://{HOST}:{port}"
    finally:
        server.should_exit = True
        thread.join(STOP_TIMEOUT_SECONDS)


@contextmanager
def serve_image_service(service: FakeImageService) -> Iterator[str]:
    """Serve `service`, and yield the value for IMAGE_API_URL."""
    app = FastAPI()
    app.include_router(create_router(service))
    with serve_in_thread(app) as url:
        yield f"{url}{API_PATH}"
