"""Builds the response from the tools' results and the model's reply."""

import re
from collections.abc import Sequence

from eavelight.assistant.schemas import (
    MAX_TEXT_LENGTH,
    MAX_TURN_CALL_COUNT,
    AnswerOut,
    CompletedCall,
    SectionOut,
    Turn,
)
from eavelight.assistant.tools.registry import ToolOutcome

MAX_REPLY_LENGTH = 600
# A digit that starts a word, which leaves out light types such as C9.
FIGURE_PATTERN = re.compile(r"\b\d")


def filter_reply(reply: str) -> str:
    """Return the model's `reply`, or "" if it holds a figure: those come only from the tools."""
    return "" if FIGURE_PATTERN.search(reply) or len(reply) > MAX_REPLY_LENGTH else reply.strip()


def select_outcomes(steps: Sequence[Sequence[ToolOutcome]]) -> list[ToolOutcome]:
    """Return the outcomes to show: no repeats, and no lookups that a later step built on."""
    if not steps:
        return []
    *earlier_steps, last_step = steps
    earlier = [item for step in earlier_steps for item in step if not item.result.is_lookup]
    outcomes_by_text = {item.result.text: item for item in (*earlier, *last_step)}
    return list(outcomes_by_text.values())


def build_answer(message: str, outcomes: Sequence[ToolOutcome], reply: str = "") -> AnswerOut:
    sections = [outcome.result.section for outcome in outcomes]
    texts = [outcome.result.text for outcome in outcomes]
    if reply:
        sections.insert(0, SectionOut(summary=reply))
        texts.insert(0, reply)
    calls = [
        CompletedCall(**outcome.request.model_dump(), result=outcome.model_text[:MAX_TEXT_LENGTH])
        for outcome in outcomes[-MAX_TURN_CALL_COUNT:]
    ]
    drafts = [section.draft_estimate for section in sections if section.draft_estimate]
    return AnswerOut(
        text="\n\n".join(texts),
        draft_estimate=drafts[-1] if drafts else None,
        sections=sections,
        turn=Turn(message=message, calls=calls, reply=reply),
    )
