"""Fail if the modules of the server import each other in a cycle."""

from graphlib import CycleError, TopologicalSorter

import grimp


def main() -> None:
    graph = grimp.build_graph("hansap", "hansap_dev", cache_dir=None)
    imports = {module: graph.find_modules_directly_imported_by(module) for module in graph.modules}
    try:
        TopologicalSorter(imports).prepare()
    except CycleError as error:
        raise SystemExit(f"Import cycle: {' <- '.join(error.args[1])}") from None


if __name__ == "__main__":
    main()
