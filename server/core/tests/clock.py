from datetime import UTC, datetime

# The time at which every test starts: a Monday. Europe/Madrid, the zone of the fixtures, is at
# UTC+1 until 28 March.
NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)
