"""Content routes. As in `progress.views`, requests share each view's serializer instance."""

import mimetypes
from typing import Any
from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiResponse, extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.types import AuthenticatedRequest
from billing.selectors import has_premium_access
from content.api import pages, serializers
from content.api.case_access import encode_case, get_case_access
from content.api.responses import build_json_response, make_conditional
from content.models import CaseImage

NOT_MODIFIED = OpenApiResponse(description="`If-None-Match` holds the current ETag.")


def document_list(
    operation_id: str, page: object, query: object = serializers.PageQuerySerializer
) -> Any:
    responses = {200: page, 304: NOT_MODIFIED}
    return extend_schema_view(get=extend_schema(operation_id, [query], responses=responses))  # type: ignore[list-item]


class ContentListView(APIView):
    collection: pages.Collection
    query_serializer: serializers.LanguageQuerySerializer = serializers.PageQuerySerializer()

    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        """A page of published items. A locked item has metadata only."""
        query = self.query_serializer.run_validation(request.query_params)
        page = pages.get_page(
            self.collection, has_premium=has_premium_access(request.user), **query
        )
        return build_json_response(request, page)


@document_list("cases_list", serializers.CASE_PAGE)
class CaseListView(ContentListView):
    collection = pages.CASES


@document_list("history_topics_list", serializers.TOPIC_PAGE, serializers.TopicPageQuerySerializer)
class TopicListView(ContentListView):
    collection = pages.TOPICS
    query_serializer = serializers.TopicPageQuerySerializer()


@document_list("sheets_list", serializers.SHEET_PAGE)
class SheetListView(ContentListView):
    collection = pages.SHEETS


@document_list("vignettes_list", serializers.VIGNETTE_PAGE)
class VignetteListView(ContentListView):
    collection = pages.VIGNETTES


@document_list("questions_list", serializers.QUESTION_PAGE)
class QuestionListView(ContentListView):
    collection = pages.QUESTIONS


class CaseDetailView(APIView):
    query_serializer = serializers.CaseQuerySerializer()

    @extend_schema(
        parameters=[serializers.CaseQuerySerializer],
        responses={200: serializers.CASE_RESPONSE, 304: NOT_MODIFIED},
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> HttpResponse:
        """The whole case, or its metadata when it is locked."""
        query = self.query_serializer.run_validation(request.query_params)
        access = get_case_access(request.user, id, query.get("version"))
        return build_json_response(request, encode_case(access, query["language"]))


class CaseImageView(APIView):
    query_serializer = serializers.VersionQuerySerializer()

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # The JSON renderer only serves errors here, so `Accept: image/*` is acceptable.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        parameters=[serializers.VersionQuerySerializer],
        responses={(200, "image/png", "image/jpeg"): OpenApiTypes.BINARY, 304: NOT_MODIFIED},
    )
    def get(self, request: AuthenticatedRequest, case_id: UUID, id: str) -> HttpResponse:
        """An image of the case. Not found when the case is locked."""
        query = self.query_serializer.run_validation(request.query_params)
        access = get_case_access(request.user, case_id, query.get("version"))
        if access.is_locked:
            raise Http404
        image = get_object_or_404(CaseImage, pk=id, versions=access.version_id)
        return make_conditional(request, build_image_response(image), image.pk)


def build_image_response(image: CaseImage) -> HttpResponse:
    with image.file.open() as file:
        return HttpResponse(file.read(), content_type=mimetypes.guess_type(image.file.path)[0])
