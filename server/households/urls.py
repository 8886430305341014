from django.urls import path

from households.views import RenewInviteView

urlpatterns = [path("households/invite", RenewInviteView.as_view())]
