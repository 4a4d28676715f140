from django.urls import path

from backups import views

urlpatterns = [
    path("backup/files/<uuid:pattern_id>", views.FileView.as_view()),
    path("backup/records", views.RecordsView.as_view()),
    path("backup/revisions", views.RevisionListView.as_view()),
]
