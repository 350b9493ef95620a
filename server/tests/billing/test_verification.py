import asyncio
from datetime import timedelta

import pytest
from sqlmodel import func

from tests.auth.helpers import get_error
from tests.generations.helpers import post_generation, update_rows
from tintling.auth.models import User
from tintling.billing.service import MAX_USERS_PER_SUBSCRIPTION
from tintling.billing.verifier import UnavailableReceiptVerifier

EXPIRED = timedelta(days=-1)


async def get_pro_status(client):
    return (await client.post("/billing/verify", json={"receipt": None})).raise_for_status().json()


async def test_new_user_is_not_pro(user_client):
    assert await get_pro_status(user_client) == {"isPro": False, "proExpiresAt": None}


async def test_purchase_raises_the_daily_limit(user_client):
    status = await user_client.purchase_pro()

    assert status["isPro"]
    assert (await user_client.get("/usage")).json()["dailyLimit"] == 100


async def test_invalid_receipt_is_refused(user_client):
    response = await user_client.post("/billing/verify", json={"receipt": "not a receipt"})

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt_verifier", [UnavailableReceiptVerifier()])
async def test_server_without_a_store_accepts_no_receipt(user_client):
    response = await user_client.post("/billing/verify", json={"receipt": "any receipt"})

    assert get_error(response) == (503, "billing_unavailable")


async def test_pro_gates_close_when_the_subscription_ends(pro_client, resources):
    await update_rows(resources, User, pro_expires_at=func.now())

    assert get_error(await post_generation(pro_client, pageLayout="sticker")) == (403, "pro_required")


async def test_restore_on_a_second_phone_keeps_the_first_one_pro(user_client, create_user_client):
    await user_client.purchase_pro("family")

    restored_status = await (await create_user_client()).purchase_pro("family")

    assert restored_status["isPro"]
    assert (await get_pro_status(user_client))["isPro"]


async def test_refund_ends_pro_for_every_user_of_the_subscription(user_client, create_user_client):
    await user_client.purchase_pro("family")

    await (await create_user_client()).purchase_pro("family", EXPIRED)

    assert not (await get_pro_status(user_client))["isPro"]


async def test_expired_receipt_does_not_end_another_subscription(pro_client):
    assert (await pro_client.purchase_pro("old", EXPIRED))["isPro"]


async def test_subscription_serves_a_limited_number_of_users(create_user_client):
    clients = [await create_user_client() for _ in range(MAX_USERS_PER_SUBSCRIPTION + 2)]

    await asyncio.gather(*(client.purchase_pro("shared") for client in clients))

    assert sum([(await get_pro_status(client))["isPro"] for client in clients]) == MAX_USERS_PER_SUBSCRIPTION
