from datetime import timedelta

MAX_TRAVEL_MINUTES = 180
MAX_SLEEP_MINUTES = 720
MAX_PATTERN_STEP_COUNT = 56
MAX_EXCLUDED_DATE_COUNT = 1000
MAX_EVENT_DURATION_BY_FREQUENCY = {
    "none": timedelta(days=366),
    "daily": timedelta(days=1),
    "weekly": timedelta(days=7),
    "monthly": timedelta(days=28),
}
