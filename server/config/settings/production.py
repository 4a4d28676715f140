"""Production settings. Secrets and addresses have no default; see docs/deployment.md."""

from pathlib import Path

from config.settings.base import *
from config.settings.connections import build_channel_layers, build_databases, build_storages, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
STORAGES = build_storages(default_directory=str(BASE_DIR / "storage"))
STATIC_ROOT = BASE_DIR / "static"

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

APP_STORE_ROOT_CERTIFICATE = Path(env.str("APP_STORE_ROOT_CERTIFICATE_PATH")).read_bytes()

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
