from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from accounts.models import User
from accounts.tokens import issue_token
from dev.logins import grant_premium


class Command(BaseCommand):
    help = "Creates premium learners for a benchmark, and prints a bearer token for each."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("learner_count", type=int)

    @transaction.atomic
    def handle(self, *args: Any, learner_count: int, **options: Any) -> None:
        for _ in range(learner_count):
            user = User.objects.create_user(f"{uuid4()}@example.org")
            grant_premium(user)
            self.stdout.write(issue_token(user))
