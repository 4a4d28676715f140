from collections.abc import Callable

from django.db import connection
from django.http import HttpRequest, HttpResponseBase
from django.utils.cache import patch_cache_control

Handler = Callable[[HttpRequest], HttpResponseBase]


def disable_caching_by_default(get_response: Handler) -> Handler:
    """Mark every response no-store unless its view set Cache-Control."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        if not response.has_header("Cache-Control"):
            patch_cache_control(response, private=True, no_store=True)
        return response

    return handle_request


def release_database_connection(get_response: Handler) -> Handler:
    """Return the connection to the pool before the body is sent.

    Django holds it until the last byte, so a few slow downloads would exhaust the pool.
    """

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        if not connection.in_atomic_block:
            connection.close()
        return response

    return handle_request
