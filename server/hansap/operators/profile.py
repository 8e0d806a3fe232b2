from hansap.addresses.lookup import locate_address
from hansap.operators.enums import LicenceStatus
from hansap.operators.errors import OperatorProfileRequiredError, YardRequiredError
from hansap.operators.models import OperatorProfile
from hansap.operators.schemas import OperatorProfileInput
from hansap.runtime import Transaction
from hansap.users.access import lock_current_user
from hansap.users.models import User


def ensure_operator_profile(user: User) -> OperatorProfile:
    """Return the locked `user`'s profile, creating an empty one if there is none."""
    if user.operator_profile is None:
        user.operator_profile = OperatorProfile(
            years_experience=0, licence_status=LicenceStatus.NONE
        )
    return user.operator_profile


def get_operator_profile(user: User) -> OperatorProfile:
    if user.operator_profile is None:
        raise OperatorProfileRequiredError("the user has no operator profile")
    return user.operator_profile


def check_has_yard(user: User) -> None:
    if user.operator_profile is None or user.operator_profile.yard_address is None:
        raise YardRequiredError("set yardAddress with PUT /me/operator-profile first")


async def save_operator_profile(
    transaction: Transaction, user: User, profile_input: OperatorProfileInput
) -> OperatorProfile:
    location = locate_address(profile_input.yard_address, field_name="yardAddress")
    await lock_current_user(transaction, user)
    profile = ensure_operator_profile(user)
    profile.yard_address = profile_input.yard_address
    profile.yard_district = location.district_name
    profile.yard_lat = location.lat
    profile.yard_lng = location.lng
    profile.years_experience = profile_input.years_experience
    return profile
