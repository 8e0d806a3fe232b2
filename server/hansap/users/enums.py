from enum import StrEnum


class Role(StrEnum):
    CLIENT = "client"
    OPERATOR = "operator"


class Locale(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"
