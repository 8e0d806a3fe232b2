import pytest

from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_error


async def test_geocode_returns_the_area_and_its_coordinates(client):
    location = await client.load_json("/addresses/geocode", address=SITE_ADDRESS)

    assert location["areaName"] == "용인시 처인구 포곡읍"
    assert (location["lat"], location["lng"]) == pytest.approx((37.27, 127.22), abs=0.02)


@pytest.mark.parametrize("address", ["서울 강남구 없는동", "중앙로 10"])
async def test_unknown_or_ambiguous_address_gets_422(client, address):
    response = await client.get("/addresses/geocode", address=address)

    assert get_error(response) == (422, "address_not_found")


async def test_suggestions_complete_a_partial_address(client):
    suggestions = await client.load_items("/addresses/suggestions", query="포곡읍 둔전")

    assert suggestions[0] == {"address": "경기도 용인시 처인구 포곡읍 둔전리"}
