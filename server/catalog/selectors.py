from django.db.models import Count, Q, QuerySet

from catalog.models import CatalogEntry, Collection, normalize_search_text


def find_entries(
    *, q: str = "", format: str = "", collection: str = "", difficulty: str = ""
) -> QuerySet[CatalogEntry]:
    """Return the published entries that match each given filter and every word of q."""
    entries = CatalogEntry.objects.filter(is_published=True).select_related("collection")
    if format:
        entries = entries.filter(format=format)
    if collection:
        entries = entries.filter(collection__slug=collection)
    if difficulty:
        entries = entries.filter(difficulty=difficulty)
    for word in normalize_search_text(q).split():
        entries = entries.filter(Q(search_text__contains=word) | Q(collection__slug__contains=word))
    return entries


def find_collections() -> QuerySet[Collection]:
    """Return the collections that have a published entry, annotated with entry_count."""
    entry_count = Count("entries", filter=Q(entries__is_published=True))
    # Meta.ordering does not apply to an aggregating query.
    return (
        Collection.objects.annotate(entry_count=entry_count)
        .filter(entry_count__gt=0)
        .order_by("position", "id")
    )
