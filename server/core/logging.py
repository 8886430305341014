import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and stack without its message.

    A message can quote user data: PostgreSQL, for one, includes the row that a constraint refused.
    """

    def formatException(self, exception_info: Any) -> str:
        exception_type, _, exception_traceback = exception_info
        stack = "".join(traceback.format_tb(exception_traceback))
        type_name = f"{exception_type.__module__}.{exception_type.__qualname__}"
        return f"Traceback (most recent call last):\n{stack}{type_name}"
