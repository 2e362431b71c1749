from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection

from dev.bench.scaling import multiply_attempts, multiply_library


class Command(BaseCommand):
    help = "Multiplies the library and the attempts of a benchmark's database."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--library-factor", type=int, required=True)
        parser.add_argument("--attempt-factor", type=int, required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        multiply_library(options["library_factor"])
        multiply_attempts(options["attempt_factor"])
        # Autovacuum would otherwise do this during a measurement.
        with connection.cursor() as cursor:
            cursor.execute("VACUUM ANALYZE")
