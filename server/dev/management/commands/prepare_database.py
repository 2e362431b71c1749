from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser

from config.environment import BASE_DIR
from dev.database import create_database
from dev.logins import create_test_logins


class Command(BaseCommand):
    help = "Creates and migrates the database, then adds the missing library items and test logins."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")
        parser.add_argument(
            "--content",
            nargs="*",
            default=[str(BASE_DIR / "seed_content")],
            metavar="DIRECTORY",
            help="Import these directories, or none, instead of the starter library.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        create_database(drop_existing=options["recreate"])
        call_command("migrate", verbosity=0)
        call_command("declare_queue")
        create_test_logins()
        for directory in options["content"]:
            call_command("import_content", directory, "--publish")
