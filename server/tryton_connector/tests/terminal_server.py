"""A card terminal on loopback that approves every payment."""

import json
from contextlib import contextmanager
from decimal import Decimal
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from tests.payments.terminal_stub import build_approval

# The amount of the test invoice, and the reference that the terminal gives its payment.
CARD_PAYMENT = (Decimal("124.80"), "T04-118273")


class ApprovalHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        request = json.loads(body)["SaleToPOIRequest"]
        amount = request["PaymentRequest"]["PaymentTransaction"]["AmountsReq"]["RequestedAmount"]
        message = {
            "MessageHeader": request["MessageHeader"],
            "PaymentResponse": build_approval(amount),
        }
        self.send_response_only(200)
        self.end_headers()
        self.wfile.write(json.dumps({"SaleToPOIResponse": message}).encode())


@contextmanager
def start_terminal():
    with HTTPServer(("127.0.0.1", 0), ApprovalHandler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()
