from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db import models
from django.http import HttpRequest

from catalog.models import CatalogEntry, CatalogThread, Collection
from catalog.serializers import BlendPartSerializer


class CatalogThreadForm(forms.ModelForm[CatalogThread]):
    def clean_blend_parts(self) -> list[dict[str, Any]]:
        serializer = BlendPartSerializer(data=self.cleaned_data["blend_parts"] or [], many=True)
        if not serializer.is_valid():
            raise ValidationError("Enter a list of objects with brand, code and strands.")
        return list(serializer.validated_data)


class CatalogThreadInline(admin.TabularInline[CatalogThread, CatalogEntry]):
    model = CatalogThread
    form = CatalogThreadForm
    extra = 0
    formfield_overrides = {
        models.CharField: {"widget": forms.TextInput(attrs={"size": 10})},
        models.JSONField: {"widget": forms.TextInput},
    }


@admin.register(CatalogEntry)
class CatalogEntryAdmin(admin.ModelAdmin[CatalogEntry]):
    list_display = ["title", "collection", "format", "difficulty", "position", "is_published"]
    list_filter = ["is_published", "collection", "format"]
    search_fields = ["title", "search_text", "slug"]
    prepopulated_fields = {"slug": ["title"]}
    inlines = [CatalogThreadInline]
    actions = ["withdraw_entries", "publish_entries"]
    # The default widget links to a storage URL, and the storage is private.
    formfield_overrides = {
        models.FileField: {"widget": forms.FileInput},
        models.ImageField: {"widget": forms.FileInput},
    }

    @admin.action(description="Withdraw selected entries", permissions=["change"])
    def withdraw_entries(
        self, request: HttpRequest, entries: models.QuerySet[CatalogEntry]
    ) -> None:
        self.message_user(request, f"Withdrawn: {entries.update(is_published=False)}.")

    @admin.action(description="Publish selected entries", permissions=["change"])
    def publish_entries(self, request: HttpRequest, entries: models.QuerySet[CatalogEntry]) -> None:
        self.message_user(request, f"Published: {entries.update(is_published=True)}.")


@admin.register(Collection)
class CollectionAdmin(admin.ModelAdmin[Collection]):
    list_display = ["title", "position"]
    prepopulated_fields = {"slug": ["title"]}
