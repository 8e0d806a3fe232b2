"""The seeded accounts. The names are invented; the addresses are real areas around 용인."""

from dataclasses import dataclass

from hansap.operators.schemas import EquipmentInput
from hansap.users.enums import Role


@dataclass(frozen=True)
class Person:
    email: str
    display_name: str
    phone: str
    yard_address: str | None = None
    years_experience: int = 0
    equipment: tuple[EquipmentInput, ...] = ()
    is_licence_verified: bool = False
    is_subscriber: bool = False

    @property
    def role(self) -> Role:
        return Role.OPERATOR if self.yard_address else Role.CLIENT


def define_machine(bucket_class: str, model: str, year: int, undercarriage: str) -> EquipmentInput:
    attachments = ["narrow_bucket"] if bucket_class == "0.1" else ["breaker", "grapple"]
    return EquipmentInput(
        bucket_class=bucket_class,
        model=model,
        year=year,
        undercarriage=undercarriage,
        attachments=attachments,
    )


SITE_MANAGER = Person("client@example.com", "김소장", "010-2000-0001")
HOME_OWNER = Person("homeowner@example.com", "윤지현", "010-2000-0002")
CONTRACTOR = Person("contractor@example.com", "한결건설 오부장", "010-2000-0003")
LANDSCAPER = Person("landscaper@example.com", "푸른조경 서실장", "010-2000-0004")

VETERAN = Person(
    "operator@example.com",
    "이기사",
    "010-3000-0001",
    yard_address="경기도 용인시 처인구 유방동 120",
    years_experience=14,
    equipment=(
        define_machine("0.6", "DX140W", 2022, "wheeled"),
        define_machine("0.3", "DX55W", 2020, "wheeled"),
        define_machine("0.1", "ViO17", 2021, "tracked"),
    ),
    is_licence_verified=True,
    is_subscriber=True,
)
SENIOR = Person(
    "senior@example.com",
    "최기사",
    "010-3000-0002",
    yard_address="경기도 이천시 마장면 오천리 45",
    years_experience=21,
    equipment=(
        define_machine("0.6", "HW145", 2020, "wheeled"),
        define_machine("1.0", "HX300", 2019, "tracked"),
    ),
    is_licence_verified=True,
    is_subscriber=True,
)
SPECIALIST = Person(
    "specialist@example.com",
    "박기사",
    "010-3000-0003",
    yard_address="경기도 광주시 초월읍 대쌍령리 210",
    years_experience=9,
    equipment=(define_machine("0.3", "EW60E", 2021, "wheeled"),),
    is_licence_verified=True,
    is_subscriber=True,
)
NEWCOMER = Person(
    "newcomer@example.com",
    "정기사",
    "010-3000-0004",
    yard_address="경기도 안성시 양성면 동항리 33",
    years_experience=5,
    equipment=(define_machine("0.6", "EW140E", 2023, "wheeled"),),
)

CLIENTS = (SITE_MANAGER, HOME_OWNER, CONTRACTOR, LANDSCAPER)
OPERATORS = (VETERAN, SENIOR, SPECIALIST, NEWCOMER)
TEST_LOGINS = (SITE_MANAGER, HOME_OWNER, VETERAN, NEWCOMER)
