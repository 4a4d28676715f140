"""No account can read or change another's data, on any operation in openapi.yaml or the socket."""

from types import SimpleNamespace

import pytest
import yaml
from django.conf import settings

from backups.events import announce_revision
from testing.devices import PATTERN_ID, Device, create_subscriber
from testing.helpers import get_error, read_stream, receive_json

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/request-code",
    "POST /auth/verify",
    "GET /catalog",
    "GET /catalog/collections",
    "GET /catalog/{id}",
    "GET /catalog/{id}/file",
    "GET /catalog/{id}/thumbnail",
}
SOCKET_OPERATION = "SOCKET /backup/events"


def list_private_operations():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    return sorted(operations - PUBLIC_OPERATIONS)


def read_all_data(device):
    paths = ["/account", "/subscription", "/backup/records", "/backup/revisions"]
    return [device.get(path).json() for path in paths], read_stream(device.get_file())


def receive_first_event(context):
    """Announce a revision to the owner, then create one for the other account, which listens."""
    socket = context.open_socket(context.other)
    announce_revision(context.owner.account.tokens.get(), 2)
    Device(context.other.account).put_records()
    return receive_json(socket)


# For each operation: what another account does, and the result that it must get.
ATTEMPTS = {
    "POST /auth/logout": (lambda context: context.other.post("/auth/logout").status_code, 204),
    "GET /account": (
        lambda context: context.other.get("/account").json()["email"],
        "other@example.com",
    ),
    "PATCH /account": (
        lambda context: context.other.patch(
            "/account", {"uid": context.owner.account.pk, "displayName": "Changed"}
        ).json()["email"],
        "other@example.com",
    ),
    "DELETE /account": (lambda context: context.other.delete("/account").status_code, 204),
    "GET /subscription": (
        lambda context: context.other.get("/subscription").json()["plan"],
        "monthly",
    ),
    "PUT /subscription": (
        lambda context: get_error(context.other.put("/subscription", context.purchase)),
        (409, "transaction_in_use"),
    ),
    "GET /backup/files/{patternId}": (lambda context: context.other.get_file().status_code, 404),
    "PUT /backup/files/{patternId}": (
        lambda context: context.other.put_file(b"other content").status_code,
        200,
    ),
    "GET /backup/records": (
        lambda context: (
            context.other.get_records().json()["snapshot"],
            context.other.get_records(revision=1).status_code,
            context.other.get_records(since=1).status_code,
        ),
        (None, 404, 200),
    ),
    "PUT /backup/records": (
        lambda context: (
            context.other.put_records(base_revision=1).status_code,
            context.other.put_records(file_ids=[PATTERN_ID]).status_code,
            context.other.put_records().status_code,
        ),
        (409, 422, 200),
    ),
    "GET /backup/revisions": (lambda context: context.other.get("/backup/revisions").json(), []),
    SOCKET_OPERATION: (receive_first_event, {"type": "revision", "revision": 1}),
}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("operation", [*list_private_operations(), SOCKET_OPERATION])
def test_an_account_cannot_read_or_change_anothers_data(
    phone, signing_chain, open_socket, operation
):
    signed = signing_chain.sign_transaction(
        productId="app.crosslet.premium.yearly", expiresDate=4_102_444_800_000
    )
    context = SimpleNamespace(
        owner=phone,
        other=Device(create_subscriber("other@example.com")),
        purchase={"signedTransaction": signed},
        open_socket=open_socket,
    )
    phone.put("/subscription", context.purchase)
    phone.put_file(b"private")
    phone.put_records(snapshot={"private": True}, file_ids=[PATTERN_ID])
    data_before = read_all_data(phone)
    attempt, expected_result = ATTEMPTS[operation]

    assert attempt(context) == expected_result
    assert read_all_data(phone) == data_before


@pytest.mark.parametrize("operation", list_private_operations())
@pytest.mark.parametrize("authorization", ["", "Bearer unknown"])
def test_a_private_operation_needs_a_valid_token(guest, operation, authorization):
    method, path = operation.format(patternId=PATTERN_ID).split()

    response = guest.generic(method, path, HTTP_AUTHORIZATION=authorization)

    assert get_error(response) == (401, "not_authenticated")
