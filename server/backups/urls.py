from django.urls import path

from backups import views
from backups.consumers import BackupEventsConsumer

urlpatterns = [
    path("backup/files/<uuid:pattern_id>", views.FileView.as_view()),
    path("backup/records", views.RecordsView.as_view()),
    path("backup/revisions", views.RevisionListView.as_view()),
]

websocket_urlpatterns = [path("backup/events", BackupEventsConsumer.as_asgi())]
