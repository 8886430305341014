"""Turns every failure into a `{code, message}` response."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent
from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ParseError, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from core.limits import MAX_BODY_MEGABYTES

logger = logging.getLogger(__name__)


class BodyTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"
    default_detail = f"The request body exceeds {MAX_BODY_MEGABYTES} MB."


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is busy or unreachable. Retry the request."
    # DRF sends this number of seconds as Retry-After.
    wait = 1


class EmailUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "email_unavailable"
    default_detail = "The mail server is unreachable or refused the message."


def describe_error(detail: Any, path: tuple[str, ...] = ()) -> str:
    """Return the first message of a DRF error `detail`, prefixed with the path of its field."""
    if isinstance(detail, dict):
        key, nested_detail = next(iter(detail.items()))
        is_field = key != api_settings.NON_FIELD_ERRORS_KEY
        return describe_error(nested_detail, (*path, str(key)) if is_field else path)
    if isinstance(detail, list):
        # A list serializer reports an empty detail for each valid item.
        return describe_error(next(item for item in detail if item), path)
    return f"{'.'.join(path)}: {detail}" if path else str(detail)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = BodyTooLargeError()
    elif isinstance(exception, TooManyFieldsSent):
        exception = ParseError("The query string has too many parameters.")
    elif isinstance(exception, OperationalError):
        logger.warning("Database operation failed: %s", exception)
        exception = DatabaseUnavailableError()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        code = "invalid" if isinstance(exception, ValidationError) else exception.get_codes()
        response.data = {"code": code, "message": describe_error(exception.detail)}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ParseError("The request or its Host header is invalid."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(NotFound("No route matches this path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(APIException(code="server_error"))


def _render_error(error: APIException) -> JsonResponse:
    body = {"code": error.get_codes(), "message": error.detail}
    return JsonResponse(body, status=error.status_code)
