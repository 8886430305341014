from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import DemoMembersView, MailboxView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/mailbox", MailboxView.as_view()),
    path("dev/demo-members", DemoMembersView.as_view()),
    path("", include("config.urls")),
]
