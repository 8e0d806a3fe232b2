"""Write the OpenAPI file, and the input limits that the app's forms repeat."""

import json
from pathlib import Path

from hansap import limits
from hansap.app import create_api

SERVER_DIRECTORY = Path(__file__).parents[1]
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
LIMITS_PATH = SERVER_DIRECTORY.parent / "mobile/src/config/limits.json"


def write_json(path: Path, content: object) -> None:
    path.write_text(json.dumps(content, ensure_ascii=False, indent=2) + "\n", encoding="utf-8")


def main() -> None:
    write_json(OPENAPI_PATH, create_api().openapi())
    write_json(LIMITS_PATH, {name: value for name, value in vars(limits).items() if name.isupper()})


if __name__ == "__main__":
    main()
