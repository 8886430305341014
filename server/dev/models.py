from django.db import models


class MailboxMessage(models.Model):
    """An e-mail that the development server kept instead of sending."""

    recipient = models.EmailField(db_index=True)
    subject = models.TextField()
    body = models.TextField()

    def __str__(self) -> str:
        return f"{self.recipient}: {self.subject}"
