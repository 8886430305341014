from django.urls import path

from public_holidays.views import HolidayRegionsView, HolidaysView

urlpatterns = [
    path("holidays", HolidaysView.as_view()),
    path("holidays/regions", HolidayRegionsView.as_view()),
]
