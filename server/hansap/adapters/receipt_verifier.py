from dataclasses import dataclass
from typing import Literal

from pydantic import AwareDatetime, TypeAdapter, ValidationError

from hansap.adapters.http_endpoint import HttpEndpoint
from hansap.adapters.protocols import ServiceUnavailableError, VerifiedReceipt
from hansap.schemas import ApiModel


class ValidReceiptResponse(ApiModel):
    valid: Literal[True]
    subscription_id: str
    tier: Literal["lite", "vip"]
    expires_at: AwareDatetime


class InvalidReceiptResponse(ApiModel):
    valid: Literal[False]


VerifierResponse = ValidReceiptResponse | InvalidReceiptResponse
RESPONSE_ADAPTER = TypeAdapter[VerifierResponse](VerifierResponse)


@dataclass(frozen=True)
class HttpReceiptVerifier:
    endpoint: HttpEndpoint

    async def verify(self, receipt: str) -> VerifiedReceipt | None:
        response_body = await self.endpoint.post_json({"receipt": receipt})
        try:
            response = RESPONSE_ADAPTER.validate_json(response_body)
        except ValidationError:
            raise ServiceUnavailableError("receipt verifier response has an unknown form") from None
        if isinstance(response, InvalidReceiptResponse):
            return None
        return VerifiedReceipt(response.subscription_id, response.tier, response.expires_at)
