import re

from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.sign_in import CODE_LENGTH
from core.views import PublicView
from dev.demo_members import DEMO_MEMBERS
from dev.models import MailboxMessage


class MailboxView(PublicView):
    def get(self, request: Request) -> Response:
        """Return the latest message to `email`, or to any address when it is omitted."""
        messages = MailboxMessage.objects.all()
        if email := request.query_params.get("email", "").strip():
            messages = messages.filter(recipient__iexact=email)
        message = messages.last()
        if message is None:
            raise NotFound("The mailbox holds no such message.")
        code_match = re.search(rf"^\d{{{CODE_LENGTH}}}$", message.body, re.MULTILINE)
        return Response(
            {
                "email": message.recipient,
                "code": code_match[0] if code_match else None,
                "subject": message.subject,
                "body": message.body,
            }
        )


class DemoMembersView(PublicView):
    def get(self, request: Request) -> Response:
        """List the demo accounts that exist."""
        emails = [member.email for member in DEMO_MEMBERS]
        users = User.objects.filter(email__in=emails).order_by("email")
        return Response([{"email": user.email, "displayName": user.display_name} for user in users])
