from datetime import timedelta

from fastapi import APIRouter, Request

from tintling.auth.dependencies import CurrentUser
from tintling.billing import service
from tintling.billing.schemas import ProStatusResponse, VerifyReceiptRequest
from tintling.database import DatabaseSession
from tintling.rate_limits.dependencies import limit_per_token
from tintling.rate_limits.service import RateLimit

VERIFY_RATE_LIMIT = RateLimit("billing", 120, timedelta(hours=1))

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/verify", dependencies=[limit_per_token(VERIFY_RATE_LIMIT)])
async def verify_purchase(
    body: VerifyReceiptRequest, request: Request, user: CurrentUser, session: DatabaseSession
) -> ProStatusResponse:
    """Check the receipt of a purchase or a restore with the store, and return the user's Pro status."""
    if body.receipt is not None:
        await service.verify_purchase(session, request.app.state.receipt_verifier, user=user, receipt=body.receipt)
    return ProStatusResponse.model_validate(user)
