"""JSON that is encoded once and then served from memory, with ETag and gzip."""

import gzip
import hashlib
from dataclasses import dataclass

import orjson
from django.http import HttpResponse
from django.utils.cache import get_conditional_response
from rest_framework.request import Request


@dataclass(frozen=True)
class EncodedJson:
    content: bytes
    gzip_content: bytes
    digest: str


def encode_json(document: object) -> EncodedJson:
    content = orjson.dumps(document)
    digest = hashlib.sha256(content).hexdigest()[:32]
    return EncodedJson(content, gzip.compress(content, compresslevel=6), digest)


def build_json_response(request: Request, encoded: EncodedJson) -> HttpResponse:
    response = HttpResponse(encoded.content, content_type="application/json")
    if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
        response.content = encoded.gzip_content
        response["Content-Encoding"] = "gzip"
    return make_conditional(request, response, encoded.digest)


def make_conditional(request: Request, response: HttpResponse, digest: str) -> HttpResponse:
    """Return `response` with its ETag, or 304 if the client already has `digest`."""
    etag = f'W/"{digest}"'
    response["ETag"] = etag
    return get_conditional_response(request, etag, response=response) or response
