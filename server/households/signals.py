from django.dispatch import Signal

# Sent with `household` and `user` inside the transaction that creates the household, so that the
# apps above this one can bring in the rows that the user kept from an earlier household.
household_created = Signal()
