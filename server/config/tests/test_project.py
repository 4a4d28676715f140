import os
import secrets
import subprocess
import sys
from io import StringIO

import pytest
from django.conf import settings
from django.core.management import call_command
from django.utils.module_loading import import_string

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://postgres@localhost/unused",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp+tls://user:password@localhost:587",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
    "APP_STORE_ROOT_CERTIFICATE_PATH": os.devnull,
}


def run_python(arguments, variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=variables,
        capture_output=True,
        text=True,
    )


def test_the_committed_openapi_file_is_current():
    generated = StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=generated)

    committed = (settings.BASE_DIR / "openapi.yaml").read_text()
    assert generated.getvalue() == committed, "Run: manage.py spectacular --file openapi.yaml"


@pytest.mark.django_db
def test_every_model_change_has_a_migration():
    output = StringIO()

    call_command("makemigrations", "--dry-run", stdout=output)

    assert output.getvalue() == "No changes detected\n"


def test_every_scheduled_task_exists():
    names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert [import_string(name).name for name in names] == names


def test_production_settings_pass_the_deployment_checks():
    arguments = ["manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = run_python(arguments, REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


def test_production_imports_nothing_from_dev():
    script = (
        "import sys, config.asgi, config.urls; print({'dev', 'corsheaders'} & set(sys.modules))"
    )

    assert run_python(["-c", script], REQUIRED_VARIABLES).stdout == "set()\n"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_has_no_default_for_a_secret_or_address(name):
    variables = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    result = run_python(["-c", "import config.settings.production"], variables)

    assert f"Set the {name} environment variable" in result.stderr
