import unicodedata

import pytest

from tests.support.responses import get_error, get_invalid_fields, get_json
from tests.support.sign_in import sign_in


async def test_posting_needs_a_display_name(marketplace):
    user = await sign_in(marketplace)

    assert get_error(await marketplace.submit_order(user)) == (403, "setup_required")


async def test_switching_to_operator_creates_an_empty_profile(client):
    account = get_json(await client.update_account(activeRole="operator"))

    assert (account["activeRole"], account["roles"]) == ("operator", ["client", "operator"])
    assert account["operatorProfile"]["yardAddress"] is None


async def test_switching_to_client_keeps_the_operator_profile(operator):
    account = get_json(await operator.update_account(activeRole="client"))

    assert account["activeRole"] == "client"
    assert account["operatorProfile"]["yearsExperience"] == 7


async def test_display_name_is_trimmed_and_composed(client):
    decomposed_name = unicodedata.normalize("NFD", " 박소장 ")

    account = get_json(await client.update_account(displayName=decomposed_name))

    assert account["displayName"] == "박소장"


@pytest.mark.parametrize("display_name", ["", "   ", "가" * 31, "a\0b"])
async def test_invalid_display_name_is_refused(client, display_name):
    response = await client.update_account(displayName=display_name)

    assert get_invalid_fields(response).keys() == {"displayName"}


async def test_omitted_fields_keep_their_values(client):
    await client.update_account(phone="01012345678", quietHours={"start": "22:00", "end": "06:00"})

    account = get_json(await client.update_account(locale="en"))

    assert account["phone"] == "010-1234-5678"
    assert account["quietHours"] == {"start": "22:00", "end": "06:00"}


async def test_null_clears_the_phone_and_the_quiet_hours(client):
    await client.update_account(phone="01012345678", quietHours={"start": "22:00", "end": "06:00"})

    account = get_json(await client.update_account(phone=None, quietHours=None))

    assert (account["phone"], account["quietHours"]) == (None, None)


async def test_invalid_contact_number_is_refused(client):
    assert get_invalid_fields(await client.update_account(phone="1234")).keys() == {"phone"}


async def test_empty_quiet_hours_are_refused(client):
    response = await client.update_account(quietHours={"start": "22:00", "end": "22:00"})

    assert get_invalid_fields(response).keys() == {"quietHours"}
