"""Assigns a centre to every current legal area."""

import re
from collections import defaultdict
from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple

from scripts.address_table.sources import AreaPath, Boundary, LegalArea


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_mean(
    points: Sequence[Coordinates], weights: Sequence[int] | None = None
) -> Coordinates:
    return Coordinates(
        fmean([point.lat for point in points], weights),
        fmean([point.lng for point in points], weights),
    )


def locate_areas(
    predecessors: dict[LegalArea, list[LegalArea]],
    corrections: dict[LegalArea, list[LegalArea]],
    boundaries: list[Boundary],
) -> dict[LegalArea, Coordinates]:
    """Return the centre of each key of `predecessors`, or raise ValueError if one has none.

    Boundaries are matched by code, current or former, because their names are unreliable.
    """
    centroids = _compute_centroids(boundaries)

    def find_centroid(area: LegalArea) -> Coordinates | None:
        codes = [form.code for form in (area, *predecessors.get(area, []))]
        return next((centroids[code] for code in codes if code in centroids), None)

    centres = {}
    for area in predecessors:
        sources = corrections.get(area, [area])
        if points := [point for source in sources if (point := find_centroid(source))]:
            centres[area] = compute_mean(points)
        elif area in corrections:
            raise ValueError(f"no source area of {area.path} has a boundary")

    centres_by_path = {area.path: centre for area, centre in centres.items()}
    town_centres = _compute_town_centres(centres_by_path)
    for area in predecessors.keys() - centres.keys():
        unnumbered_path = area.path._replace(name=re.sub(r"\d", "", area.path.name))
        centre = (
            centres_by_path.get(unnumbered_path)  # 광령1리 is a part of 광령리.
            or town_centres.get(area.path._replace(name=""))
            or centroids.get(area.code[:-2] + "00")  # The boundary of the 읍 or 면 itself.
        )
        if centre is None:
            raise ValueError(f"{area.path} has no coordinates; add it to corrections.csv")
        centres[area] = centre
    return centres


def _compute_centroids(boundaries: list[Boundary]) -> dict[str, Coordinates]:
    """Use each code's largest polygon, since the centroid of several islands can lie at sea."""
    ascending = sorted(boundaries, key=lambda boundary: boundary.polygon.area)
    largest = {boundary.code: boundary.polygon.centroid for boundary in ascending}
    return {code: Coordinates(point.y, point.x) for code, point in largest.items()}


def _compute_town_centres(centres: dict[AreaPath, Coordinates]) -> dict[AreaPath, Coordinates]:
    village_centres = defaultdict(list)
    for path, centre in centres.items():
        if path.town:
            village_centres[path._replace(name="")].append(centre)
    return {town: compute_mean(points) for town, points in village_centres.items()}
