# Binds every shared_task to this Celery app, in each process that loads the settings.
from config.celery import app as celery_app

__all__ = ["celery_app"]
