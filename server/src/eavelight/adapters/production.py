import os

from eavelight.adapters.celery_queue import CeleryTaskQueue
from eavelight.adapters.chat_completions import ChatCompletionsModel
from eavelight.adapters.disk_storage import DiskMediaStorage
from eavelight.adapters.smtp_mailer import SmtpMailer
from eavelight.adapters.stripe_processor import StripeProcessor
from eavelight.core.ports import Adapters
from eavelight.core.settings import LanguageModelSettings, Settings, SmtpSettings, StripeSettings


def create_card_processor() -> StripeProcessor | None:
    return StripeProcessor(StripeSettings()) if os.environ.get("STRIPE_SECRET_KEY") else None


def create_language_model() -> ChatCompletionsModel | None:
    is_configured = bool(os.environ.get("LANGUAGE_MODEL_BASE_URL"))
    return ChatCompletionsModel(LanguageModelSettings()) if is_configured else None


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(SmtpSettings()),
        media_storage=DiskMediaStorage(settings.media_directory),
        task_queue=CeleryTaskQueue(settings),
        card_processor=create_card_processor(),
        language_model=create_language_model(),
    )
