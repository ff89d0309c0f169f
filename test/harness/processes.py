"""The server's processes on loopback, for the benchmark and the fault run."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

HOST = "127.0.0.1"
PORT_OFFSET = int(os.environ["PORT_OFFSET"])
API_PORT = 8000 + PORT_OFFSET
PROVIDER_URL = os.environ["PROVIDER_URL"]
CARD_GATEWAY_URL = os.environ["CARD_GATEWAY_URL"]

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
OUTPUT_DIRECTORY = Path(os.environ["MEDIA_ROOT"]).parent


def wait_until(condition: Callable[[], bool], *, timeout_seconds: float, interval_seconds: float = 0.1) -> bool:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            return False
        time.sleep(interval_seconds)
    return True


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


class Service:
    """A process group that can be killed and started again. Its output goes to `<name>.log`."""

    def __init__(
        self,
        name: str,
        command: Sequence[str | Path],
        *,
        port: int | None = None,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
        working_directory: Path = ROOT_DIRECTORY / "server",
    ) -> None:
        self.name, self.command, self.port, self.user = name, command, port, user
        self.environment = {**os.environ, **(environment or {})}
        self.working_directory = working_directory
        self.log_path = OUTPUT_DIRECTORY / f"{name}.log"

    def __enter__(self) -> Self:
        OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
        self.log_path.unlink(missing_ok=True)
        self.start_process()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        if (port := self.port) and not wait_until(lambda: is_port_open(port), timeout_seconds=60):
            self.kill_process()
            raise TimeoutError(f"{self.name} did not open port {port}; see {self.log_path}.")

    def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        if port := self.port:
            wait_until(lambda: not is_port_open(port), timeout_seconds=10)


def create_api(name: str, port: int, *, worker_count: int) -> Service:
    options = [f"--bind={HOST}:{port}", f"--workers={worker_count}", "--preload", "--timeout=120"]
    return Service(name, [sys.executable, "-m", "gunicorn", "config.wsgi", *options], port=port)


def create_worker(name: str, environment: Mapping[str, str] | None = None) -> Service:
    return Service(name, build_worker_command(name, "--pool=threads", "--concurrency=8"), environment=environment)


def create_bulk_worker() -> Service:
    return Service("bulk-worker", build_worker_command("bulk", "--queues=bulk", "--concurrency=2"))


def build_worker_command(name: str, *options: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--app=config.celery", "worker", f"--hostname={name}", *options]


def create_scheduler() -> Service:
    schedule_option = f"--schedule={OUTPUT_DIRECTORY / 'celerybeat-schedule'}"
    return Service("scheduler", [sys.executable, "-m", "celery", "--app=config.celery", "beat", schedule_option])


def create_stand_ins() -> Service:
    command = ["tsx", "dev/stand-in/main.ts"]
    return Service("stand-ins", command, port=8011 + PORT_OFFSET, working_directory=ROOT_DIRECTORY)
