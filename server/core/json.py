"""JSON parsing and rendering with orjson."""

from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer

from core.limits import MAX_JSON_DEPTH


class OrjsonParser(JSONParser):
    """Accepts UTF-8 only, and rejects lone surrogates, NaN and deep nesting.

    DRF applies DATA_UPLOAD_MAX_MEMORY_SIZE only to subclasses of its own JSONParser.
    """

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from None
        _check_depth(body)
        return body


class OrjsonRenderer(JSONRenderer):
    """Also renders UUID, date and datetime values, so `values()` rows need no conversion."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else orjson.dumps(data, option=orjson.OPT_UTC_Z)


def _check_depth(body: Any) -> None:
    """Reject nesting that would overflow the stack when a field formats the value in an error."""
    values = [body]
    for _ in range(MAX_JSON_DEPTH):
        values = [
            child
            for value in values
            if isinstance(value, (dict, list))
            for child in (value.values() if isinstance(value, dict) else value)
        ]
    if values:
        raise ParseError(f"The request body is nested deeper than {MAX_JSON_DEPTH} levels.")
