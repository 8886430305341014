import logging
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string

from core.errors import EmailUnavailableError

logger = logging.getLogger(__name__)


def send_templated_email(*, template_prefix: str, context: dict[str, Any], recipient: str) -> None:
    """Send `{template_prefix}_subject.txt` and `_body.txt`, or raise EmailUnavailableError."""
    subject = render_to_string(f"{template_prefix}_subject.txt", context)
    body = render_to_string(f"{template_prefix}_body.txt", context)
    try:
        send_mail(subject.strip(), body, from_email=None, recipient_list=[recipient])
    except OSError as error:
        # The text of an SMTP error can quote the recipient.
        logger.error("Sending %s failed with %s.", template_prefix, type(error).__name__)
        raise EmailUnavailableError from None
