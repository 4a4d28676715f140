import mimetypes

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.pagination import PageNumberPagination
from rest_framework.request import Request
from rest_framework.response import Response

from catalog.selectors import find_collections, find_entries
from catalog.serializers import (
    CatalogCollectionSerializer,
    CatalogEntryDetailSerializer,
    CatalogEntrySerializer,
    CatalogPageSerializer,
    CatalogQuerySerializer,
)
from core.serializers import validate_input
from core.storage import BINARY_MEDIA_TYPE, stream_stored_file
from core.views import PublicView

LISTING_MAX_AGE_SECONDS = 60
FILE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60


class CatalogPagination(PageNumberPagination):
    page_size = 24


def allow_caching(response: HttpResponseBase, max_age_seconds: int) -> HttpResponseBase:
    patch_cache_control(response, public=True, max_age=max_age_seconds)
    return response


class EntryListView(PublicView):
    @extend_schema(
        operation_id="listCatalogEntries",
        parameters=[CatalogQuerySerializer, OpenApiParameter("page", int)],
        responses=CatalogPageSerializer,
    )
    def get(self, request: Request) -> HttpResponseBase:
        filters = validate_input(CatalogQuerySerializer(data=request.query_params))
        paginator = CatalogPagination()
        entries = paginator.paginate_queryset(find_entries(**filters), request)
        serializer = CatalogEntrySerializer(entries, many=True, context={"request": request})
        response = paginator.get_paginated_response(serializer.data)
        return allow_caching(response, LISTING_MAX_AGE_SECONDS)


class CollectionListView(PublicView):
    @extend_schema(
        operation_id="listCatalogCollections", responses=CatalogCollectionSerializer(many=True)
    )
    def get(self, request: Request) -> HttpResponseBase:
        serializer = CatalogCollectionSerializer(find_collections(), many=True)
        return allow_caching(Response(serializer.data), LISTING_MAX_AGE_SECONDS)


class EntryDetailView(PublicView):
    @extend_schema(operation_id="getCatalogEntry", responses=CatalogEntryDetailSerializer)
    def get(self, request: Request, id: str) -> HttpResponseBase:
        entry = get_object_or_404(find_entries(), slug=id)
        serializer = CatalogEntryDetailSerializer(entry, context={"request": request})
        return allow_caching(Response(serializer.data), LISTING_MAX_AGE_SECONDS)


class EntryFileView(PublicView):
    @extend_schema(
        operation_id="getCatalogFile", responses={(200, BINARY_MEDIA_TYPE): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: str) -> HttpResponseBase:
        entry = get_object_or_404(find_entries(), slug=id)
        response = stream_stored_file(str(entry.file), BINARY_MEDIA_TYPE)
        response["Content-Disposition"] = f'attachment; filename="{entry.slug}.{entry.format}"'
        return allow_caching(response, FILE_MAX_AGE_SECONDS)


class EntryThumbnailView(PublicView):
    @extend_schema(
        operation_id="getCatalogThumbnail", responses={(200, "image/*"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: str) -> HttpResponseBase:
        storage_name = str(get_object_or_404(find_entries(), slug=id).thumbnail)
        media_type, _ = mimetypes.guess_type(storage_name, strict=False)
        response = stream_stored_file(storage_name, media_type or BINARY_MEDIA_TYPE)
        return allow_caching(response, FILE_MAX_AGE_SECONDS)
