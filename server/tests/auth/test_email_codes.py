import asyncio
from datetime import UTC, datetime, timedelta

from sqlmodel import select, update

from tests.auth.helpers import EMAIL, get_error, request_code, sign_in, verify_code
from tintling.auth.models import EmailCode


def build_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


async def test_correct_code_binds_the_token_to_the_account(user_client, mailer):
    await sign_in(user_client, mailer)

    assert (await user_client.get("/account")).json()["email"] == EMAIL


async def test_capitals_and_spaces_in_the_address_reach_the_same_account(user_client, create_user_client, mailer):
    account = await sign_in(await create_user_client(), mailer)

    await user_client.post("/auth/email-code", json={"email": " Robin@Example.COM "})
    response = await verify_code(user_client, mailer.latest_codes[EMAIL], "ROBIN@example.com")

    assert response.json()["id"] == account["id"]


async def test_address_with_a_line_break_is_refused(user_client):
    response = await user_client.post("/auth/email-code", json={"email": f"{EMAIL}\r\nBcc: sam@example.com"})

    assert get_error(response) == (422, "validation_failed")


async def test_wrong_code_is_refused(user_client, mailer):
    code = await request_code(user_client, mailer)

    assert get_error(await verify_code(user_client, build_wrong_code(code))) == (400, "invalid_code")


async def test_code_is_refused_for_another_address(user_client, mailer):
    code = await request_code(user_client, mailer)

    assert get_error(await verify_code(user_client, code, "sam@example.com")) == (400, "invalid_code")


async def test_code_is_refused_for_another_token(user_client, create_user_client, mailer):
    code = await request_code(user_client, mailer)

    assert get_error(await verify_code(await create_user_client(), code)) == (400, "code_expired")


async def test_parallel_requests_redeem_a_code_once(user_client, mailer):
    code = await request_code(user_client, mailer)

    responses = await asyncio.gather(*(verify_code(user_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_ten_minutes(user_client, mailer, session):
    code = await request_code(user_client, mailer)
    await session.exec(update(EmailCode).values(expires_at=EmailCode.expires_at - timedelta(minutes=10)))
    await session.commit()

    assert get_error(await verify_code(user_client, code)) == (400, "code_expired")


async def test_fifth_attempt_can_succeed(user_client, mailer):
    code = await request_code(user_client, mailer)
    for _ in range(4):
        await verify_code(user_client, build_wrong_code(code))

    assert (await verify_code(user_client, code)).status_code == 200


async def test_five_parallel_wrong_attempts_invalidate_the_code(user_client, mailer):
    code = await request_code(user_client, mailer)
    await asyncio.gather(*(verify_code(user_client, build_wrong_code(code)) for _ in range(5)))

    assert get_error(await verify_code(user_client, code)) == (429, "too_many_attempts")


async def test_new_code_replaces_an_exhausted_one(user_client, mailer, session):
    await request_code(user_client, mailer)
    await session.exec(update(EmailCode).values(attempt_count=5, expires_at=datetime.now(UTC)))
    await session.commit()

    assert (await sign_in(user_client, mailer))["email"] == EMAIL


async def test_stored_row_holds_neither_the_code_nor_the_address(user_client, mailer, session):
    code = await request_code(user_client, mailer)

    stored_values = (await session.exec(select(EmailCode))).one().model_dump().values()

    assert code not in stored_values
    assert EMAIL not in stored_values


async def test_codes_are_limited_per_address_across_tokens(create_user_client, mailer):
    for _ in range(5):
        await request_code(await create_user_client(), mailer)

    response = await (await create_user_client()).post("/auth/email-code", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_codes_are_limited_per_token_across_addresses(user_client, mailer):
    for index in range(10):
        await request_code(user_client, mailer, f"user{index}@example.com")

    assert get_error(await user_client.post("/auth/email-code", json={"email": EMAIL})) == (429, "rate_limited")


async def test_replies_are_the_same_whether_or_not_the_account_exists(create_user_client, mailer):
    await sign_in(await create_user_client(), mailer)

    async def collect_replies(email):
        user_client = await create_user_client()
        code_response = await user_client.post("/auth/email-code", json={"email": email})
        verify_response = await verify_code(user_client, build_wrong_code(mailer.latest_codes[email]), email)
        return [(response.status_code, response.content) for response in (code_response, verify_response)]

    assert await collect_replies(EMAIL) == await collect_replies("unknown@example.com")
