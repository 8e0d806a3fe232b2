"""What the entry points do with missing or wrong settings."""

import subprocess
import sys

import pytest

from hansap import main, worker


@pytest.fixture(params=[main, worker], ids=["API", "worker"])
def start_process(request):
    return request.param.main


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, production_values):
    for name, value in production_values.items():
        monkeypatch.setenv(name.upper(), value)


def capture_exit_message(start_process):
    with pytest.raises(SystemExit) as exit_info:
        start_process()
    return exit_info.value.code


@pytest.mark.parametrize("name", ["SESSION_SECRET", "HASH_SECRET", "DATABASE_URL", "REDIS_URL"])
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, start_process, name):
    monkeypatch.delenv(name)

    message = capture_exit_message(start_process)

    assert message == f"Invalid environment variables:\n{name}: Field required"


def test_short_secret_is_refused_without_being_printed(monkeypatch, start_process):
    monkeypatch.setenv("SESSION_SECRET", "changeme")

    message = capture_exit_message(start_process)

    assert ("SESSION_SECRET" in message, "changeme" in message) == (True, False)


@pytest.mark.parametrize("url", ["sqlite:///hunter2.db", "postgresql://hansap:hunter2/hansap"])
def test_malformed_database_url_is_named_without_its_password(monkeypatch, start_process, url):
    monkeypatch.setenv("DATABASE_URL", url)

    message = capture_exit_message(start_process)

    assert ("DATABASE_URL" in message, "hunter2" in message) == (True, False)


def test_unreachable_database_is_named_without_its_password(start_process):
    message = capture_exit_message(start_process)

    assert message.startswith("Cannot connect to PostgreSQL at DATABASE_URL=")
    assert "hunter2" not in message


def test_development_server_prints_one_message_for_an_unreachable_database():
    process = subprocess.run([sys.executable, "-m", "hansap_dev"], capture_output=True, text=True)

    reason, advice = process.stderr.splitlines()
    assert (process.returncode, process.stdout) == (1, "")
    assert reason.startswith("Cannot connect to PostgreSQL at DATABASE_URL=")
    assert advice.startswith("Start PostgreSQL")
