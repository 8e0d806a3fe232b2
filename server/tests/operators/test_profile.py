import pytest

from tests.support.marketplace import YARD_ADDRESS
from tests.support.responses import get_error, get_invalid_fields, get_json, select_fields


async def save_profile(user, yard_address=YARD_ADDRESS, years_experience=12):
    body = {"yardAddress": yard_address, "yearsExperience": years_experience}
    return await user.put("/me/operator-profile", body)


async def test_yard_is_geocoded(client):
    profile = get_json(await save_profile(client))

    location = await client.load_json("/addresses/geocode", address=YARD_ADDRESS)
    assert (profile["yardLat"], profile["yardLng"]) == (location["lat"], location["lng"])


async def test_moving_the_yard_changes_the_nearby_list(marketplace, client, operator):
    await marketplace.post_order(client)

    await save_profile(operator, "부산광역시 해운대구 우동 1408")

    assert await operator.load_items("/orders/nearby") == []


async def test_unknown_yard_address_is_refused(operator):
    response = await save_profile(operator, "서울 강남구 없는동")

    assert get_error(response) == (422, "address_not_found")


@pytest.mark.parametrize("years_experience", [-1, 71])
async def test_impossible_experience_is_refused(operator, years_experience):
    response = await save_profile(operator, years_experience=years_experience)

    assert get_invalid_fields(response).keys() == {"yearsExperience"}


async def test_public_profile_shows_the_district_experience_and_equipment(client, operator):
    await save_profile(operator)
    equipment = get_json(await operator.add_equipment(), 201)

    profile = await client.load_profile(operator)

    expected = {"yardDistrict": "용인시 처인구", "yearsExperience": 12, "equipment": [equipment]}
    assert select_fields(profile, expected) == expected


async def test_equipment_records_undercarriage_and_attachments(operator):
    fields = {"undercarriage": "wheeled", "attachments": ["breaker", "sieve_bucket"]}

    await operator.add_equipment(**fields)

    [equipment] = await operator.load_items("/me/equipment")
    assert select_fields(equipment, fields) == fields


async def test_equipment_can_be_edited(operator):
    equipment = get_json(await operator.add_equipment(), 201)

    await operator.put(f"/me/equipment/{equipment['id']}", equipment | {"model": "HX60"})

    assert await operator.load_items("/me/equipment") == [equipment | {"model": "HX60"}]


async def test_equipment_can_be_deleted(operator):
    equipment = get_json(await operator.add_equipment(), 201)

    await operator.delete(f"/me/equipment/{equipment['id']}")

    assert await operator.load_items("/me/equipment") == []


@pytest.mark.parametrize(
    ("year", "expected_status"), [(1979, 422), (1980, 201), (2028, 201), (2029, 422)]
)
async def test_equipment_year_is_from_1980_to_next_year(operator, year, expected_status):
    assert (await operator.add_equipment(year=year)).status_code == expected_status


async def test_operator_has_at_most_20_machines(operator):
    for _ in range(20):
        get_json(await operator.add_equipment(), 201)

    assert get_error(await operator.add_equipment()) == (409, "equipment_limit_reached")
