"""The wheel migrates and runs with the main dependencies alone, without the repository."""

import os
import subprocess
import zipfile

import pytest

from hansap_dev.cluster import open_cluster
from hansap_dev.cluster.installation import ISOLATED_PYTHON, link_main_dependencies
from scripts.export_api import SERVER_DIRECTORY
from tests.support.clusters import PROCESS_POOL_SIZE, list_pushes, open_cluster_marketplace
from tests.support.databases import build_settings, open_empty_database

pytestmark = pytest.mark.xdist_group("installation")


@pytest.fixture(scope="module")
def site_directory(tmp_path_factory):
    wheel_directory, site_directory = map(tmp_path_factory.mktemp, ("wheel", "site"))
    subprocess.run(
        ["poetry", "build", "--quiet", "--format", "wheel", "--output", wheel_directory],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    [wheel_path] = wheel_directory.iterdir()
    with zipfile.ZipFile(wheel_path) as wheel:
        wheel.extractall(site_directory)
    link_main_dependencies(SERVER_DIRECTORY, site_directory)
    return site_directory


@pytest.fixture
def run_python(site_directory, monkeypatch, tmp_path):
    monkeypatch.setenv("PYTHONPATH", str(site_directory))

    def run_command(*arguments, environment=None):
        command = [*ISOLATED_PYTHON, *arguments]
        return subprocess.run(
            command, cwd=tmp_path, env=environment, capture_output=True, text=True
        )

    return run_command


@pytest.mark.parametrize("module_name", ["hansap_dev", "pytest", "tests", "benchmarks"])
def test_installation_has_no_development_code(run_python, module_name):
    assert "ModuleNotFoundError" in run_python("-c", f"import {module_name}").stderr


async def test_installation_migrates_serves_and_pushes(run_python, tmp_path):
    with open_empty_database(f"hansap_test_installation_{os.getpid()}") as database_url:
        settings = build_settings(database_url, pool_size=PROCESS_POOL_SIZE)
        async with open_cluster(settings, tmp_path) as cluster:
            migration = run_python("-m", "hansap.database", environment=cluster.build_environment())
            assert migration.returncode == 0, migration.stderr
            api = cluster.add_api([*ISOLATED_PYTHON, "-m", "hansap.main"])
            cluster.add_worker([*ISOLATED_PYTHON, "-m", "hansap.worker"])
            await cluster.start()

            async with open_cluster_marketplace(cluster, api) as marketplace:
                operator = await marketplace.create_operator()
                await marketplace.post_order(await marketplace.create_client())
                await marketplace.wait_until_outbox_is_empty()

            [push] = list_pushes(cluster, operator, "new_order")
            assert push["title"] == "새 일반 오더 · 400,000원"
