import os
from concurrent.futures import ThreadPoolExecutor
from typing import IO, Any, cast

from asgiref.sync import sync_to_async
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.core.signals import request_started
from django.http import HttpResponseBase

THREAD_COUNT = 40


class ThreadPoolASGIHandler(ASGIHandler):
    """Serves each request with one call on a reused thread, as a threaded WSGI server does.

    Django's handler starts a thread for each request, which opens its own database connection,
    and switches threads around each signal and middleware. That takes longer than a short view.
    No view here is asynchronous or streams its response.
    """

    def __init__(self) -> None:
        super().__init__()
        self.load_middleware(is_async=False)
        self._build_response_in_pool = sync_to_async(
            self._build_response, thread_sensitive=False, executor=ThreadPoolExecutor(THREAD_COUNT)
        )

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        with body_file:
            response = await self._build_response_in_pool(scope, body_file)
        await self.send_response(response, send)

    def _build_response(self, scope: dict[str, Any], body_file: IO[bytes]) -> HttpResponseBase:
        request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        if request is None:
            response = cast(HttpResponseBase, error_response)
        else:
            # DRF ignores a body without this header, which a chunked request lacks.
            request.META["CONTENT_LENGTH"] = str(_get_size(body_file))
            response = self.get_response(request)
        # Sends request_finished, which returns this thread's connection to the pool.
        response.close()
        return response


def _get_size(file: IO[bytes]) -> int:
    size = file.seek(0, os.SEEK_END)
    file.seek(0)
    return size
