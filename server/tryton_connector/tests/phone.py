"""Sends the requests of the app."""

from uuid import uuid4

from tests.support.files import upload_file
from tests.support.responses import get_json
from tests.support.sync import build_create, build_delete, build_update, pull_page, push_change
from tests.support.tasks import act_on_task
from tryton_connector.tests.tryton_data import USER_PASSWORD

PHOTO_NAME = "Žádost č1.jpg"
PHOTO = b"\xff\xd8\xff\xe0" + bytes(range(256))


def post_login(tereno, user, password=USER_PASSWORD):
    credentials = {"systemLogin": user.login, "password": password}
    return tereno.create_client().post("/auth/login", json=credentials)


class Phone:
    def __init__(self, tereno, user):
        self.user = user
        self.client = tereno.create_client(get_json(post_login(tereno, user))["accessToken"])

    def fetch_profile(self):
        return get_json(self.client.get("/me"))

    def fetch_agendas(self):
        return {agenda["id"]: agenda for agenda in get_json(self.client.get("/agendas"))}

    def find_record(self, record_id):
        records = pull_page(self.client, limit=2000)["records"]
        return next((record for record in records if record["id"] == record_id), None)

    def list_rejections(self, record_id):
        rejections = pull_page(self.client, limit=2000)["rejections"]
        return [item["message"] for item in rejections if item["recordId"] == record_id]

    def list_open_tasks(self, record_id):
        return [
            task
            for task in self.find_record(record_id)["tasks"]
            if (task["state"], task["assigneeId"]) == ("open", str(self.user.id))
        ]

    def list_files(self, record_id):
        return [
            (file["fileName"], self.client.get(f"/attachments/{file['id']}/file").content)
            for file in self.find_record(record_id)["attachments"]
        ]

    def push_valid_change(self, change):
        result = push_change(self.client, change)
        assert result["status"] == 200, result

    def create_customer(self, record_id=None, **payload):
        record_id = record_id or str(uuid4())
        self.push_valid_change(build_create(record_id, agendaId="customers", **payload))
        return record_id

    def update_record(self, record_id, **payload):
        version = self.find_record(record_id)["version"]
        self.push_valid_change(build_update(record_id, version, **payload))

    def delete_record(self, record_id):
        self.push_valid_change(build_delete(record_id, self.find_record(record_id)["version"]))

    def upload_photo(self, record_id):
        fields = {"id": str(uuid4()), "parentId": record_id, "fileName": PHOTO_NAME}
        get_json(upload_file(self.client, PHOTO, **fields))

    def act_on_task(self, record_id, state, **fields):
        [task] = self.list_open_tasks(record_id)
        version = self.find_record(record_id)["version"]
        get_json(act_on_task(self.client, task["id"], state=state, recordVersion=version, **fields))

    def pay_invoice(self, record_id):
        body = {"id": uuid4().hex, "recordId": record_id, "amountMinor": 12480, "currency": "CZK"}
        assert get_json(self.client.post("/payments", json=body))["state"] == "approved"
