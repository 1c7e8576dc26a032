"""Production logs: one JSON object per line on standard error, with secrets redacted."""

import json
import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Application code logs only ids. These cover the text of libraries and of exceptions.
REDACTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"/p/[\w-]+", "/p/[redacted]"),
        (r"\?\w+=[^\s\"']*", "?[redacted]"),
        (r"\beyJ[\w-]+\.[\w-]+\.[\w-]+", "[redacted]"),
        (r"\b(sk|rk|whsec)[_-][\w*-]+", "[redacted]"),
        (r"://[^\s/]+@", "://[redacted]@"),
        (r"[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+", "[email]"),
        # PostgreSQL and Pydantic quote the rejected values.
        (r"DETAIL: .*", "DETAIL: [redacted]"),
        (r"input_value=.*, input_type", "input_value=[redacted], input_type"),
    )
]

# At INFO these only repeat the request and task records.
VERBOSE_LOGGERS = ("celery.app.trace", "celery.beat", "celery.worker.strategy", "fontTools")


def redact_secrets(text: str) -> str:
    for pattern, replacement in REDACTIONS:
        text = pattern.sub(replacement, text)
    return text


class JsonFormatter(logging.Formatter):
    """Adds the entries of `extra={"fields": {...}}` to the object, without redaction."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_secrets(record.getMessage()),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = redact_secrets(self.formatException(record.exc_info))
        return json.dumps(entry, default=str)


def configure_logging(level: str) -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": level, "handlers": ["stderr"]},
            "loggers": {
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"level": level},
                # It prints paths and queries. RequestLogMiddleware replaces it.
                "uvicorn.access": {"handlers": [], "propagate": False},
                **{name: {"level": "WARNING"} for name in VERBOSE_LOGGERS},
            },
        }
    )
    logging.captureWarnings(True)
