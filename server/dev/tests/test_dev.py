import json
import os
import subprocess
import sys

import pytest
from django.conf import settings

from testing.app_store import get_timestamp_ms
from testing.helpers import find_free_port, get_error


@pytest.fixture
def put_transaction(phone, settings):
    settings.TRANSACTION_VERIFIER = "dev.sandbox.verify_transaction"
    phone.account.subscriptions.all().delete()
    return lambda text: phone.put("/subscription", {"signedTransaction": text})


def build_transaction(expires_in_days):
    payload = {
        "originalTransactionId": "1",
        "productId": "app.crosslet.premium.yearly",
        "expiresDate": get_timestamp_ms(expires_in_days),
    }
    return f"sandbox:{json.dumps(payload)}"


def test_the_latest_sandbox_transaction_sets_the_entitlement(put_transaction):
    states = [put_transaction(build_transaction(days)).json()["active"] for days in [30, -1, 30]]

    assert states == [True, False, True]


@pytest.mark.parametrize("text", ["{}", "sandbox:", "sandbox:1", "sandbox:{}"])
def test_a_malformed_sandbox_transaction_is_refused(put_transaction, text):
    assert get_error(put_transaction(text)) == (400, "transaction_invalid")


@pytest.mark.parametrize(
    ("name", "scheme", "service"),
    [("DATABASE_URL", "postgres", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_prepare_reports_an_unreachable_service_in_one_line(name, scheme, service):
    variables = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        name: f"{scheme}://127.0.0.1:{find_free_port()}/0",
    }

    result = subprocess.run(
        [sys.executable, "-m", "dev.prepare"],
        cwd=settings.BASE_DIR,
        env=variables,
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith(f"Cannot connect to {service}")
