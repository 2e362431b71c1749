from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from content.library.documents import LibraryError
from content.library.importer import check_library, import_library


class Command(BaseCommand):
    help = "Imports YAML content (docs/library-format.md): all of it, or none if any is invalid."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, help="Directories or YAML files.")
        parser.add_argument("--publish", action="store_true", help="Publish the imported items.")
        parser.add_argument(
            "--update",
            action="store_true",
            help="Also replace the items whose slug exists, discarding edits made in the admin.",
        )
        parser.add_argument(
            "--check",
            action="store_true",
            help="Validate every item, publication checks included, and write nothing.",
        )

    def handle(
        self, *, paths: list[Path], publish: bool, update: bool, check: bool, **options: Any
    ) -> None:
        try:
            if check:
                self.stdout.write(f"No problem in {check_library(paths)} item(s).")
                return
            counts = import_library(paths, publish=publish, update=update)
        except LibraryError as error:
            summary = f"{len(error.messages)} problem(s); nothing was imported."
            raise CommandError(f"{summary}\n{error}") from error
        summary = ", ".join(f"{kind.directory}: {count}" for kind, count in counts.items())
        self.stdout.write(f"Imported {summary}.")
