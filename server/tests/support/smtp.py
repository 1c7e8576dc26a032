import socket
from email import message_from_bytes, policy
from queue import Queue

from aiosmtpd.controller import Controller

from eavelight.adapters.smtp_mailer import SmtpMailer
from eavelight.core.settings import SmtpSettings


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class LocalSmtpServer:
    """A real SMTP server on loopback, which is down outside its `with` block."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = Queue()
        self.unknown_addresses = set()
        self.mailer = SmtpMailer(
            SmtpSettings(
                host="127.0.0.1", port=self.port, security="none", sender="mail@example.com"
            )
        )

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.unknown_addresses:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def __enter__(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=30)
        self.controller.start()
        return self

    def __exit__(self, *exception):
        self.controller.stop()

    def wait_for_message(self):
        return self.messages.get(timeout=30)
