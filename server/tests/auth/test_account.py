from datetime import UTC, date, datetime

import pytest
from sqlmodel import select

from tests.auth.helpers import get_error
from tintling.auth import router
from tintling.auth.models import AccessToken, User, get_day_end
from tintling.rate_limits.service import RateLimit

USAGE_DAY = date(2027, 3, 13)


def build_user_on_usage_day(time_zone):
    return User(time_zone=time_zone, usage_day=USAGE_DAY, usage_resets_at=get_day_end(USAGE_DAY, time_zone))


async def test_new_user_is_anonymous_free_and_untracked(user_client):
    account = (await user_client.get("/account")).json()

    assert (account["email"], account["isPro"], account["trackingAllowed"]) == (None, False, False)


async def test_token_is_not_stored_in_clear_text(user_client, session):
    access_token = (await session.exec(select(AccessToken))).one()

    assert user_client.token not in access_token.model_dump_json()


async def test_legacy_time_zone_name_is_accepted(client):
    assert (await client.post("/auth/anonymous", json={"timeZone": "Asia/Calcutta"})).status_code == 200


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", ""])
async def test_unknown_time_zone_is_refused(client, time_zone):
    assert get_error(await client.post("/auth/anonymous", json={"timeZone": time_zone})) == (422, "validation_failed")


async def test_anonymous_users_are_limited_per_ip_address(user_client, client, monkeypatch):
    limit = router.ANONYMOUS_USER_RATE_LIMIT
    monkeypatch.setattr(router, "ANONYMOUS_USER_RATE_LIMIT", RateLimit(limit.name, 1, limit.window))

    assert get_error(await client.post("/auth/anonymous", json={"timeZone": "UTC"})) == (429, "rate_limited")


async def test_patch_changes_only_the_given_fields(create_user_client):
    user_client = await create_user_client("Europe/Paris")

    await user_client.patch("/account", json={"trackingAllowed": True})

    account = (await user_client.get("/account")).json()
    assert (account["trackingAllowed"], account["timeZone"]) == (True, "Europe/Paris")


def test_changing_the_time_zone_does_not_end_the_usage_day():
    user = build_user_on_usage_day("America/New_York")
    user.time_zone = "Pacific/Auckland"

    user.advance_usage_day(datetime(2027, 3, 13, 20, tzinfo=UTC))

    assert user.usage_day == USAGE_DAY


def test_usage_day_ends_at_local_midnight_across_a_daylight_saving_change():
    user = build_user_on_usage_day("America/New_York")

    user.advance_usage_day(datetime(2027, 3, 14, 5, tzinfo=UTC))

    assert (user.usage_day, user.usage_resets_at) == (date(2027, 3, 14), datetime(2027, 3, 15, 4, tzinfo=UTC))
