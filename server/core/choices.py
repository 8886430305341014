from django.db import models


class Colour(models.TextChoices):
    BLUE = "blue"
    TEAL = "teal"
    OLIVE = "olive"
    AMBER = "amber"
    ORANGE = "orange"
    ROSE = "rose"
    VIOLET = "violet"
    SLATE = "slate"


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"


class ReminderMinutes(models.IntegerChoices):
    TEN_MINUTES = 10
    ONE_HOUR = 60
    ONE_DAY = 1440
