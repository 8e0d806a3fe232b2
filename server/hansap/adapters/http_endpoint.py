from dataclasses import dataclass

import aiohttp
from pydantic import HttpUrl, SecretStr

from hansap.adapters.protocols import ServiceUnavailableError


@dataclass(frozen=True)
class HttpEndpoint:
    http_session: aiohttp.ClientSession
    url: HttpUrl
    bearer_token: SecretStr | None = None

    async def post_json(self, payload: object) -> bytes:
        """Return the body of a successful response; raise ServiceUnavailableError otherwise."""
        token = self.bearer_token
        headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else None
        try:
            async with self.http_session.post(
                str(self.url), json=payload, headers=headers, raise_for_status=True
            ) as response:
                return await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            raise ServiceUnavailableError(
                f"POST to {self.url.host} failed: {type(error).__name__}"
            ) from None
