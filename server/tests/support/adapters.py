from eavelight.tasks import run_task


class RecordingMailer:
    def __init__(self):
        self.sent = []

    def send(self, mail):
        self.sent.append(mail)

    def list_mail(self, to):
        """Return the mail sent to `to`, newest first."""
        return [mail for mail in reversed(self.sent) if mail.to == to]


class InlineTaskQueue:
    """Runs each task as soon as it is published, in place of the Celery worker."""

    runtime = None

    def publish(self, task_id, queue):
        run_task(self.runtime, task_id)
