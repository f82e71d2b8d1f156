"""Child processes: the server under uvicorn, and its commands."""

import os
import random
import signal
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable
from pathlib import Path
from typing import Self

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[2]
JWT_SECRET = "test-secret-with-at-least-32-characters"
TIMEOUT_SECONDS = 60
SERVER_PORTS = range(8100, 8120)


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} was false for {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def find_free_port(ports: range) -> int:
    """Avoid ephemeral ports, which an outgoing connection can take during a restart."""
    for port in random.sample(ports, len(ports)):
        try:
            socket.create_server(("127.0.0.1", port)).close()
        except OSError:
            continue
        return port
    raise RuntimeError(f"no free port in {ports}")


def run_module(*arguments: str, **environment: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class ServerProcess:
    """`uvicorn trefoil.main:app` on loopback, in a process group of its own."""

    def __init__(self, database_url: str, worker_count: int = 2, **environment: str) -> None:
        self.environment = environment
        self.database_url = database_url
        self.worker_count = worker_count
        self.port = find_free_port(SERVER_PORTS)
        self.url = f"http://127.0.0.1:{self.port}"

    def __enter__(self) -> Self:
        self.log_directory = tempfile.TemporaryDirectory()
        self.log_path = Path(self.log_directory.name, "server.log")
        self.start()
        return self

    def __exit__(self, *_exc_info: object) -> None:
        self.kill()
        self.log_directory.cleanup()

    def start(self) -> None:
        options = [f"--port={self.port}", f"--workers={self.worker_count}"]
        settings = {"DATABASE_URL": self.database_url, "JWT_SECRET": JWT_SECRET}
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "trefoil.main:app", *options],
                cwd=SERVER_DIRECTORY,
                env=os.environ | settings | self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        try:
            wait_until(self.is_ready)
        except BaseException:
            self.kill()
            raise

    def kill(self) -> None:
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"uvicorn exited during startup:\n{self.read_log()}")
        log = self.read_log()
        return "Uvicorn running" in log and log.count("listener_connected") >= self.worker_count

    def read_log(self) -> str:
        return self.log_path.read_text()

    def create_client(self) -> httpx2.Client:
        return httpx2.Client(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False)
