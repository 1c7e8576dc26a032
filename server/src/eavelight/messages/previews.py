"""The one-line form of a message, for the inbox, notifications and emails."""

from collections import Counter

from eavelight.messages.models import AttachmentType, Message, MessageKind

MAX_PREVIEW_LENGTH = 160
ATTACHMENT_NOUNS = {
    AttachmentType.PHOTO: "photo",
    AttachmentType.VIDEO: "video",
    AttachmentType.ESTIMATE: "proposal",
    AttachmentType.PAYMENT_REQUEST: "payment request",
    AttachmentType.REVIEW_LINK: "review link",
}
KIND_PREFIXES = {MessageKind.CHANGE_REQUEST: "Change: ", MessageKind.PROBLEM_REPORT: "Problem: "}


def describe_attachments(message: Message) -> str:
    """Return, for example, "2 photos, review link"."""
    counts = Counter(ATTACHMENT_NOUNS[attachment.type] for attachment in message.attachments)
    labels = [noun if count == 1 else f"{count} {noun}s" for noun, count in counts.items()]
    return ", ".join(labels).capitalize()


def truncate_text(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"


def create_preview(message: Message) -> str:
    text = message.body or describe_attachments(message) or "Attachment removed"
    return truncate_text(KIND_PREFIXES.get(message.kind, "") + text)
