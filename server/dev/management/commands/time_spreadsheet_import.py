import time
from itertools import cycle, islice
from typing import Any

from django.core.files.base import ContentFile
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from content.models import Question
from content.spreadsheets.exporting import COMMA_CSV, XLSX, export_items
from content.spreadsheets.importing import import_spreadsheet
from dev.bench.scaling import copy_item

FILE_FORMATS = {"csv": COMMA_CSV, "xlsx": XLSX}


class Command(BaseCommand):
    help = "Prints the seconds that importing new questions takes, and rolls the import back."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file_format", choices=FILE_FORMATS)
        parser.add_argument("row_count", type=int)

    @transaction.atomic
    def handle(self, *args: Any, file_format: str, row_count: int, **options: Any) -> None:
        questions = map(copy_item, islice(cycle(Question.objects.all()), row_count))
        file = ContentFile(export_items(Question, questions, FILE_FORMATS[file_format]))

        start_time = time.perf_counter()
        plan = import_spreadsheet(Question, file)
        duration_seconds = time.perf_counter() - start_time

        transaction.set_rollback(True)
        if plan.errors or plan.counts["new"] != row_count:
            raise CommandError(f"Expected {row_count} new rows: {plan.counts}, {plan.errors[:1]}")
        self.stdout.write(str(duration_seconds))
