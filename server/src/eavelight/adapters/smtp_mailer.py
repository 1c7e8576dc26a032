import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from eavelight.core.ports import Mail, MailError
from eavelight.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send(self, mail: Mail) -> None:
        try:
            self.submit_message(mail)
        except aiosmtplib.SMTPRecipientsRefused as error:
            is_permanent = error.recipients[0].code >= FIRST_PERMANENT_REPLY_CODE
            raise MailError(mail, repr(error), is_permanent=is_permanent) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(mail, repr(error), is_permanent=False) from error

    def submit_message(self, mail: Mail) -> None:
        password = self.settings.password
        asyncio.run(
            aiosmtplib.send(
                self.build_message(mail),
                sender=self.settings.sender,
                recipients=[mail.to],
                hostname=self.settings.host,
                port=self.settings.port,
                username=self.settings.username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.security == "tls",
                start_tls=self.settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = Address(mail.sender_name, addr_spec=self.settings.sender)
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.sender.rpartition("@")[2])
        if mail.reply_to:
            message["Reply-To"] = mail.reply_to
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
