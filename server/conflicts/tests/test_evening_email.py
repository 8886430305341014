from datetime import UTC, date, datetime, timedelta

import pytest

from conflicts.tasks import queue_evening_emails
from conflicts.tests.factories import ConflictFactory
from core.tests.concurrency import run_in_parallel
from core.tests.sockets import open_refusing_port

TUESDAY_EVENING_IN_MADRID = datetime(2027, 3, 2, 17, tzinfo=UTC)


@pytest.fixture(autouse=True)
def evening(clock):
    clock.move_to(TUESDAY_EVENING_IN_MADRID)


@pytest.fixture
def conflict(household, owner):
    return ConflictFactory(household=household)


def update_row(row, **values):
    type(row).objects.filter(id=row.id).update(**values)


def list_recipients(mailoutbox):
    return sorted(address for message in mailoutbox for address in message.to)


def test_each_involved_member_gets_own_email(household, owner, partner, mailoutbox):
    ConflictFactory(household=household)

    queue_evening_emails()

    assert sorted(message.to for message in mailoutbox) == sorted([[owner.email], [partner.email]])


def test_uninvolved_member_gets_no_email(household, owner, partner, mailoutbox):
    ConflictFactory(household=household, type="self_overlap", user_ids=[str(partner.id)])

    queue_evening_emails()

    assert list_recipients(mailoutbox) == [partner.email]


@pytest.mark.parametrize(
    ("language", "subject", "line"),
    [
        ("en", "1 conflict tomorrow, Wednesday 3 March", "nobody is free for childcare"),
        ("es", "1 conflicto mañana, miércoles 3 de marzo", "no hay nadie libre"),
    ],
)
def test_email_is_in_members_language(language, subject, line, conflict, owner, mailoutbox):
    update_row(owner, language=language)

    queue_evening_emails()

    assert mailoutbox[0].subject == subject
    assert f"\n- 15:00\N{EN DASH}20:00: {line}" in mailoutbox[0].body


def test_conflicts_are_listed_by_time_with_their_types(conflict, household, mailoutbox):
    morning = [{"start": "2027-03-03T08:00:00.000Z", "end": "2027-03-03T09:00:00.000Z"}]
    night = [{"start": "2027-03-03T21:00:00.000Z", "end": "2027-03-04T05:00:00.000Z"}]
    ConflictFactory(household=household, type="required_unavailable", intervals=night)
    ConflictFactory(household=household, type="self_overlap", intervals=morning)

    queue_evening_emails()

    assert [line for line in mailoutbox[0].body.splitlines() if line.startswith("- ")] == [
        "- 09:00\N{EN DASH}10:00: an event clashes with your shift",
        "- 15:00\N{EN DASH}20:00: nobody is free for childcare",
        "- 22:00\N{EN DASH}06:00 (Thu 4): someone who is needed at an event is busy",
    ]


def test_times_are_in_members_zone(conflict, owner, mailoutbox):
    update_row(owner, time_zone="Pacific/Auckland")

    queue_evening_emails()

    assert "- Thu 4, 03:00\N{EN DASH}08:00:" in mailoutbox[0].body


def test_display_name_stays_text(conflict, owner, mailoutbox):
    update_row(owner, display_name="<b>{{ O'Neil }}")

    queue_evening_emails()

    assert mailoutbox[0].body.startswith("Hi <b>{{ O'Neil }},")


@pytest.mark.parametrize("offset", [timedelta(minutes=-15), timedelta(hours=1)])
def test_nothing_is_sent_outside_sending_hour(offset, conflict, clock, mailoutbox):
    clock.shift(offset)

    queue_evening_emails()

    assert mailoutbox == []


def test_sending_hour_follows_household_zone(conflict, household, owner, clock, mailoutbox):
    update_row(household, time_zone="Asia/Kathmandu")
    clock.move_to(datetime(2027, 3, 2, 12, 15, tzinfo=UTC))

    queue_evening_emails()

    assert list_recipients(mailoutbox) == [owner.email]


@pytest.mark.parametrize(
    "values",
    [
        {"state": "acknowledged"},
        {"state": "resolved"},
        {"date": date(2027, 3, 2)},
        {"date": date(2027, 3, 4)},
    ],
    ids=str,
)
def test_only_tomorrows_open_conflicts_are_sent(values, conflict, mailoutbox):
    update_row(conflict, **values)

    queue_evening_emails()

    assert mailoutbox == []


def test_member_who_turned_emails_off_gets_none(conflict, owner, mailoutbox):
    update_row(owner, notify_conflict_emails=False)

    queue_evening_emails()

    assert mailoutbox == []


def test_second_run_on_one_evening_sends_nothing(conflict, clock, mailoutbox):
    queue_evening_emails()
    clock.shift(timedelta(minutes=15))

    queue_evening_emails()

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_runs_send_one_email(conflict, mailoutbox):
    run_in_parallel([queue_evening_emails] * 4)

    assert len(mailoutbox) == 1


def test_next_evening_sends_again(conflict, household, clock, mailoutbox):
    ConflictFactory(household=household, date=date(2027, 3, 4))
    queue_evening_emails()
    clock.shift(timedelta(days=1))

    queue_evening_emails()

    assert len(mailoutbox) == 2


def test_failed_delivery_is_retried_by_next_run(conflict, owner, settings, mailoutbox):
    working_backend = settings.EMAIL_BACKEND
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    with open_refusing_port() as port:
        settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
        queue_evening_emails()
    settings.EMAIL_BACKEND = working_backend

    queue_evening_emails()

    assert list_recipients(mailoutbox) == [owner.email]
