import logging

import pytest

from core.logging import RedactingFormatter

EVENT_TITLE = "Oncology appointment"


def format_failure():
    with pytest.raises(ValueError, match=EVENT_TITLE) as error:
        int(EVENT_TITLE)
    record = logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)})
    return RedactingFormatter().format(record)


def test_log_omits_the_message_of_an_exception():
    assert EVENT_TITLE not in format_failure()


def test_log_keeps_the_stack_and_type_of_an_exception():
    assert format_failure().endswith("    int(EVENT_TITLE)\nbuiltins.ValueError")
