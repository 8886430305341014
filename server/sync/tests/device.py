from sync.tests.payloads import WEDNESDAY, build_assignment, build_shift_type, build_upsert

PROFILE = {"displayName": "Sam", "colour": "teal", "timeZone": "Europe/Madrid", "country": "ES"}


class Device:
    """One signed-in phone, which sees the server only through its API."""

    def __init__(self, user, client):
        self.user = user
        self.id = str(user.id)
        self.client = client

    def push(self, *changes):
        response = self.client.post("/changes", {"changes": changes})
        assert response.status_code == 200, response.json()
        return response.json()["results"]

    def push_one(self, change):
        [result] = self.push(change)
        return result

    def upsert(self, entity, payload, **fields):
        """Push one upsert and return its result."""
        return self.push_one(build_upsert(entity, payload, **fields))

    def save(self, entity, payload, **fields):
        """Push one upsert that must be applied, and return its payload."""
        result = self.upsert(entity, payload, **fields)
        assert result["status"] == "applied", result
        return payload

    def save_shift(self, date=WEDNESDAY, **shift_type_fields):
        """Assign a new shift type, 14:00-22:00 by default, and return the assignment."""
        shift_type = self.save("shiftType", build_shift_type(**shift_type_fields))
        assignment = build_assignment(self.user, date, shiftTypeId=shift_type["id"])
        return self.save("assignment", assignment)

    def pull(self, since=None):
        response = self.client.get("/sync", {"since": since} if since else {})
        assert response.status_code == 200, response.json()
        return response.json()

    def pull_cursor(self):
        return self.pull()["cursor"]

    def pull_conflict_states(self):
        return {row["date"]: row["state"] for row in self.pull()["conflicts"]}

    def join(self, invite_code):
        return self.client.post("/households/join", {"inviteCode": invite_code, "profile": PROFILE})

    def leave(self):
        assert self.client.post("/households/leave").status_code == 204

    def create_household(self):
        assert self.client.post("/households", {"profile": PROFILE}).status_code == 201
