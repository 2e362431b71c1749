import uuid

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from progress.models import AttemptStatus, CaseAttempt, QuizAttempt


class ExerciseFactory(factory.django.DjangoModelFactory):
    user = factory.SubFactory(UserFactory)
    record_id = factory.LazyFunction(uuid.uuid4)
    sequence = factory.Sequence(lambda index: index + 1)
    started_at = factory.LazyFunction(timezone.now)
    updated_at = factory.LazyFunction(timezone.now)


class CaseAttemptFactory(ExerciseFactory):
    class Meta:
        model = CaseAttempt

    case_id = factory.LazyFunction(uuid.uuid4)
    case_version = 1
    language = "en"
    status = AttemptStatus.IN_PROGRESS
    current_node_id = "history"


class QuizAttemptFactory(ExerciseFactory):
    class Meta:
        model = QuizAttempt
