"""Sets up test data the way a main system does: through /integration."""

from urllib.parse import quote

from tests.support.responses import get_json

PASSWORD = "správné heslo"
DEFAULT_RIGHTS = [f"agenda:orders:{operation}" for operation in ("create", "update", "delete")]


def build_field(key, field_type="text", **fields):
    return {"key": key, "label": key.capitalize(), "type": field_type, **fields}


class MainSystem:
    """`create_client(token)` returns an HTTP client that sends `token`, or none for None."""

    def __init__(self, create_client, integration_key):
        self.create_client = create_client
        self.client = create_client(integration_key)

    def put_items(self, collection, *items):
        response = self.client.put(f"/integration/{collection}", json={"items": items})
        return get_json(response)["results"]

    def put_valid_item(self, collection, item):
        [result] = self.put_items(collection, item)
        assert result["status"] == 200, result
        return item

    def put_agenda(self, **fields):
        defaults = {
            "id": "orders",
            "name": "Orders",
            "keyPrefix": "SO",
            "canEditStatus": True,
            "fieldDefs": [build_field("note")],
            "statuses": [
                {"value": "new", "label": "New", "color": "blue"},
                {"value": "done", "label": "Done", "color": "green"},
            ],
        }
        return self.put_valid_item("agendas", defaults | fields)

    def put_user(self, **fields):
        user_id = fields.get("id", "jana")
        defaults = {
            "id": user_id,
            "systemLogin": user_id,
            "displayName": user_id.capitalize(),
            "email": f"{user_id}@example.test",
            "password": PASSWORD,
            "agendaIds": ["orders"],
            "rights": DEFAULT_RIGHTS,
        }
        return self.put_valid_item("users", defaults | fields)

    def put_record(self, **fields):
        """With `baseVersion` this changes only `fields` of an existing record."""
        defaults = {} if "baseVersion" in fields else {"agendaId": "orders", "title": "Pump 7"}
        return self.put_valid_item("records", {"id": "r1"} | defaults | fields)

    def fetch_record(self, record_id="r1"):
        return get_json(self.client.get(f"/integration/records/{quote(record_id, safe='')}"))

    def fetch_events(self):
        return get_json(self.client.get("/integration/events"))["events"]

    def start_session(self, **user_fields):
        """Store a user, sign them in, and return the login response."""
        user = self.put_user(**user_fields)
        credentials = {"systemLogin": user["systemLogin"], "password": user["password"]}
        return get_json(self.create_client(None).post("/auth/login", json=credentials))

    def sign_in(self, **user_fields):
        """Store a user, and return a client that sends their access token."""
        return self.create_client(self.start_session(**user_fields)["accessToken"])
