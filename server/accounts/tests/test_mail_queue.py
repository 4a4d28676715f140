"""The sign-in mail's path through Redis, a Celery worker and SMTP."""

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from kombu.exceptions import OperationalError

from accounts.models import SignInCode
from accounts.tasks import send_sign_in_code
from config import celery_app
from testing.helpers import TIMEOUT_SECONDS, get_error, wait_until

BODY = {"email": "stitcher@example.com"}


@pytest.fixture
def worker(transactional_db, settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
        yield
    with celery_app.connection() as connection:
        queue = celery_app.amqp.default_queue(connection)
        queue.declare()
        queue.delete()


@pytest.fixture
def loggable_arguments():
    """Collect what Celery would log as the arguments of each finished run."""
    values = []

    def collect_arguments(task, **kwargs):
        values.append(task.request.argsrepr)

    task_postrun.connect(collect_arguments)
    yield values
    task_postrun.disconnect(collect_arguments)


def test_the_worker_retries_a_refused_mail_with_the_code_redacted(
    worker, guest, mailbox, loggable_arguments
):
    mailbox.remaining_refusal_count = 1

    guest.post("/auth/request-code", BODY)
    wait_until(lambda: len(loggable_arguments) == 2)

    assert len(mailbox.messages) == 1
    assert loggable_arguments == ["(redacted)", "(redacted)"]


def test_a_replaced_code_is_not_mailed(guest, mailbox):
    guest.post("/auth/request-code", BODY)
    replaced_id = SignInCode.objects.get().pk
    guest.post("/auth/request-code", BODY)

    send_sign_in_code(replaced_id, "123456")

    assert len(mailbox.messages) == 2


def test_a_broker_failure_is_reported_as_unavailable(guest, monkeypatch):
    def fail_to_enqueue(*args, **kwargs):
        raise OperationalError

    monkeypatch.setattr(send_sign_in_code, "apply_async", fail_to_enqueue)

    assert get_error(guest.post("/auth/request-code", BODY)) == (503, "service_unavailable")
