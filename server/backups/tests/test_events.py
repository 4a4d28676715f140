import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from config.settings.connections import build_channel_layers
from testing.devices import Device
from testing.helpers import TIMEOUT_SECONDS, find_free_port, receive_json

pytestmark = pytest.mark.django_db(transaction=True)


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def test_a_device_hears_of_other_devices_revisions_only(open_socket, phone, tablet):
    socket = open_socket(phone)

    phone.put_records(0)
    tablet.put_records(1)

    assert receive_json(socket) == {"type": "revision", "revision": 2}


@pytest.mark.parametrize(
    "message", ['{"token":"unknown"}', '{"token":1}', "[]", "null", "{", b"\0"]
)
def test_a_first_message_without_a_valid_token_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send(message)

    assert receive_close_code(socket) == 4401


def test_a_socket_without_a_first_message_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("backups.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 4408


def test_logout_closes_only_that_devices_socket(open_socket, phone, tablet):
    phone_socket, tablet_socket = open_socket(phone), open_socket(tablet)

    phone.post("/auth/logout")
    Device(tablet.account).put_records()

    assert receive_close_code(phone_socket) == 4401
    assert receive_json(tablet_socket) == {"type": "revision", "revision": 1}


def test_account_deletion_closes_every_socket(open_socket, phone, tablet):
    sockets = [open_socket(phone), open_socket(tablet)]

    phone.delete("/account")

    assert [receive_close_code(socket) for socket in sockets] == [4401, 4401]


def test_a_socket_that_missed_its_logout_gets_no_revision(open_socket, phone, tablet, monkeypatch):
    socket = open_socket(phone)
    monkeypatch.setattr("backups.signals.announce_token_deletion", lambda token: None)
    phone.post("/auth/logout")

    tablet.put_records()

    assert receive_close_code(socket) == 4401


def test_an_upload_succeeds_while_redis_is_down(phone, settings):
    settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{find_free_port()}")

    assert phone.put_records().json() == {"revision": 1}


def test_another_websocket_path_is_refused(server_address):
    with pytest.raises(InvalidStatus, match="403"):
        connect(f"ws://{server_address}/other", proxy=None, open_timeout=TIMEOUT_SECONDS)
