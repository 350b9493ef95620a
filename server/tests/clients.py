from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx

from dev.fake_receipt_verifier import FakeReceipt


class UserClient(httpx.AsyncClient):
    """After `sign_up`, this client sends the token of its own anonymous user."""

    async def sign_up(self, time_zone="UTC"):
        response = await self.post("/auth/anonymous", json={"timeZone": time_zone})
        credentials = response.raise_for_status().json()
        self.user_id = UUID(credentials["userId"])
        self.token = credentials["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def purchase_pro(self, transaction_id=None, duration=timedelta(days=30)):
        receipt = FakeReceipt(
            transaction_id=transaction_id or uuid4().hex, plan_id="monthly", expires_at=datetime.now(UTC) + duration
        )
        response = await self.post("/billing/verify", json={"receipt": receipt.model_dump_json(by_alias=True)})
        return response.raise_for_status().json()


class ApiClient(UserClient):
    """A client that calls `app` in this process."""

    def __init__(self, app, **options):
        super().__init__(transport=httpx.ASGITransport(app), base_url="http://testserver", **options)
