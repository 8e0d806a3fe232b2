"""Push through a gorush gateway, which must run with `core.sync: true` to report failures."""

from collections.abc import Mapping
from dataclasses import dataclass

from pydantic import BaseModel, ValidationError

from hansap.adapters.http_endpoint import HttpEndpoint
from hansap.adapters.protocols import (
    InvalidPushTokenError,
    Platform,
    PushToken,
    ServiceUnavailableError,
)

IOS_PLATFORM_ID = 1
ANDROID_PLATFORM_ID = 2

# gorush passes on the APNs reason or the FCM error message as free text.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


class GorushLog(BaseModel):
    type: str
    error: str = ""


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushLog] | None = None


@dataclass(frozen=True)
class GorushPushSender:
    endpoint: HttpEndpoint
    ios_topic: str

    async def send(self, token: PushToken, title: str, body: str, data: Mapping[str, str]) -> None:
        notification = {
            "tokens": [token.value],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
            **self._build_platform_fields(token.platform, data),
        }
        response_body = await self.endpoint.post_json({"notifications": [notification]})
        check_gorush_response(response_body)

    def _build_platform_fields(
        self, platform: Platform, data: Mapping[str, str]
    ) -> dict[str, object]:
        if platform is Platform.IOS:
            # On iOS, expo-notifications reads custom data only from the `body` key.
            return {"platform": IOS_PLATFORM_ID, "topic": self.ios_topic, "data": {"body": data}}
        return {
            "platform": ANDROID_PLATFORM_ID,
            "data": data,
            "android": {"notification": {"channel_id": data["channelId"]}},
        }


def check_gorush_response(response_body: bytes) -> None:
    """gorush answers HTTP 200 for a failed push too, and lists the failure in `logs`."""
    try:
        response = GorushResponse.model_validate_json(response_body)
    except ValidationError:
        raise ServiceUnavailableError("push gateway response is not gorush JSON") from None
    if response.counts == 0:
        raise ServiceUnavailableError("push gateway has the token's platform disabled")
    for log in response.logs or []:
        if log.type != "failed-push":
            continue
        if any(marker in log.error for marker in INVALID_TOKEN_ERRORS):
            raise InvalidPushTokenError(log.error)
        raise ServiceUnavailableError("push gateway reported failed-push")
