"""Bin numbers, which are free text such as "12" or "B-12"."""

import re

from eavelight.core.search import normalize_text

SORT_DIGIT_COUNT = 10
MAX_NUMBER_LENGTH = 40


def compact_number(number: str) -> str:
    """Return the letters and digits of `number`, so that "b12" finds "B-12"."""
    return re.sub(r"[^a-z0-9]", "", normalize_text(number))


def derive_sort_number(number: str) -> str:
    """Return a key that sorts "B-9" before "B-10", and is equal for "B-9" and "b 09"."""
    parts = re.findall(r"[a-z]+|\d+", normalize_text(number))
    padded_parts = [part.zfill(SORT_DIGIT_COUNT) if part.isdigit() else part for part in parts]
    return "".join(padded_parts)


def derive_search_text(number: str, shelf: str, contents: str) -> str:
    return normalize_text(f"{number} {compact_number(number)} {shelf} {contents}")


def parse_bin_text(text: str) -> dict[str, str]:
    """Return the column values of a bin that is known only by `text`, such as a spreadsheet cell.

    Text longer than MAX_NUMBER_LENGTH is cut for `number` and kept whole in `contents`.
    """
    line = " ".join(text.split())
    number = line[:MAX_NUMBER_LENGTH].rstrip()
    contents = "" if number == line else text
    return {
        "number": number,
        "contents": contents,
        "sort_number": derive_sort_number(number),
        "search_text": derive_search_text(number, "", contents),
    }


def increment_number(number: str) -> str:
    """Return `number` with its final digits raised by one, or "1" if it does not end in digits."""
    match = re.fullmatch(r"(?P<prefix>.*?)(?P<digits>[0-9]+)", number)
    if match is None or len(number) >= MAX_NUMBER_LENGTH:
        return "1"
    return match["prefix"] + str(int(match["digits"]) + 1).zfill(len(match["digits"]))
