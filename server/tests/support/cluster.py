"""A private PostgreSQL cluster, which a test may crash."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path

from tests.support.databases import execute_sql
from tests.support.processes import find_free_port

CLUSTER_PORTS = range(5500, 5520)


def get_postgres_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


def send_signal(pids, signal_number):
    for pid in pids:
        # A backend can exit after it was listed.
        with suppress(ProcessLookupError):
            os.kill(pid, signal_number)


class PostgresCluster:
    def __init__(self):
        self.port = find_free_port(CLUSTER_PORTS)
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "nobody" if os.geteuid() == 0 else None

    def __enter__(self):
        self.directory = Path(tempfile.mkdtemp(prefix="trefoil-cluster-"))
        if self.user:
            shutil.chown(self.directory, self.user)
        self.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        self.start()
        return self

    def __exit__(self, *_exc_info):
        if (self.directory / "data/postmaster.pid").exists():
            self.crash()
        shutil.rmtree(self.directory)

    def start(self):
        options = f"-p {self.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"
        self.run_program("pg_ctl", "start", "--wait", "--log=postgres.log", f"--options={options}")

    def crash(self):
        """Abort every process without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--wait", "--mode=immediate")

    @contextmanager
    def suspend(self):
        """Stop answering while the sockets stay open, as in a network partition."""
        postmaster_pid = int((self.directory / "data/postmaster.pid").read_text().split()[0])
        query = "SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()"
        pids = [postmaster_pid, *(row["pid"] for row in execute_sql(self.url, query))]
        send_signal(pids, signal.SIGSTOP)
        try:
            yield
        finally:
            send_signal(pids, signal.SIGCONT)

    def run_program(self, name, *arguments):
        subprocess.run(
            [get_postgres_program(name), "--pgdata=data", *arguments],
            cwd=self.directory,
            env=os.environ | {"LC_ALL": "C"},
            user=self.user,
            stdout=subprocess.DEVNULL,
            check=True,
        )
