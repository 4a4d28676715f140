import os

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# This loads the app registry, which the imports below need.
django_application = get_asgi_application()

from backups.consumers import BackupEventsConsumer  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402

http_application = BodyLimitMiddleware(django_application)
events_application = BackupEventsConsumer.as_asgi()


async def application(scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
    if scope["type"] == "http":
        await http_application(scope, receive, send)
    elif scope["type"] == "websocket":
        if scope["path"] == "/backup/events":
            await events_application(scope, receive, send)
        else:
            await send({"type": "websocket.close", "code": 1000, "reason": None})
