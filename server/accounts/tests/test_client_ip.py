import pytest
from rest_framework.request import Request

from accounts.client_ip import get_client_ip

PEER = "192.0.2.1"


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_for", "expected_ip"),
    [
        pytest.param(0, "203.0.113.9", PEER, id="header without a trusted proxy"),
        pytest.param(1, "203.0.113.9, 198.51.100.7", "198.51.100.7", id="entry from the client"),
        pytest.param(2, "203.0.113.9,198.51.100.7", "203.0.113.9", id="two proxies"),
        pytest.param(1, "", PEER, id="empty header"),
    ],
)
def test_only_entries_from_trusted_proxies_count(
    rf, settings, trusted_proxy_count, forwarded_for, expected_ip
):
    settings.TRUSTED_PROXY_COUNT = trusted_proxy_count
    request = rf.get("/", REMOTE_ADDR=PEER, headers={"X-Forwarded-For": forwarded_for})

    assert get_client_ip(Request(request)) == expected_ip
