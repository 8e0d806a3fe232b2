"""The production processes on one machine, for the fault tests and the benchmarks."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from pathlib import Path

from hansap.settings import ProductionSettings, Settings
from hansap_dev.cluster.mock_services import MockServices, serve_mock_services
from hansap_dev.cluster.processes import LOOPBACK_HOST, Process, reserve_port

API_COMMAND = (sys.executable, "-m", "hansap.main")
WORKER_COMMAND = (sys.executable, "-m", "hansap.worker")


class Cluster:
    """API and worker processes that share one database, a private Redis and the mock services."""

    def __init__(self, settings: Settings, services: MockServices, log_directory: Path) -> None:
        self.settings = settings
        self.services = services
        self.log_directory = log_directory
        self.processes: list[Process] = []

        port = reserve_port()
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
        self.redis = Process(command, log_directory / "redis.log", port=port)
        self.redis_url = f"redis://{LOOPBACK_HOST}:{port}"

    def build_environment(self, **overrides: object) -> dict[str, str]:
        """`overrides` are variables, named in lower case. No setting is inherited."""
        values = {
            **self.settings.model_dump(include=set(Settings.model_fields), exclude_none=True),
            "session_secret": self.settings.session_secret.get_secret_value(),
            "hash_secret": self.settings.hash_secret.get_secret_value(),
            "host": LOOPBACK_HOST,
            "redis_url": self.redis_url,
            **overrides,
        }
        inherited = {
            name: value
            for name, value in os.environ.items()
            if name.lower() not in ProductionSettings.model_fields
        }
        own = {name.upper(): str(value) for name, value in values.items()}
        # A shared bytecode cache halves each restart where the installation has none.
        own |= {
            "PYTHONPYCACHEPREFIX": str(self.log_directory / "bytecode"),
            "PYTHONDONTWRITEBYTECODE": "",
        }
        return inherited | self.services.build_environment() | own

    def add_api(self, command: Sequence[str] = API_COMMAND, **overrides: object) -> Process:
        port = reserve_port()
        environment = self.build_environment(port=port, **overrides)
        log_path = self.log_directory / f"api-{len(self.processes)}.log"
        self.processes.append(Process(command, log_path, environment, port=port))
        return self.processes[-1]

    def add_worker(self, command: Sequence[str] = WORKER_COMMAND, **overrides: object) -> Process:
        environment = self.build_environment(**overrides)
        log_path = self.log_directory / f"worker-{len(self.processes)}.log"
        self.processes.append(Process(command, log_path, environment, ready_text="worker_started"))
        return self.processes[-1]

    async def start(self) -> None:
        """Start every process that is not running."""
        await self.redis.start()
        await asyncio.gather(*(process.start() for process in self.processes))

    def remove_process(self, process: Process) -> None:
        process.kill()
        self.processes.remove(process)


@asynccontextmanager
async def open_cluster(settings: Settings, log_directory: Path) -> AsyncIterator[Cluster]:
    """Yield a cluster without API or worker processes, and kill its processes at the end."""
    async with serve_mock_services() as services:
        cluster = Cluster(settings, services, log_directory)
        try:
            yield cluster
        finally:
            for process in (*cluster.processes, cluster.redis):
                process.kill()
