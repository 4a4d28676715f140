"""The sign-in mail's path through Redis, a Celery worker and SMTP."""

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from django.db import OperationalError as DatabaseOperationalError
from django.db import connection
from kombu.exceptions import OperationalError

from accounts.models import RateLimitCounter, SignInCode
from accounts.tasks import send_sign_in_code
from config import celery_app
from testing.helpers import TIMEOUT_SECONDS, get_error, wait_until

BODY = {"email": "stitcher@example.com"}


@pytest.fixture
def worker(transactional_db, settings):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
        yield
    with celery_app.connection() as broker:
        queue = celery_app.amqp.default_queue(broker)
        queue.declare()
        queue.delete()


@pytest.fixture
def stop_broker(monkeypatch):
    def fail_to_enqueue(*args, **kwargs):
        raise OperationalError

    return lambda: monkeypatch.setattr(send_sign_in_code, "apply_async", fail_to_enqueue)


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

    send_sign_in_code(replaced_id, BODY["email"], "123456")

    assert len(mailbox.messages) == 2


def test_the_mail_is_retried_after_a_database_failure(db, mailbox):
    failures = [DatabaseOperationalError()]

    def fail_first_query(execute, *args):
        if failures:
            raise failures.pop()
        return execute(*args)

    with connection.execute_wrapper(fail_first_query):
        send_sign_in_code.delay(1, BODY["email"], "123456")

    assert mailbox.get_latest_code() == "123456"


def test_a_broker_failure_is_reported_as_unavailable(guest, stop_broker):
    stop_broker()

    assert get_error(guest.post("/auth/request-code", BODY)) == (503, "service_unavailable")


def test_a_broker_failure_counts_against_no_limit(guest, stop_broker):
    stop_broker()

    guest.post("/auth/request-code", BODY)

    assert not RateLimitCounter.objects.exists()


def test_a_broker_failure_keeps_the_earlier_code(guest, mailbox, stop_broker):
    guest.post("/auth/request-code", BODY)
    stop_broker()

    guest.post("/auth/request-code", BODY)

    response = guest.post("/auth/verify", {**BODY, "code": mailbox.get_latest_code()})
    assert response.status_code == 200
