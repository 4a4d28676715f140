from django.urls import path

from catalog import views

urlpatterns = [
    path("catalog", views.EntryListView.as_view()),
    path("catalog/collections", views.CollectionListView.as_view()),
    path("catalog/<slug:id>", views.EntryDetailView.as_view()),
    path("catalog/<slug:id>/file", views.EntryFileView.as_view(), name="catalog-file"),
    path(
        "catalog/<slug:id>/thumbnail", views.EntryThumbnailView.as_view(), name="catalog-thumbnail"
    ),
]
