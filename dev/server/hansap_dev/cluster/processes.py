"""Child processes on loopback ports, each with its output in a log file."""

import asyncio
import json
import socket
import subprocess
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def reserve_port() -> int:
    """Return a free port. It is left in TIME_WAIT, so the system gives it to no other socket."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        with socket.create_connection((LOOPBACK_HOST, port)):
            listener.accept()[0].close()
    return port


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


@dataclass
class Process:
    """A restartable process. It is ready when `port` accepts connections or `ready_text` shows."""

    command: Sequence[str]
    log_path: Path
    environment: Mapping[str, str] | None = None
    port: int | None = None
    ready_text: str = ""
    _child: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def pid(self) -> int:
        if self._child is None:
            raise ValueError(f"{self.log_path.stem} has not been started")
        return self._child.pid

    @property
    def is_running(self) -> bool:
        return self._child is not None and self._child.poll() is None

    async def start(self) -> None:
        """Start the process with an empty log, unless it is running."""
        if self.is_running:
            return
        self._spawn_child()
        await self._wait_until(lambda: self._is_ready() or not self.is_running)
        if not self.is_running:
            raise RuntimeError(f"{self.log_path.stem} exited at start-up:\n{self.read_output()}")

    def send_signal(self, signal_number: int) -> None:
        if self._child:
            self._child.send_signal(signal_number)

    def kill(self) -> None:
        if self._child:
            self._child.kill()
            self._child.wait()

    async def wait_for_exit(self) -> int | None:
        """Return the exit status."""
        await self._wait_until(lambda: not self.is_running)
        return self._child.returncode if self._child else None

    def read_output(self) -> str:
        return self.log_path.read_text(encoding="utf-8")

    def read_log_entries(self) -> list[dict[str, Any]]:
        """Parse each complete line of the output as JSON."""
        return [json.loads(line) for line in self.read_output().split("\n")[:-1]]

    def _spawn_child(self) -> None:
        with self.log_path.open("wb") as log_file:
            self._child = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def _is_ready(self) -> bool:
        return is_port_open(self.port) if self.port else self.ready_text in self.read_output()

    async def _wait_until(self, check_condition: Callable[[], bool]) -> None:
        with suppress(TimeoutError):
            async with asyncio.timeout(TIMEOUT_SECONDS):
                while not check_condition():  # noqa: ASYNC110
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
                return
        raise TimeoutError(f"{self.log_path.stem} timed out:\n{self.read_output()[-2_000:]}")
