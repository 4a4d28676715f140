"""Development settings: local services, printed mail and sandbox purchases."""

from corsheaders.defaults import default_headers

from config.settings.base import *
from config.settings.connections import build_channel_layers, build_databases, build_storages, env

# DEBUG stays off because the server listens on the LAN. Tracebacks go to the console.
SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]

DATABASES = build_databases(env.str("DATABASE_URL", "postgres://postgres@localhost:5432/crosslet"))
REDIS_URL = env.str("REDIS_URL", "redis://localhost:6379/0")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
STORAGES = build_storages(default_directory=str(BASE_DIR / "dev" / "storage"))
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

vars().update(env.email_url("EMAIL_URL", "consolemail://"))
DEFAULT_FROM_EMAIL = "Crosslet <hello@crosslet.example>"
CELERY_WORKER_REDIRECT_STDOUTS = False

# The browser preview is served from another origin.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "cache-control", "x-checksum-sha256"]
CORS_EXPOSE_HEADERS = ["retry-after", "x-checksum-sha256"]

CODE_REQUESTS_PER_CLIENT = env.int("CODE_REQUESTS_PER_CLIENT", 10_000)
SIGN_IN_ATTEMPTS_PER_CLIENT = env.int("SIGN_IN_ATTEMPTS_PER_CLIENT", 10_000)

TRANSACTION_VERIFIER = "dev.sandbox.verify_transaction"
