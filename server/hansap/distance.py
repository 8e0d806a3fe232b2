"""Distances as SQL expressions over PostgreSQL's `cube` extension.

A point is Earth-centred x, y and z in metres, so the straight-line distance between two points
orders them like the surface distance and a GiST index can search it. The two differ by 3 cm at
30 km and by 0.2 km at 600 km.
"""

from typing import Any

from sqlalchemy import ColumnElement, Computed, Float, SQLColumnExpression, func
from sqlalchemy.types import UserDefinedType

from hansap.limits import DISPATCH_RADIUS_KM

EARTH_RADIUS_M = 6_371_000
DISPATCH_RADIUS_M = DISPATCH_RADIUS_KM * 1_000.0

Point = SQLColumnExpression[Any]


class Cube(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


def generate_point(lat_column: str, lng_column: str) -> Computed:
    """Return the generated-column expression for the point at the named coordinate columns."""
    lat, lng = f"radians({lat_column})", f"radians({lng_column})"
    x = f"{EARTH_RADIUS_M} * cos({lat}) * cos({lng})"
    y = f"{EARTH_RADIUS_M} * cos({lat}) * sin({lng})"
    z = f"{EARTH_RADIUS_M} * sin({lat})"
    return Computed(
        f"CASE WHEN {lat_column} IS NOT NULL THEN cube(ARRAY[{x}, {y}, {z}]) END", persisted=True
    )


def measure_distance_m(point: Point, center: Point) -> ColumnElement[float]:
    return point.op("<->", precedence=7, return_type=Float())(center)


def is_dispatch_distance(distance_m: ColumnElement[float]) -> ColumnElement[bool]:
    return distance_m <= DISPATCH_RADIUS_M


def is_within_dispatch_radius(point: Point, center: Point) -> ColumnElement[bool]:
    """The bounding cube lets an index on `point` stop at the radius."""
    bounding_cube = func.cube_enlarge(center, DISPATCH_RADIUS_M, 3)
    is_in_bounding_cube = point.bool_op("<@", precedence=7)(bounding_cube)
    return is_in_bounding_cube & is_dispatch_distance(measure_distance_m(point, center))


def round_to_km(distance_m: float) -> float:
    return round(distance_m / 1_000, 1)
