from django.core.management.base import BaseCommand

from progress.services import raise_epochs


class Command(BaseCommand):
    help = "Run after a database restore: makes every phone resend its records and pull again."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(f"Raised the sync epoch of {raise_epochs()} users.")
