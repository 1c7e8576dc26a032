"""What every tool takes and returns."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel, ConfigDict, model_validator

from eavelight.assistant.schemas import FigureOut, SectionOut

MAX_RECORD_COUNT = 25


class ToolArguments(BaseModel):
    # An ignored filter would give a wrong answer, so an unknown argument is an error.
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, allow_inf_nan=False)

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, values: Any) -> Any:
        """Models send null or "" for the arguments that they mean to leave out."""
        if not isinstance(values, dict):
            return values
        return {name: value for name, value in values.items() if value not in (None, "")}


@dataclass(frozen=True)
class ToolResult:
    section: SectionOut
    # One line of text for each record that `section` has a card for.
    record_lines: Sequence[str] = ()
    # A search result or a failed search. It is hidden if a later step has a result.
    is_lookup: bool = False
    is_question: bool = False

    @property
    def text(self) -> str:
        lines = [*map(describe_figure, self.section.figures), *self.record_lines]
        return "\n".join([self.section.summary, *(f"• {line}" for line in lines)])


@dataclass(frozen=True)
class Option:
    label: str
    detail: str
    # The arguments that change when the tool is called again with this option.
    arguments: Mapping[str, Any]


class ClarificationNeededError(Exception):
    """The tool cannot answer until the user has answered `question`."""

    def __init__(self, question: str, options: Sequence[Option] = ()) -> None:
        super().__init__(question)
        self.question = question
        self.options = options


def join_details(*details: str | None) -> str:
    return ", ".join(filter(None, details))


def describe_figure(figure: FigureOut) -> str:
    detail = f" ({figure.detail})" if figure.detail else ""
    return f"{figure.label}: {figure.value}{detail}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def describe_truncation(is_truncated: bool) -> str:
    return f" Here are the first {MAX_RECORD_COUNT}." if is_truncated else ""
