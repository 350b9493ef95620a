"""Decides Pro status from verified purchases."""

from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User
from tintling.billing.models import Purchase
from tintling.billing.verifier import ReceiptVerifier
from tintling.generations.usage import lock_user

# Each of a family's phones can be its own anonymous user. Past this count, the least recent one loses Pro.
MAX_USERS_PER_SUBSCRIPTION = 10


async def verify_purchase(session: AsyncSession, verifier: ReceiptVerifier, *, user: User, receipt: str) -> None:
    """Record the store's answer for every user of the subscription, and update `user` in place."""
    verified_receipt = await verifier.verify_receipt(receipt)

    # Two users of one subscription take turns, since each updates the other's row.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(verified_receipt.transaction_id))))
    await lock_user(session, user)
    await session.merge(
        Purchase(
            transaction_id=verified_receipt.transaction_id,
            user_id=user.id,
            plan_id=verified_receipt.plan_id,
            expires_at=verified_receipt.expires_at,
            verified_at=datetime.now(UTC),
        )
    )
    purchases = await session.exec(
        select(Purchase)
        .where(Purchase.transaction_id == verified_receipt.transaction_id)
        .order_by(col(Purchase.verified_at).desc())
    )
    for index, purchase in enumerate(purchases.all()):
        if index < MAX_USERS_PER_SUBSCRIPTION:
            purchase.expires_at = verified_receipt.expires_at
        else:
            await session.delete(purchase)
        await update_pro_expiry(session, purchase.user_id)
    await session.refresh(user)
    await session.commit()


async def transfer_purchases(session: AsyncSession, *, source: User, target: User) -> None:
    """Move the purchases of `source`, who is about to be deleted, to `target`. The caller commits."""
    for purchase in (await session.exec(select(Purchase).where(Purchase.user_id == source.id))).all():
        await session.merge(Purchase.model_validate(purchase, update={"user_id": target.id}))
        await session.delete(purchase)
    target.pro_expires_at = max(filter(None, (source.pro_expires_at, target.pro_expires_at)), default=None)


async def update_pro_expiry(session: AsyncSession, user_id: UUID) -> None:
    latest_expiry = select(func.max(Purchase.expires_at)).where(Purchase.user_id == user_id).scalar_subquery()
    await session.exec(update(User).where(col(User.id) == user_id).values(pro_expires_at=latest_expiry))
