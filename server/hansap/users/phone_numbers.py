"""Korean phone numbers, stored in E.164 form however they were typed."""

import phonenumbers

REGION = "KR"


def parse_phone_number(text: str) -> phonenumbers.PhoneNumber:
    try:
        number = phonenumbers.parse(text, REGION)
    except phonenumbers.NumberParseException:
        raise ValueError("text is not a phone number") from None
    if not phonenumbers.is_valid_number_for_region(number, REGION):
        raise ValueError("text is not a Korean phone number")
    return number


def normalize_phone_number(text: str) -> str:
    return phonenumbers.format_number(parse_phone_number(text), phonenumbers.PhoneNumberFormat.E164)


def normalize_mobile_number(text: str) -> str:
    if phonenumbers.number_type(parse_phone_number(text)) != phonenumbers.PhoneNumberType.MOBILE:
        raise ValueError("text is not a mobile number")
    return normalize_phone_number(text)


def format_phone_number(e164_number: str) -> str:
    """Return the national form, such as 010-1234-5678."""
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
