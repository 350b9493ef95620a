"""The interface between the server and an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tintling.billing.errors import BillingUnavailableError


@dataclass(frozen=True)
class VerifiedReceipt:
    """A subscription's current state. `transaction_id` stays the same across renewals."""

    transaction_id: str
    plan_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Ask the store about `receipt`. Raises `InvalidReceiptError` or `BillingUnavailableError`."""
        ...


class UnavailableReceiptVerifier:
    """The verifier of a server that is connected to no store. It accepts no receipt."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        raise BillingUnavailableError()
