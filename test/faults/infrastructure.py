"""A PostgreSQL and a Redis instance that belong to the fault run, so that it may kill them."""

import os
import shutil
import signal
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from harness.processes import API_PORT, HOST, Service, wait_until

POSTGRES_PORT = API_PORT + 5
REDIS_PORT = API_PORT + 6
DATABASE_URL = f"postgres://postgres@{HOST}:{POSTGRES_PORT}/postgres"
REDIS_URL = f"redis://{HOST}:{REDIS_PORT}/0"


class PostgresService(Service):
    def start_process(self) -> None:
        super().start_process()
        command = ["pg_isready", "--quiet", f"--host={HOST}", f"--port={POSTGRES_PORT}"]
        wait_until(lambda: subprocess.run(command).returncode == 0, timeout_seconds=60)

    def kill_process(self) -> None:
        # SIGQUIT stops every backend without a checkpoint, so the next start replays the write-ahead log.
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()


def find_postgres_directory() -> Path:
    candidates = [shutil.which("initdb"), *sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"), reverse=True)]
    initdb_path = next(filter(None, candidates), None)
    if initdb_path is None:
        raise FileNotFoundError("PostgreSQL's initdb is not on PATH.")
    return Path(initdb_path).resolve().parent


@contextmanager
def run_postgres() -> Iterator[Service]:
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    program_directory = find_postgres_directory()
    with tempfile.TemporaryDirectory() as directory:
        if user:
            shutil.chown(directory, user)
        initdb_options = ["--username=postgres", "--auth=trust", "--locale=C.UTF-8", "--no-sync", directory]
        initdb_command = [program_directory / "initdb", *initdb_options]
        subprocess.run(initdb_command, user=user, cwd=directory, check=True, stdout=subprocess.DEVNULL)
        command = [program_directory / "postgres", "-D", directory, "-p", str(POSTGRES_PORT), "-h", HOST, "-k", ""]
        with PostgresService("postgres", command, user=user, working_directory=Path(directory)) as service:
            yield service


def create_redis() -> Service:
    """Return a Redis without persistence, so that a restart loses every queued task."""
    return Service("redis", ["redis-server", "--bind", HOST, "--port", str(REDIS_PORT), "--save", ""], port=REDIS_PORT)
