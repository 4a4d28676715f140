import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# This loads the app registry, which the imports below need.
http_application = get_asgi_application()

from backups.urls import websocket_urlpatterns  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
