"""Builds the rows of the area file: legal areas, 행정동 and their alternative names."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field

from scripts.address_table.coordinates import Coordinates, compute_mean
from scripts.address_table.sources import AreaPath, LegalArea

SINO_KOREAN_DIGITS = "일이삼사오"


@dataclass
class AreaRow:
    path: AreaPath
    centre: Coordinates
    building_count: int
    is_legal: bool
    aliases: set[str] = field(default_factory=set)
    former_regions: set[str] = field(default_factory=set)


def build_area_rows(
    predecessors: dict[LegalArea, list[LegalArea]],
    centres: dict[LegalArea, Coordinates],
    building_counts: Counter[AreaPath],
    administrative_dongs: dict[AreaPath, list[str]],
) -> list[AreaRow]:
    """Return a row per legal area, then a row per 행정동 that is not an alias of one."""
    legal_rows = {}
    for area, former_areas in predecessors.items():
        row = AreaRow(area.path, centres[area], building_counts[area.path], is_legal=True)
        for former in former_areas:
            row.aliases.add(former.path.name)
            row.former_regions |= _get_regions(former.path) - _get_regions(area.path)
        legal_rows[area.code] = row

    rows = list(legal_rows.values())
    legal_names = {_get_city_key(row.path) for row in rows}
    _add_spelling_aliases(rows)
    for path, codes in administrative_dongs.items():
        members = [legal_rows[code] for code in codes if code in legal_rows]
        if not members or _get_city_key(path) in legal_names:
            continue
        names = _spell_administrative_dong(path.name, members)
        if member := _find_equivalent_member(names, members):
            member.aliases |= set(names)
        else:
            rows.append(_build_administrative_row(path, names, members))

    for row in rows:
        # Within a city, a current legal name takes precedence over another area's alias.
        row.aliases = {
            alias
            for alias in row.aliases - {row.path.name}
            if _get_city_key(row.path._replace(name=alias)) not in legal_names
        }
    return rows


def _get_regions(path: AreaPath) -> set[str]:
    return {path.province, *path.district.split(), path.town} - {""}


def _get_city_key(path: AreaPath) -> AreaPath:
    return path._replace(district=path.city)


def _add_spelling_aliases(rows: list[AreaRow]) -> None:
    paths = {row.path for row in rows}
    for row in rows:
        row.aliases.update(_spell_legal_name(row.path, paths))


def _spell_legal_name(path: AreaPath, paths: set[AreaPath]) -> Iterator[str]:
    if match := re.fullmatch(r"(.+)\(.+\)", path.name):  # 화산리(花山)
        yield match[1]
    if match := re.fullmatch(r"(.+?)(동?)(\d가)", path.name):  # 성수동1가, 을지로3가
        stem, unit, number = match.groups()
        yield from (stem + number, f"{stem}{number}동", f"{stem}동{number}")
        if unit:
            yield stem + unit
    if match := re.fullmatch(rf"(.{{2,}})([{SINO_KOREAN_DIGITS}])동", path.name):  # 아라이동
        stem, numeral = match.groups()
        # A numbered series has a first and a second member; 방이동 alone is not 방2동.
        if all(path._replace(name=f"{stem}{first}동") in paths for first in "일이"):
            yield f"{stem}{SINO_KOREAN_DIGITS.index(numeral) + 1}동"
            yield f"{stem}동"


def _spell_administrative_dong(name: str, members: list[AreaRow]) -> list[str]:
    """Return the spellings of `name`, the everyday one first: 창신1동, then 창신제1동."""
    match = re.fullmatch(r"(.+)제([\d.]+동)", name)
    if match is None or any(row.path.name == f"{match[1]}제동" for row in members):  # 거제1동
        return [name]
    return [match[1] + match[2], name]


def _find_equivalent_member(names: list[str], members: list[AreaRow]) -> AreaRow | None:
    """Return the one legal area that a 행정동 lies in or is named after: 역삼동 for 역삼1동."""
    if len(members) == 1:
        return members[0]
    unnumbered_name = re.sub(r"[\d.]+동$", "동", names[0])
    for name in (names[0], unnumbered_name):
        matches = [row for row in members if name in {row.path.name, *row.aliases}]
        if len(matches) == 1:
            return matches[0]
    return None


def _build_administrative_row(path: AreaPath, names: list[str], members: list[AreaRow]) -> AreaRow:
    for row in members:
        row.aliases -= set(names)
    weights = [row.building_count + 1 for row in members]
    return AreaRow(
        path._replace(name=names[0]),
        compute_mean([row.centre for row in members], weights),
        building_count=sum(row.building_count for row in members),
        is_legal=False,
        aliases=set(names),
        former_regions=set().union(*(row.former_regions for row in members)),
    )
