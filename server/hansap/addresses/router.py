from typing import Annotated

from fastapi import APIRouter, Query

from hansap.addresses.errors import AddressNotFoundError
from hansap.addresses.lookup import locate_address
from hansap.addresses.schemas import AddressSuggestion, GeocodedAddress
from hansap.addresses.suggestions import suggest_addresses
from hansap.auth.dependencies import CurrentUser
from hansap.pagination import Page
from hansap.schemas import Address
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/addresses", tags=["addresses"])


@router.get("/suggestions")
async def list_address_suggestions(
    _user: CurrentUser, query: Annotated[Address, Query()]
) -> Page[AddressSuggestion]:
    items = [AddressSuggestion(address=address) for address in suggest_addresses(query)]
    return Page(items=items, next_cursor=None)


@router.get("/geocode", responses=describe_errors(AddressNotFoundError))
async def get_address_location(
    _user: CurrentUser, address: Annotated[Address, Query()]
) -> GeocodedAddress:
    return GeocodedAddress.model_validate(locate_address(address, field_name="address"))
