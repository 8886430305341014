from django.urls import path

from sync.views import (
    AccountView,
    ChangesView,
    CreateHouseholdView,
    JoinHouseholdView,
    LeaveHouseholdView,
    SyncView,
)

urlpatterns = [
    path("sync", SyncView.as_view()),
    path("changes", ChangesView.as_view()),
    path("households", CreateHouseholdView.as_view()),
    path("households/join", JoinHouseholdView.as_view()),
    path("households/leave", LeaveHouseholdView.as_view()),
    path("me", AccountView.as_view()),
]
