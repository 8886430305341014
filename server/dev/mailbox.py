from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends import console

from dev.models import MailboxMessage


class MailboxBackend(console.EmailBackend):
    """Prints each e-mail and keeps it in the database, where every process can read it."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        MailboxMessage.objects.bulk_create(
            MailboxMessage(
                recipient=recipient, subject=str(message.subject), body=str(message.body)
            )
            for message in email_messages
            for recipient in message.to
        )
        return super().send_messages(email_messages)
