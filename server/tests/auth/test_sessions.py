import asyncio

import pytest

from tests.auth.helpers import EMAIL, queue_generation, request_code, sign_in, verify_code
from tintling.auth.models import User
from tintling.generations.usage import add_usage


@pytest.fixture
def add_successes(session):
    async def add(user_client, count):
        user = await session.get_one(User, user_client.user_id)
        await add_usage(session, user.id, user.usage_day, count)
        await session.commit()

    return add


async def get_remaining_count(user_client):
    return (await user_client.get("/usage")).json()["remainingCount"]


async def test_sign_in_moves_generations_to_the_account(account_client, user_client, mailer):
    generation_id = await queue_generation(user_client)

    await sign_in(user_client, mailer)

    assert (await account_client.get(f"/generations/{generation_id}")).status_code == 200


async def test_sign_in_moves_pro_status_to_the_account(account_client, pro_client, mailer):
    await sign_in(pro_client, mailer)

    assert (await account_client.get("/account")).json()["isPro"] is True


async def test_sign_in_deletes_the_anonymous_user(account_client, user_client, mailer, session):
    await sign_in(user_client, mailer)

    assert await session.get(User, user_client.user_id) is None


async def test_sign_in_adds_up_usage(account_client, user_client, mailer, add_successes):
    await add_successes(account_client, 1)
    await add_successes(user_client, 1)

    await sign_in(user_client, mailer)

    assert await get_remaining_count(user_client) == 1


async def test_parallel_first_sign_ins_create_one_account(create_user_client, mailer):
    user_clients = [await create_user_client() for _ in range(3)]
    codes = [await request_code(user_client, mailer) for user_client in user_clients]

    responses = await asyncio.gather(*map(verify_code, user_clients, codes))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_sign_out_makes_only_that_token_anonymous(account_client, user_client, mailer):
    await sign_in(user_client, mailer)

    await user_client.post("/auth/logout")

    assert (await user_client.get("/account")).json()["email"] is None
    assert (await account_client.get("/account")).json()["email"] == EMAIL


async def test_repeated_sign_out_keeps_the_anonymous_user(account_client):
    first_response = await account_client.post("/auth/logout")
    second_response = await account_client.post("/auth/logout")

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_sign_out_leaves_generations_with_the_account(account_client):
    await queue_generation(account_client)

    await account_client.post("/auth/logout")

    assert (await account_client.get("/generations")).json() == []


async def test_sign_out_keeps_successes_and_reservations_counted(account_client, add_successes):
    await add_successes(account_client, 2)
    await queue_generation(account_client)

    await account_client.post("/auth/logout")

    assert await get_remaining_count(account_client) == 0


async def test_signing_out_and_in_does_not_count_usage_twice(account_client, mailer, add_successes):
    await add_successes(account_client, 1)

    await account_client.post("/auth/logout")
    await sign_in(account_client, mailer)

    assert await get_remaining_count(account_client) == 2


async def test_switching_to_a_new_account_grants_no_generations(account_client, mailer, add_successes):
    await add_successes(account_client, 3)

    await sign_in(account_client, mailer, "sam@example.com")

    assert await get_remaining_count(account_client) == 0


async def test_switching_accounts_moves_no_generations(account_client, mailer):
    await queue_generation(account_client)

    await sign_in(account_client, mailer, "sam@example.com")

    assert (await account_client.get("/generations")).json() == []
