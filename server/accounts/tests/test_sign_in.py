from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account, DeviceToken, RateLimitCounter, SignInCode
from accounts.tasks import delete_expired_sign_in_data
from testing.helpers import get_error, run_concurrently

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("mailbox")]

EMAIL = "stitcher@example.com"
OTHER_CLIENT = {"REMOTE_ADDR": "192.0.2.1"}


def request_code(email=EMAIL, **request_meta):
    return APIClient().post("/auth/request-code", {"email": email}, **request_meta)


def verify_code(code, email=EMAIL, **request_meta):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, **request_meta)


def advance_clock(monkeypatch, **duration):
    later = timezone.now() + timedelta(**duration)
    monkeypatch.setattr(timezone, "now", lambda: later)


@pytest.fixture
def code(mailbox):
    request_code()
    return mailbox.get_latest_code()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_the_mailed_code_gives_a_working_token(guest, code):
    session = verify_code(code).json()

    response = guest.get("/account", headers={"Authorization": f"Bearer {session['token']}"})

    expected = {"uid": str(Account.objects.get().pk), "email": EMAIL, "displayName": None}
    assert response.json() == session["account"] == expected


def test_an_address_ignores_case_and_surrounding_spaces(account, mailbox):
    request_code(" Stitcher@Example.COM ")

    response = verify_code(mailbox.get_latest_code(), "STITCHER@example.com\n")

    assert mailbox.messages[0]["To"] == EMAIL
    assert response.json()["account"]["uid"] == str(account.pk)


def test_an_invalid_address_is_reported_by_field():
    response = request_code("stitcher@")

    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fields"]) == ["email"]


def test_requesting_a_code_creates_no_account(code):
    assert not Account.objects.exists()


def test_an_account_created_by_code_has_no_usable_password(code):
    verify_code(code)

    assert not Account.objects.get().has_usable_password()


def test_replies_do_not_reveal_whether_an_account_exists(account, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 1)

    def collect_replies(email):
        responses = [
            verify_code("000000", email),
            request_code(email),
            verify_code("000000", email),
        ]
        return [(response.status_code, response.content) for response in responses]

    assert collect_replies(account.email) == collect_replies("unknown@example.com")


def test_a_stale_token_does_not_prevent_signing_in():
    assert request_code(HTTP_AUTHORIZATION="Bearer revoked").status_code == 204


def test_the_code_is_stored_as_a_hash_keyed_by_the_secret(code, settings):
    settings.SECRET_KEY = "another-secret"

    assert get_error(verify_code(code)) == (400, "code_wrong")


def test_the_token_is_not_stored(code):
    token = verify_code(code).json()["token"]

    assert token not in str(DeviceToken.objects.values().get())


def test_a_code_works_once(code):
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_a_code_does_not_work_for_another_address(code):
    assert get_error(verify_code(code, "other@example.com")) == (400, "code_expired")


def test_a_new_code_replaces_the_previous_one(monkeypatch):
    numbers = iter([7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    request_code()
    request_code()

    assert get_error(verify_code("000007")) == (400, "code_wrong")
    assert verify_code("000008").status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_a_code_is_valid_for_ten_minutes(code, monkeypatch, minutes, expected_status):
    advance_clock(monkeypatch, minutes=minutes)

    assert verify_code(code).status_code == expected_status


def test_a_code_survives_four_wrong_attempts(code, wrong_code):
    errors = [get_error(verify_code(wrong_code)) for _ in range(4)]

    assert errors == [(400, "code_wrong")] * 4
    assert verify_code(code).status_code == 200


def test_a_code_is_invalid_after_five_wrong_attempts(code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_an_address_gets_ten_codes_an_hour_across_clients(mailbox):
    responses = [request_code(REMOTE_ADDR=f"192.0.2.{index}") for index in range(11)]

    assert len(mailbox.messages) == 10
    assert get_error(responses[-1]) == (429, "rate_limited")


def test_a_client_gets_five_codes_an_hour_for_one_address():
    assert [request_code().status_code for _ in range(6)] == [204] * 5 + [429]


def test_one_client_cannot_use_up_the_code_requests_of_an_address():
    for _ in range(10):
        request_code(**OTHER_CLIENT)

    assert request_code().status_code == 204


def test_one_client_cannot_invalidate_every_code_of_an_address(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 1)
    for _ in range(5):
        request_code()
        for _ in range(5):
            verify_code("000000", **OTHER_CLIENT)

    assert verify_code("000001").status_code == 200


def test_a_rate_limited_request_succeeds_after_the_stated_delay(settings, monkeypatch, code):
    settings.CODE_REQUESTS_PER_EMAIL = 1
    refusal = request_code()

    advance_clock(monkeypatch, seconds=refusal.json()["retryAfterSeconds"])

    assert refusal["Retry-After"] == str(refusal.json()["retryAfterSeconds"])
    assert request_code().status_code == 204


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_code_requests_are_limited_by_client(
    settings, first_address, second_address, expected_status
):
    settings.CODE_REQUESTS_PER_CLIENT = 1
    request_code("first@example.com", REMOTE_ADDR=first_address)

    response = request_code("second@example.com", REMOTE_ADDR=second_address)

    assert response.status_code == expected_status


def test_a_forwarded_for_header_does_not_change_the_client(settings, code):
    settings.CODE_REQUESTS_PER_CLIENT = 1

    assert request_code(HTTP_X_FORWARDED_FOR="192.0.2.9").status_code == 429


def test_verification_attempts_are_limited_by_client(settings, code, wrong_code):
    settings.SIGN_IN_ATTEMPTS_PER_CLIENT = 1
    verify_code(wrong_code)

    assert get_error(verify_code(code)) == (429, "rate_limited")


@pytest.mark.parametrize(("minutes", "expected_counts"), [(5, (1, 3)), (61, (0, 0))])
def test_clean_up_removes_only_expired_sign_in_data(code, monkeypatch, minutes, expected_counts):
    advance_clock(monkeypatch, minutes=minutes)

    delete_expired_sign_in_data()

    assert (SignInCode.objects.count(), RateLimitCounter.objects.count()) == expected_counts


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_use_a_code_once(code):
    statuses = run_concurrently(lambda _: verify_code(code).status_code)

    assert sorted(statuses) == [200] + [400] * 7


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_attempts_are_all_counted(wrong_code):
    error_codes = run_concurrently(lambda _: verify_code(wrong_code).json()["code"])

    assert sorted(error_codes) == ["code_expired"] * 4 + ["code_wrong"] * 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_code_requests_stay_within_the_limit(settings):
    settings.CODE_REQUESTS_PER_EMAIL = 5

    statuses = run_concurrently(
        lambda index: request_code(REMOTE_ADDR=f"192.0.2.{index}").status_code
    )

    assert sorted(statuses) == [204] * 5 + [429] * 3
