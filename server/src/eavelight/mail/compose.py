"""Builds the text and HTML parts of a mail from one description."""

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from eavelight.core.ports import Mail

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
class MailContent:
    subject: str
    paragraphs: list[str]
    # A figure shown in large type, such as a sign-in code or a total.
    highlight: str | None = None
    action: MailAction | None = None
    footer: str = ""


def compose_mail(
    to: str, sender_name: str, content: MailContent, reply_to: str | None = None
) -> Mail:
    variables = {"sender_name": sender_name, "content": content}
    return Mail(
        to=to,
        sender_name=sender_name,
        subject=content.subject,
        text=templates.get_template("message.txt").render(variables),
        html=templates.get_template("message.html").render(variables),
        reply_to=reply_to,
    )
