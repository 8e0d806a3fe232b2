"""Links abolished areas to the current areas that replaced them.

The code table has no successor column. A rename abolishes one code and creates another on the
same date, so the successor is found by date and by name.
"""

from collections import defaultdict
from collections.abc import Callable

from scripts.address_table.sources import AreaPath, LegalArea

# Names abolished before this date are no longer in use.
EARLIEST_ABOLITION_DATE = "20000101"
# The only province created since that date from parts of other provinces.
SEJONG = "세종특별자치시"


def strip_suffix(name: str) -> str:
    """Remove the unit (시, 군, 읍, 면, 동, 리), which changes when an area is promoted."""
    return name[:-1]


def find_predecessors(areas: list[LegalArea]) -> dict[LegalArea, list[LegalArea]]:
    """Map each current area to its abolished forms, most recent first."""
    created: dict[tuple[str, str], list[LegalArea]] = defaultdict(list)
    for area in areas:
        created[area.created_on, strip_suffix(area.path.name)].append(area)
    current_cities = {(a.path.province, a.path.city) for a in areas if not a.abolished_on}

    predecessors: dict[LegalArea, list[LegalArea]] = {a: [] for a in areas if not a.abolished_on}
    current_forms = {area: area for area in predecessors}
    abolished = [area for area in areas if area.abolished_on >= EARLIEST_ABOLITION_DATE]
    for area in sorted(abolished, key=lambda area: area.abolished_on, reverse=True):
        is_city_abolished = (area.path.province, area.path.city) not in current_cities
        candidates = [
            candidate
            for candidate in created[area.abolished_on, strip_suffix(area.path.name)]
            if candidate in current_forms
            and _can_succeed(area.path, candidate.path, is_city_abolished)
        ]
        if successor := _select_successor(area.path, candidates):
            current_forms[area] = current_forms[successor]
            predecessors[current_forms[area]].append(area)
    return predecessors


def _can_succeed(former: AreaPath, candidate: AreaPath, is_city_abolished: bool) -> bool:
    if candidate.province == SEJONG:
        return True
    is_same_province = candidate.province[:2] == former.province[:2]
    return is_same_province and (is_city_abolished or candidate.city == former.city)


def _select_successor(former: AreaPath, candidates: list[LegalArea]) -> LegalArea | None:
    """Narrow `candidates` by each name that they share with `former`, until one remains."""
    name_getters: list[Callable[[AreaPath], str]] = [
        lambda path: strip_suffix(path.town),
        lambda path: strip_suffix(path.city),
        lambda path: path.district,
        lambda path: path.name,
    ]
    for get_name in name_getters:
        candidates = [c for c in candidates if get_name(c.path) == get_name(former)] or candidates
    return candidates[0] if len(candidates) == 1 else None
