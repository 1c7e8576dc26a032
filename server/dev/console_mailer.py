import json
from dataclasses import asdict
from datetime import timedelta

from redis import Redis

from eavelight.core.ports import Mail
from eavelight.core.settings import Settings

INBOX_LIFETIME = timedelta(days=1)


class ConsoleMailer:
    """Prints each mail, and keeps it in Redis, where the API process can read it."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_prefix}dev-mail:"

    def send(self, mail: Mail) -> None:
        print(f"Mail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)
        self.redis.lpush(self.key_prefix + mail.to, json.dumps(asdict(mail)))
        self.redis.expire(self.key_prefix + mail.to, INBOX_LIFETIME)

    def list_mail(self, to: str) -> list[Mail]:
        entries = self.redis.lrange(self.key_prefix + to, 0, -1)
        return [Mail(**json.loads(entry)) for entry in entries]
