import json

import pytest

from accounts.models import Account
from testing.app_store import get_timestamp_ms
from testing.devices import Device
from testing.helpers import get_error, run_concurrently


@pytest.fixture
def account(db):
    """An account without a subscription."""
    return Account.objects.create(email="stitcher@example.com")


def put_transaction(device, signed_transaction):
    return device.put("/subscription", {"signedTransaction": signed_transaction})


def test_a_new_account_has_no_entitlement(phone):
    assert phone.get("/subscription").json() == {"active": False, "plan": None, "expiresAt": None}


def test_a_purchase_allows_uploads_from_every_device(phone, tablet, signing_chain):
    signed = signing_chain.sign_transaction(expiresDate=4_102_444_800_000)

    entitlement = put_transaction(phone, signed).json()

    assert entitlement == {"active": True, "plan": "monthly", "expiresAt": "2100-01-01T00:00:00Z"}
    assert tablet.put_records().status_code == 200


@pytest.mark.parametrize("field_name", ["expiresDate", "revocationDate"])
def test_an_expired_or_refunded_transaction_is_inactive(phone, signing_chain, field_name):
    signed = signing_chain.sign_transaction(**{field_name: get_timestamp_ms(-1)})

    assert put_transaction(phone, signed).json()["active"] is False


def test_replaying_a_purchase_does_not_undo_its_refund(phone, signing_chain):
    purchased_at = get_timestamp_ms(-3)
    purchase = signing_chain.sign_transaction(purchaseDate=purchased_at, signedDate=purchased_at)
    refund = signing_chain.sign_transaction(
        purchaseDate=purchased_at, revocationDate=get_timestamp_ms(-1)
    )

    states = [
        put_transaction(phone, signed).json()["active"] for signed in [purchase, refund, purchase]
    ]

    assert states == [True, False, False]


def test_an_earlier_period_does_not_shorten_a_renewal(phone, signing_chain):
    renewal = signing_chain.sign_transaction(signedDate=get_timestamp_ms(-1))
    earlier = signing_chain.sign_transaction(
        purchaseDate=get_timestamp_ms(-31), expiresDate=get_timestamp_ms(-1)
    )

    states = [
        put_transaction(phone, signed).json()["active"] for signed in [earlier, renewal, earlier]
    ]

    assert states == [False, True, True]


def test_a_sandbox_string_is_refused_outside_development(phone, signing_chain):
    payload = {
        "originalTransactionId": "1",
        "productId": "app.crosslet.premium.monthly",
        "expiresDate": get_timestamp_ms(30),
    }

    response = put_transaction(phone, f"sandbox:{json.dumps(payload)}")

    assert get_error(response) == (400, "transaction_invalid")


def test_deleting_an_account_frees_its_subscription(phone, signing_chain):
    put_transaction(phone, signing_chain.sign_transaction())
    phone.delete("/account")
    new_device = Device(Account.objects.create(email="new@example.com"))

    assert put_transaction(new_device, signing_chain.sign_transaction()).json()["active"] is True


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_bind_a_subscription_to_one_account(signing_chain):
    devices = [Device(Account.objects.create(email=f"{index}@example.com")) for index in range(8)]
    signed = signing_chain.sign_transaction()

    replies = run_concurrently(lambda index: put_transaction(devices[index], signed).json())

    assert [reply.get("code") for reply in replies].count("transaction_in_use") == 7
