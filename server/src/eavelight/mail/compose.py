"""Builds the text and HTML parts of a mail from one description."""

from dataclasses import dataclass, field

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from eavelight.core.ports import Mail

PRIVATE_LINK_FOOTER = "This link is just for you. Please don't forward it."

templates = Environment(
    loader=PackageLoader("eavelight.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailQuote:
    author: str
    text: str


@dataclass(frozen=True)
class MailContent:
    subject: str
    paragraphs: list[str]
    quotes: list[MailQuote] = field(default_factory=list)
    # A figure shown in large type, such as a sign-in code or a total.
    highlight: str | None = None
    action: MailAction | None = None
    secondary_action: MailAction | None = None
    footer: str = ""


@dataclass(frozen=True)
class MailSender:
    name: str
    reply_to: str | None = None
    logo_url: str | None = None
    contact_lines: tuple[str, ...] = ()


def compose_mail(to: str, sender: MailSender, content: MailContent) -> Mail:
    variables = {"sender": sender, "content": content}
    return Mail(
        to=to,
        sender_name=sender.name,
        subject=content.subject,
        text=templates.get_template("message.txt").render(variables),
        html=templates.get_template("message.html").render(variables),
        reply_to=sender.reply_to,
    )
