from django.apps import AppConfig


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        # These modules import models, which are unavailable until the app registry is loaded.
        from households.signals import household_created
        from sync.membership import bring_rows_to_new_household

        household_created.connect(bring_rows_to_new_household)
