from typing import Any

from django.urls import reverse
from rest_framework import serializers

from catalog.models import CatalogEntry, CatalogThread, Difficulty, PatternFormat


class CatalogQuerySerializer(serializers.Serializer[Any]):
    format = serializers.ChoiceField(PatternFormat.choices, required=False)
    difficulty = serializers.ChoiceField(Difficulty.choices, required=False)
    q = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=200,
        help_text="Each word must occur in the title, tags or collection id.",
    )
    collection = serializers.SlugField(required=False, help_text="A collection's id.")


class CollectionReferenceSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="slug")
    title = serializers.CharField()


class CatalogCollectionSerializer(CollectionReferenceSerializer):
    description = serializers.CharField()
    entryCount = serializers.IntegerField(source="entry_count")


class BlendPartSerializer(serializers.Serializer[Any]):
    brand = serializers.CharField()
    code = serializers.CharField()
    strands = serializers.IntegerField(min_value=1)


class CatalogThreadSerializer(serializers.Serializer[CatalogThread]):
    brand = serializers.CharField()
    code = serializers.CharField()
    name = serializers.CharField()
    rgb = serializers.CharField(help_text="#RRGGBB")
    stitchCount = serializers.IntegerField(source="stitch_count")
    isBead = serializers.BooleanField(source="is_bead")
    blendParts = BlendPartSerializer(source="blend_parts", many=True)


class CatalogEntrySerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="slug")
    title = serializers.CharField()
    author = serializers.CharField()
    description = serializers.CharField()
    collection = CollectionReferenceSerializer()
    tags = serializers.ListField(child=serializers.CharField())
    difficulty = serializers.ChoiceField(Difficulty.choices)
    format = serializers.ChoiceField(PatternFormat.choices)
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    colors = serializers.IntegerField(source="color_count")
    stitchCount = serializers.IntegerField(source="stitch_count")
    thumbUrl = serializers.SerializerMethodField("get_thumbnail_url")
    fileUrl = serializers.SerializerMethodField("get_file_url")
    fileSize = serializers.IntegerField(source="file_size")
    fileSha256 = serializers.CharField(source="file_sha256")

    def get_thumbnail_url(self, entry: CatalogEntry) -> str:
        return self._build_url("catalog-thumbnail", entry, entry.thumbnail_sha256)

    def get_file_url(self, entry: CatalogEntry) -> str:
        return self._build_url("catalog-file", entry, entry.file_sha256)

    def _build_url(self, url_name: str, entry: CatalogEntry, sha256: str) -> str:
        # The checksum changes the URL with the content, so the response can be cached for long.
        path = reverse(url_name, args=[entry.slug], query={"v": sha256[:12]})
        url: str = self.context["request"].build_absolute_uri(path)
        return url


class CatalogEntryDetailSerializer(CatalogEntrySerializer):
    threads = CatalogThreadSerializer(many=True)


class CatalogPageSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    next = serializers.URLField(allow_null=True)
    previous = serializers.URLField(allow_null=True)
    results = CatalogEntrySerializer(many=True)
