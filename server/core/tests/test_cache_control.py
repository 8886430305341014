import pytest


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_response_forbids_storing_it(owner_client, path):
    assert owner_client.get(path).headers["Cache-Control"] == "no-store"
