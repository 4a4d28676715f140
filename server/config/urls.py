from django.contrib import admin
from django.urls import include, path

from core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("admin/", admin.site.urls),
    path("", include("accounts.urls")),
    path("", include("subscriptions.urls")),
    path("", include("backups.urls")),
    path("", include("catalog.urls")),
]

handler400 = views.handle_bad_request
handler404 = views.handle_not_found
handler500 = views.handle_server_error
