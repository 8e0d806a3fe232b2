"""A signed-in user's calls to the HTTP API.

The `load_` methods expect a 200 and return its JSON. Every other method returns the response.
"""

from dataclasses import dataclass

from tests.support.responses import get_json
from tests.support.times import parse_instant


@dataclass
class Actor:
    http_client: object
    id: str
    token: str
    email: str | None = None
    device_token: str | None = None

    async def request(self, method, path, json=None, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.http_client.request(method, path, json=json, headers=headers, **options)

    async def get(self, path, **parameters):
        return await self.request("GET", path, params=parameters)

    async def post(self, path, json=None, **options):
        return await self.request("POST", path, json, **options)

    async def put(self, path, json=None, **options):
        return await self.request("PUT", path, json, **options)

    async def patch(self, path, json=None):
        return await self.request("PATCH", path, json)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def load_json(self, path, **parameters):
        return get_json(await self.get(path, **parameters))

    async def load_items(self, path, **parameters):
        return (await self.load_json(path, **parameters))["items"]

    async def load_pages(self, path, **parameters):
        """Follow `nextCursor` to the end, and return the items of each page."""
        page = await self.load_json(path, **parameters)
        pages = [page["items"]]
        while page["nextCursor"]:
            page = await self.load_json(path, **parameters, cursor=page["nextCursor"])
            pages.append(page["items"])
        return pages

    async def load_order(self, order):
        return get_json(await self.get_order(order))

    async def load_state(self, order):
        return (await self.load_order(order))["state"]

    async def load_bids(self, order, **parameters):
        return await self.load_items(f"/orders/{order['id']}/bids", **parameters)

    async def load_profile(self, user, **parameters):
        return await self.load_json(f"/users/{user.id}", **parameters)

    async def load_action_count(self):
        return (await self.load_json("/subscription"))["monthlyActionCount"]

    async def load_restriction_end(self):
        restricted_until = (await self.load_json("/me"))["restrictedUntil"]
        return restricted_until and parse_instant(restricted_until)

    async def update_account(self, **fields):
        return await self.patch("/me", fields)

    async def add_equipment(self, **overrides):
        body = {"bucketClass": "0.3", "model": "DX55W", "year": 2020, **overrides}
        return await self.post("/me/equipment", body)

    async def upload_licence(self, content):
        return await self.put("/me/licence", files={"file": ("licence.jpg", content, "image/jpeg")})

    async def submit_receipt(self, receipt):
        return await self.post("/subscription/receipts", {"receipt": receipt})

    async def get_order(self, order):
        return await self.get(f"/orders/{order['id']}")

    async def accept_order(self, order):
        return await self.post(f"/orders/{order['id']}/accept")

    async def raise_price(self, order, price_krw):
        return await self.post(f"/orders/{order['id']}/raise-price", {"priceKrw": price_krw})

    async def hand_over_job(self, order, **overrides):
        body = {"priceKrw": 333_000, **overrides}
        return await self.post(f"/orders/{order['id']}/handover", body)

    async def cancel_order(self, order, reason="일정 변경"):
        return await self.post(f"/orders/{order['id']}/cancel", {"reason": reason})

    async def complete_order(self, order):
        return await self.post(f"/orders/{order['id']}/complete")

    async def submit_bid(self, order, amount_krw=1_000_000, note=""):
        """The default amount is valid for both Urgent and Monthly."""
        return await self.put(f"/orders/{order['id']}/bid", {"amountKrw": amount_krw, "note": note})

    async def withdraw_bid(self, order):
        return await self.delete(f"/orders/{order['id']}/bid")

    async def choose_bid(self, bid):
        body = {"bidId": bid["id"], "amountKrw": bid["amountKrw"]}
        return await self.post(f"/orders/{bid['orderId']}/choose", body)

    async def report_no_show(self, order):
        return await self.post(f"/orders/{order['id']}/no-show")

    async def dispute_no_show(self, order, reason="현장에 있었습니다"):
        return await self.post(f"/orders/{order['id']}/no-show/dispute", {"reason": reason})

    async def rate_order(self, order, stars=5, tags=()):
        return await self.post(f"/orders/{order['id']}/ratings", {"stars": stars, "tags": tags})

    async def save_work_record(self, order, **overrides):
        body = {"workDate": order["workDate"], "hours": 8, "note": "터파기", **overrides}
        return await self.post(f"/orders/{order['id']}/work-records", body)

    async def confirm_work_record(self, order, record):
        path = f"/orders/{order['id']}/work-records/{record['workDate']}/confirm"
        return await self.post(path, {"hours": record["hours"], "note": record["note"]})

    async def block_user(self, user, order=None):
        body = {"blockedId": user.id, "reason": "욕설", "orderId": order["id"] if order else None}
        return await self.post("/blocks", body)

    async def sign_out(self):
        return await self.delete("/auth/sessions/current")
