from pathlib import Path
from uuid import uuid4

import httpx
import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from typer.testing import CliRunner

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.log_mailer import LogMailer
from dev.server_process import serve_in_thread
from tests.settings import ADMIN_TOKEN, build_settings
from tintling import cli
from tintling.app import create_app

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
TIMEOUT_SECONDS = 120
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture(scope="module")
def mailer():
    return LogMailer()


@pytest.fixture(scope="module")
def server_client(migrated_database_url, tmp_path_factory, mailer):
    settings = build_settings(migrated_database_url, tmp_path_factory.mktemp("media"))
    app = create_app(settings, mailer=mailer, receipt_verifier=FakeReceiptVerifier())
    with serve_in_thread(app) as url, httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS) as server_client:
        yield server_client


@pytest.fixture
def account_token(server_client, mailer):
    """A new account for each operation, since some operations sign out or delete it."""
    token = server_client.post("/auth/anonymous", json={"timeZone": "UTC"}).json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    email = f"{uuid4().hex}@example.com"
    server_client.post("/auth/email-code", json={"email": email}, headers=headers).raise_for_status()
    body = {"email": email, "code": mailer.latest_codes[email]}
    server_client.post("/auth/verify", json=body, headers=headers).raise_for_status()
    return token


def test_committed_openapi_file_is_current():
    result = CliRunner().invoke(cli.app, ["export-openapi", "--check", "--output-path", str(OPENAPI_PATH)])

    assert result.exit_code == 0, result.output


def test_check_fails_for_a_stale_openapi_file(tmp_path):
    stale_path = tmp_path / "openapi.json"
    stale_path.write_text("{}")

    result = CliRunner().invoke(cli.app, ["export-openapi", "--check", "--output-path", str(stale_path)])

    assert result.exit_code == 1


@schema.parametrize()
@hypothesis.settings(max_examples=10, database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_response(case, server_client, account_token):
    token = ADMIN_TOKEN if case.path.startswith("/admin") else account_token
    headers = {"Authorization": f"Bearer {token}"}

    case.call_and_validate(str(server_client.base_url), headers=headers, checks=CHECKS, timeout=TIMEOUT_SECONDS)
