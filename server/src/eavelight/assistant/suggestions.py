"""Questions that run their tool directly, so that they need no model."""

from eavelight.assistant.schemas import ToolRequest
from eavelight.core.search import split_words

SUGGESTIONS = {
    "What's on tomorrow?": ToolRequest(name="get_schedule", arguments='{"period": "tomorrow"}'),
    "Who owes money?": ToolRequest(name="list_unpaid_invoices"),
    "What's low in stock?": ToolRequest(name="get_stock", arguments='{"low_only": true}'),
    "When is the next opening?": ToolRequest(name="find_open_slots"),
    "How's the pipeline?": ToolRequest(name="get_pipeline"),
}


def find_suggested_request(message: str) -> ToolRequest | None:
    """Match `message` whatever its letter case and punctuation."""
    words = split_words(message)
    return next(
        (request for question, request in SUGGESTIONS.items() if split_words(question) == words),
        None,
    )
