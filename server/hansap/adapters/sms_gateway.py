from dataclasses import dataclass

from hansap.adapters.http_endpoint import HttpEndpoint


@dataclass(frozen=True)
class HttpSmsSender:
    endpoint: HttpEndpoint

    async def send(self, phone_number: str, text: str) -> None:
        await self.endpoint.post_json({"to": phone_number, "text": text})
