from sqlmodel import SQLModel, func, select

from tests.auth.helpers import queue_generation, sign_in

# Counters hold hashes only and expire within a day. Deleting them would let a deletion reset the limits.
TABLES_WITHOUT_USER_DATA = {"rate_limit_counters", "templates"}


async def count_user_rows(session):
    return {
        name: (await session.exec(select(func.count()).select_from(table))).one()
        for name, table in SQLModel.metadata.tables.items()
        if name not in TABLES_WITHOUT_USER_DATA
    }


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


async def test_deletion_leaves_no_rows(account_client, account_resources, session):
    assert 0 not in (await count_user_rows(session)).values()

    await account_client.delete("/account")

    assert set((await count_user_rows(session)).values()) == {0}


async def test_deletion_leaves_no_files(account_client, account_resources, settings):
    assert len(list_media_files(settings)) == 2

    await account_client.delete("/account")

    assert list_media_files(settings) == []


async def test_deletion_revokes_the_tokens_of_every_device(account_client, user_client, mailer):
    await sign_in(user_client, mailer)

    await account_client.delete("/account")

    assert [(await client.get("/account")).status_code for client in (account_client, user_client)] == [401, 401]


async def test_anonymous_user_can_be_deleted(user_client, session):
    await queue_generation(user_client)

    await user_client.delete("/account")

    assert set((await count_user_rows(session)).values()) == {0}


async def test_deletion_leaves_other_users_unchanged(account_resources, create_user_client, session, settings):
    row_counts, media_files = await count_user_rows(session), list_media_files(settings)

    await (await create_user_client()).delete("/account")

    assert (await count_user_rows(session), list_media_files(settings)) == (row_counts, media_files)
