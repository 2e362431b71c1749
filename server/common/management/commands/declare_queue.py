from django.core.management.base import BaseCommand

from config.celery import app


class Command(BaseCommand):
    help = "Creates the Celery broker's tables and queue, so that processes do not race to do so."

    def handle(self, *args: object, **options: object) -> None:
        with app.connection_for_write() as connection:
            app.amqp.queues[app.conf.task_default_queue].declare(channel=connection.default_channel)
