import json
import socket
import threading
import time
from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import async_to_sync

TIMEOUT_SECONDS = 30


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, "Timed out waiting for the condition."
        time.sleep(0.02)


def run_concurrently(function, thread_count=8):
    """Call function(index) in threads that start together, and return the results in order."""
    barrier = threading.Barrier(thread_count)

    def run_after_barrier(index):
        barrier.wait(TIMEOUT_SECONDS)
        return function(index)

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_after_barrier, range(thread_count)))


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def get_error(response):
    return response.status_code, response.json()["code"]


def list_stored_files(storage_directory):
    return [path for path in storage_directory.rglob("*") if path.is_file()]


def receive_json(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))
