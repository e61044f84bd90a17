"""Creates and reads Tryton's data as its administrator, without the connector's module."""

import json
from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal

USER_PASSWORD = "správné heslo 1"
TODAY = datetime.now(UTC).astimezone().date()


@dataclass(frozen=True)
class User:
    id: int
    login: str
    employee_id: int


class TrytonData:
    """A company with the least accounting that can post an invoice and book its payment."""

    def __init__(self, client):
        self.client = client
        self.context = {}
        admin_id = client.start_session()
        self.currency_id = self.create("currency.currency", name="Koruna", code="CZK", symbol="Kč")
        self.company_id = self.create(
            "company.company",
            party=self.create_customer("Servis s.r.o."),
            currency=self.currency_id,
        )
        self.company_fields = {
            "companies": [["add", [self.company_id]]],
            "company": self.company_id,
        }
        self.write("res.user", admin_id, **self.company_fields)
        self.context = {"company": self.company_id}
        self.requester_id = self.create_employee("Requester")
        self.create_chart_of_accounts()
        self.create_fiscal_year()

    def call(self, method, *params, **context):
        return self.client.send_request(method, [*params, self.context | context])

    def create(self, model, /, **values):
        [record_id] = self.call(f"model.{model}.create", [values])
        return record_id

    def write(self, model, record_id, **values):
        self.call(f"model.{model}.write", [record_id], values)

    def delete(self, model, record_id):
        self.call(f"model.{model}.delete", [record_id])

    def read(self, model, record_id, *field_names):
        [row] = self.call(f"model.{model}.read", [record_id], field_names)
        return row

    def search(self, model, /, *field_names, **conditions):
        domain = [[name, "=", value] for name, value in conditions.items()]
        return self.call(f"model.{model}.search_read", domain, 0, None, None, ["id", *field_names])

    def find_id(self, model, /, **conditions):
        return self.search(model, **conditions)[0]["id"]

    def create_chart_of_accounts(self):
        template_id = self.find_id("account.account.template", name="Minimal Account Chart")
        form = {"account": {"company": self.company_id, "account_template": template_id}}
        session_id, *_ = self.call("wizard.account.create_chart.create")
        self.call("wizard.account.create_chart.execute", session_id, form, "create_account")
        cash_account_id = self.find_id("account.account", name="Main Cash")
        self.create(
            "account.invoice.payment.method",
            name="Card",
            journal=self.find_id("account.journal", type="cash"),
            debit_account=cash_account_id,
            credit_account=cash_account_id,
        )

    def create_sequence(self, model, name):
        type_id = self.find_id("ir.sequence.type", name=name)
        return self.create(model, name=name, sequence_type=type_id)

    def create_fiscal_year(self):
        sequence_id = self.create_sequence("ir.sequence.strict", "Invoice")
        invoice_types = ["out_invoice", "out_credit_note", "in_invoice", "in_credit_note"]
        sequences = {f"{invoice_type}_sequence": sequence_id for invoice_type in invoice_types}
        fiscal_year_id = self.create(
            "account.fiscalyear",
            name=str(TODAY.year),
            start_date=date(TODAY.year, 1, 1),
            end_date=date(TODAY.year, 12, 31),
            post_move_sequence=self.create_sequence("ir.sequence", "Account Move"),
            invoice_sequences=[["create", [sequences]]],
        )
        self.call("model.account.fiscalyear.create_period", [fiscal_year_id], 12)

    def create_employee(self, name):
        return self.create("company.employee", party=self.create_customer(name))

    def create_user(self, login, *group_names):
        employee_id = self.create_employee(login)
        user_id = self.create(
            "res.user",
            name=login.capitalize(),
            login=login,
            password=USER_PASSWORD,
            groups=[["add", [self.find_id("res.group", name=name) for name in group_names]]],
            employees=[["add", [employee_id]]],
            employee=employee_id,
            **self.company_fields,
        )
        return User(user_id, login, employee_id)

    def create_group(self, user):
        return self.create("res.group", name=user.login, users=[["add", [user.id]]])

    def exclude_customer(self, user, customer_id, **permissions):
        """Add a record rule that takes a customer away from `user`."""
        self.create(
            "ir.rule.group",
            name="Other customers",
            model=self.find_id("ir.model", model="party.party"),
            global_p=False,
            groups=[["add", [self.create_group(user)]]],
            rules=[["create", [{"domain": json.dumps([["id", "!=", customer_id]])}]]],
            **permissions,
        )

    def create_customer(self, name="Pekárna Žižkov", **values):
        return self.create("party.party", name=name, **values)

    def create_invoice(self, customer_id):
        """Post an invoice of CZK 124.80."""
        line = {
            "account": self.find_id("account.account", name="Main Revenue"),
            "description": "Výměna těsnění",
            "quantity": 2,
            "unit_price": Decimal("62.40"),
        }
        invoice_id = self.create(
            "account.invoice",
            type="out",
            party=customer_id,
            invoice_address=self.create("party.address", party=customer_id),
            account=self.find_id("account.account", name="Main Receivable"),
            journal=self.find_id("account.journal", type="revenue"),
            lines=[["create", [line]]],
        )
        self.call("model.account.invoice.post", [invoice_id])
        return invoice_id

    def pay_invoice(self, invoice_id, amount):
        form = {
            "amount": amount,
            "currency": self.currency_id,
            "payment_method": self.find_id("account.invoice.payment.method"),
            "date": TODAY,
            "description": "Office",
        }
        data = {"start": form, "ask": {"type": "partial"}}
        context = {"active_model": "account.invoice", "active_id": invoice_id}
        session_id, *_ = self.call("wizard.account.invoice.pay.create", **context)
        self.call("wizard.account.invoice.pay.execute", session_id, data, "pay", **context)

    def create_requisition(self):
        """Submit a purchase requisition for approval."""
        line = {"description": "Těsnění", "quantity": 10, "unit_price": Decimal("5.50")}
        requisition_id = self.create(
            "purchase.requisition",
            description="Náhradní díly",
            employee=self.requester_id,
            supply_date=TODAY,
            lines=[["create", [line]]],
        )
        self.call("model.purchase.requisition.wait", [requisition_id])
        return requisition_id

    def list_payments(self, invoice_id):
        paths = ["payment_lines.credit", "payment_lines.move_description"]
        lines = self.read("account.invoice", invoice_id, *paths)["payment_lines."]
        return [(line["credit"], line["move_description"]) for line in lines]

    def list_files(self, customer_id):
        rows = self.search("ir.attachment", "name", "data", resource=f"party.party,{customer_id}")
        return [(row["name"], row["data"]) for row in rows]
