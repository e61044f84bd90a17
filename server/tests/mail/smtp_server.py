import socket
from email import message_from_bytes, policy
from queue import Queue

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

HOST = "127.0.0.1"
USERNAME = "tereno"
PASSWORD = "smtp-password"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


class SmtpServer:
    """A real SMTP server. By default it requires STARTTLS and a login."""

    def __init__(self, tls_context):
        self.tls_context = tls_context
        self.port = find_free_port()
        self.inbox = Queue()
        self.refused_recipients = set()
        self.controller = None

    def start(self, **options):
        self.stop()
        defaults = {
            "tls_context": self.tls_context,
            "require_starttls": True,
            "auth_required": True,
            "authenticator": check_credentials,
            "server_hostname": "localhost",
        }
        self.controller = Controller(self, hostname=HOST, port=self.port, **defaults | options)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    def take_messages(self):
        return [self.inbox.get() for _ in range(self.inbox.qsize())]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refused_recipients:
            return "550 Mailbox unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.inbox.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
