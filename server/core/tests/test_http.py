from http.client import HTTPConnection

import httpx
import pytest
from django.db import OperationalError, connection

from testing.helpers import TIMEOUT_SECONDS, find_free_port, get_error


def test_health_reports_ok(guest):
    assert guest.get("/health").json() == {"status": "ok"}


def test_health_fails_while_redis_is_down(guest, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"

    assert get_error(guest.get("/health")) == (503, "service_unavailable")


def test_a_database_outage_is_not_reported_as_a_revoked_token(phone):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        assert get_error(phone.get("/account")) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "media_type", "body", "expected_error"),
    [
        ("GET", "/unknown", "", "", (404, "not_found")),
        ("GET", "/auth/verify", "", "", (405, "method_not_allowed")),
        ("POST", "/auth/verify", "text/plain", "text", (415, "unsupported_media_type")),
        ("POST", "/auth/verify", "application/json", "{", (400, "invalid_request")),
        ("POST", "/auth/verify", "application/json", "[]", (400, "invalid_request")),
        ("POST", "/auth/verify", "application/json", "null", (400, "invalid_request")),
    ],
)
def test_framework_errors_have_the_api_error_shape(
    guest, method, path, media_type, body, expected_error
):
    assert get_error(guest.generic(method, path, body, media_type)) == expected_error


@pytest.mark.parametrize(
    ("path", "size"),
    [
        ("/auth/verify", 64 * 1024 + 1),
        ("/backup/records", 32 * 1024**2 + 1),
        ("/backup/files/any", 110 * 1024**2 + 1),
    ],
)
def test_an_oversized_body_is_refused_before_it_is_sent(server_address, path, size):
    client = HTTPConnection(server_address, timeout=TIMEOUT_SECONDS)

    client.request("PUT", path, headers={"Content-Length": str(size)})

    assert client.getresponse().status == 413
    client.close()


@pytest.mark.parametrize(
    ("chunk_count", "expected_error"),
    [(64, (405, "method_not_allowed")), (65, (413, "payload_too_large"))],
)
def test_a_chunked_body_is_counted_against_the_limit(server_address, chunk_count, expected_error):
    chunks = (b"x" * 1024 for _ in range(chunk_count))

    response = httpx.put(
        f"http://{server_address}/health", content=chunks, trust_env=False, timeout=TIMEOUT_SECONDS
    )

    assert get_error(response) == expected_error


@pytest.mark.django_db(transaction=True)
def test_a_download_holds_no_database_connection(phone):
    phone.put_file()

    response = phone.get_file()

    assert response.streaming
    assert connection.connection is None
