from dev.console_mailer import ConsoleMailer
from dev.fake_assistant import FakeAssistant
from dev.fake_card_processor import FakeCardProcessor
from eavelight.adapters.celery_queue import CeleryTaskQueue
from eavelight.adapters.disk_storage import DiskMediaStorage
from eavelight.core.ports import Adapters
from eavelight.core.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=ConsoleMailer(settings),
        media_storage=DiskMediaStorage(settings.media_directory),
        task_queue=CeleryTaskQueue(settings),
        card_processor=FakeCardProcessor(settings),
        language_model=FakeAssistant(),
    )
