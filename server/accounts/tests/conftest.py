import re

import pytest


@pytest.fixture
def request_code(client, mailoutbox):
    """A function that requests a sign-in code and returns it from the e-mail."""

    def request_and_read_code(email, **fields):
        client.post("/auth/request", {"email": email, **fields})
        return re.search(r"\d{6}", mailoutbox[-1].body)[0]

    return request_and_read_code
