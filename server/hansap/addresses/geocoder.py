"""Geocodes a Korean road or lot address to the centre of its 동 or 리."""

from dataclasses import dataclass

from hansap.addresses.areas import find_central_area
from hansap.addresses.candidates import find_candidates, select_nearest
from hansap.addresses.table import load_address_table
from hansap.addresses.text import normalize_address

# An address is ambiguous if it also matches an area further than this from the selected one.
MAX_CANDIDATE_DISTANCE_KM = 3


@dataclass(frozen=True)
class Location:
    lat: float
    lng: float
    area_name: str  # Down to the 동, or to the 읍 or 면 of a 리: "용인시 처인구 포곡읍".
    district_name: str  # Down to the 시, 군 or 구: "용인시 처인구", "서울 강남구", "세종".


def geocode_address(address: str) -> Location | None:
    """Return None if `address` is unknown, ambiguous, contradictory or coarser than a 동 or 리."""
    candidates = find_candidates(load_address_table(), normalize_address(address))
    if not candidates:
        return None
    area = find_central_area({candidate.area for candidate in select_nearest(candidates)})
    if any(
        candidate.area.measure_distance_km(area.lat, area.lng) > MAX_CANDIDATE_DISTANCE_KM
        for candidate in candidates
    ):
        return None
    return Location(
        lat=area.lat,
        lng=area.lng,
        area_name=f"{area.district_name} {area.town or area.name}",
        district_name=area.district_name,
    )
