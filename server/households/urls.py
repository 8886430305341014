from django.urls import path

from households.views import CreateHouseholdView, RenewInviteView

urlpatterns = [
    path("households", CreateHouseholdView.as_view()),
    path("households/invite", RenewInviteView.as_view()),
]
