"""Names of the regions above a 동 or 리: provinces, 시, 군, 구, 읍 and 면."""

from collections.abc import Iterator
from typing import NamedTuple


class Province(NamedTuple):
    official_name: str
    short_name: str
    is_metropolitan: bool
    aliases: tuple[str, ...] = ()


_JEONNAM_GWANGJU = "전남광주통합특별시"
_JEONNAM_GWANGJU_ALIASES = ("전남광주", "전남광주특별시", "전남광주시", "광주특별시")

# Keyed by the name in the address table, which dates from September 2022.
PROVINCES = {
    "서울특별시": Province("서울특별시", "서울", True, ("서울시",)),
    "부산광역시": Province("부산광역시", "부산", True, ("부산시",)),
    "대구광역시": Province("대구광역시", "대구", True, ("대구시",)),
    "인천광역시": Province("인천광역시", "인천", True, ("인천시",)),
    "광주광역시": Province(_JEONNAM_GWANGJU, "광주", True, ("광주시", *_JEONNAM_GWANGJU_ALIASES)),
    "대전광역시": Province("대전광역시", "대전", True, ("대전시",)),
    "울산광역시": Province("울산광역시", "울산", True, ("울산시",)),
    "세종특별자치시": Province("세종특별자치시", "세종", True, ("세종시", "세종특별시")),
    "경기도": Province("경기도", "경기", False),
    "강원도": Province("강원특별자치도", "강원", False),
    "충청북도": Province("충청북도", "충북", False, ("충청도",)),
    "충청남도": Province("충청남도", "충남", False, ("충청도",)),
    "전라북도": Province("전북특별자치도", "전북", False, ("전라도",)),
    "전라남도": Province(_JEONNAM_GWANGJU, "전남", False, ("전라도", *_JEONNAM_GWANGJU_ALIASES)),
    "경상북도": Province("경상북도", "경북", False, ("경상도",)),
    "경상남도": Province("경상남도", "경남", False, ("경상도",)),
    "제주특별자치도": Province("제주특별자치도", "제주", False, ("제주도",)),
}

# Districts that moved to another province after the table's date.
TRANSFERRED_DISTRICTS = {("경상북도", "군위군"): "대구광역시"}

# Colloquial names, and 구 created after the table's date. A new 구 stands for the whole of each
# district that it was formed from.
_DISTRICT_ALIASES = {
    ("부산광역시", "부산진구"): ("진구",),
    ("인천광역시", "서구"): ("서해구", "검단구"),
    ("인천광역시", "중구"): ("제물포구", "영종구"),
    ("인천광역시", "동구"): ("제물포구",),
    ("경기도", "고양시 일산동구"): ("일산구",),
    ("경기도", "고양시 일산서구"): ("일산구",),
    ("경기도", "화성시"): ("만세구", "효행구", "병점구", "동탄구"),
}


def list_regions(province: str, district: str, town: str) -> list[str]:
    """Return the regions that contain an area, given its columns in the address table."""
    regions = [province, *district.split(), *_DISTRICT_ALIASES.get((province, district), ())]
    if current_province := TRANSFERRED_DISTRICTS.get((province, district)):
        regions.append(current_province)
    return [*regions, town] if town else regions


def spell_region(region: str) -> Iterator[str]:
    """Yield every accepted spelling of `region`."""
    yield region
    if province := PROVINCES.get(region):
        yield from (province.official_name, province.short_name, *province.aliases)
        return
    stem, unit = region[:-1], region[-1]
    if len(stem) > 1:
        yield stem
    if unit in "읍면":  # A 면 keeps its stem when it is promoted to 읍.
        yield from (f"{stem}읍", f"{stem}면")
