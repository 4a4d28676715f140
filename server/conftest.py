import json
import threading
from contextlib import ExitStack

import pytest
import uvicorn
from aiosmtpd.controller import Controller
from rest_framework.test import APIClient
from websockets.sync.client import connect

from testing.app_store import SigningChain
from testing.devices import Device, create_subscriber
from testing.helpers import TIMEOUT_SECONDS, find_free_port, receive_json, wait_until
from testing.mailbox import Mailbox


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    """Give each test an empty file storage."""
    settings.MEDIA_ROOT = tmp_path / "storage"
    settings.MEDIA_ROOT.mkdir()
    return settings.MEDIA_ROOT


@pytest.fixture
def guest(db):
    return APIClient()


@pytest.fixture
def account(db):
    return create_subscriber("stitcher@example.com")


@pytest.fixture
def phone(account):
    return Device(account)


@pytest.fixture
def tablet(account):
    return Device(account)


@pytest.fixture
def mailbox(settings):
    """Receive the server's mail over SMTP on loopback."""
    handler = Mailbox()
    controller = Controller(
        handler, hostname="127.0.0.1", port=find_free_port(), ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = controller.hostname
    settings.EMAIL_PORT = controller.port
    yield handler
    controller.stop()


@pytest.fixture
def signing_chain(settings):
    chain = SigningChain()
    settings.APP_STORE_ROOT_CERTIFICATE = chain.root
    return chain


@pytest.fixture(scope="session")
def server_address():
    """Run the ASGI application under uvicorn, in a thread that shares the tests' settings."""
    config = uvicorn.Config("config.asgi:application", port=find_free_port(), log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield f"127.0.0.1:{config.port}"
    server.should_exit = True
    thread.join(TIMEOUT_SECONDS)
    assert not thread.is_alive(), "A request or consumer is still running after shutdown."


@pytest.fixture
def open_socket(transactional_db, server_address):
    """Return a function that opens the events socket and, given a device, authenticates it."""
    with ExitStack() as stack:

        def open_events_socket(device=None):
            url = f"ws://{server_address}/backup/events"
            socket = stack.enter_context(connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS))
            if device is not None:
                socket.send(json.dumps({"token": device.token}))
                assert receive_json(socket) == {"type": "ready"}
            return socket

        yield open_events_socket
