from django.conf import settings
from rest_framework.request import Request


def get_client_ip(request: Request) -> str:
    """Return the address that the outermost trusted proxy saw, or else the peer's address.

    Each proxy appends its peer to X-Forwarded-For, so earlier entries are the client's own claim.
    """
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    addresses: list[str] = [*forwarded_addresses, request.META.get("REMOTE_ADDR", "")]
    return addresses[-min(settings.TRUSTED_PROXY_COUNT + 1, len(addresses))]
