from hansap.addresses.errors import AddressNotFoundError
from hansap.addresses.geocoder import Location, geocode_address


def locate_address(address: str, *, field_name: str) -> Location:
    """Geocode `address`, reporting a miss against the input field `field_name`."""
    location = geocode_address(address)
    if location is None:
        raise AddressNotFoundError(
            f"{field_name} does not identify exactly one 동 or 리",
            fields={field_name: "address_not_found"},
        )
    return location
