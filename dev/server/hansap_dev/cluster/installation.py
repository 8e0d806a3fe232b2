"""The packages of `poetry install --only main`, taken from this environment without a download."""

import sys
import tomllib
from importlib import metadata
from pathlib import Path

# -S leaves out the virtual environment, so only PYTHONPATH supplies packages.
ISOLATED_PYTHON = (sys.executable, "-S")


def link_main_dependencies(project_directory: Path, site_directory: Path) -> None:
    lock = tomllib.loads((project_directory / "poetry.lock").read_text(encoding="utf-8"))
    names = [package["name"] for package in lock["package"] if "main" in package["groups"]]
    for name in names:
        # A package for another platform is locked but not installed.
        for distribution in metadata.distributions(name=name):
            entries = {file.parts[0] for file in distribution.files or ()} - {"..", "__pycache__"}
            for entry in entries:
                (site_directory / entry).symlink_to(str(distribution.locate_file(entry)))
