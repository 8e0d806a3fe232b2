"""The base model and the field types that request and response schemas share."""

import unicodedata
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from hansap.limits import MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        allow_inf_nan=False,
    )


def normalize_text(value: object) -> object:
    """Trim a string and compose its Hangul (NFC), before its length is checked."""
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise ValueError("text must not contain a NUL character")
    return unicodedata.normalize("NFC", value).strip()


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


Normalized = BeforeValidator(normalize_text)
Deduplicated = AfterValidator(remove_duplicates)

Address = Annotated[str, Field(min_length=1, max_length=MAX_ADDRESS_LENGTH), Normalized]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), Normalized]
Reason = Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), Normalized]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["07:00"])]


class UnreadCount(ApiModel):
    count: int
