"""Record routes.

Each view shares one serializer instance between requests, since building the fields costs as much
as a query. Only its stateless methods, `run_validation` and `to_representation`, are called.
"""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.types import AuthenticatedRequest
from progress import selectors, services
from progress.merging import Exercise
from progress.models import CaseAttempt, FlashSession, QuizAttempt, SheetNote
from progress.serializers import (
    CaseAttemptSerializer,
    ChangePageSerializer,
    ChangeQuerySerializer,
    FlashSessionSerializer,
    QuizAttemptSerializer,
    RecordSerializer,
    SheetNoteSerializer,
)


class RecordView(APIView):
    serializer: RecordSerializer

    def get_serializer(self, **_options: object) -> RecordSerializer:
        """Tell drf-spectacular the type of the request and of the response."""
        return self.serializer


class ExerciseView(RecordView):
    model: type[Exercise]

    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Merges the record and returns the stored one. A deleted id gives 410."""
        values = self.serializer.run_validation(request.data)
        stored = services.save_exercise(self.model(user=request.user, record_id=id, **values))
        return Response(self.serializer.to_representation(stored))

    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Deletes the record permanently, even if it has not arrived yet."""
        services.delete_exercise(self.model, request.user, id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CaseAttemptView(ExerciseView):
    model = CaseAttempt
    serializer = CaseAttemptSerializer()


class FlashSessionView(ExerciseView):
    model = FlashSession
    serializer = FlashSessionSerializer()


class QuizAttemptView(ExerciseView):
    model = QuizAttempt
    serializer = QuizAttemptSerializer()


class SheetNoteView(RecordView):
    serializer = SheetNoteSerializer()

    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Merges the note on the sheet with this id and returns the stored one."""
        values = self.serializer.run_validation(request.data)
        base_note = values.pop("base_note", None)
        dismissed_note = values.pop("dismissed_note", None)
        incoming = SheetNote(user=request.user, record_id=id, **values)
        stored = services.save_note(incoming, base_note, dismissed_note)
        return Response(self.serializer.to_representation(stored))


class ChangeListView(APIView):
    query_serializer = ChangeQuerySerializer()

    @extend_schema(parameters=[ChangeQuerySerializer], responses=ChangePageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists the records and deletions after the cursor. An expired cursor gives 409."""
        cursor = self.query_serializer.run_validation(request.query_params).get("cursor")
        return Response(selectors.get_change_page(request.user, cursor))
