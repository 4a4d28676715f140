from django.urls import path

from subscriptions import views

urlpatterns = [path("subscription", views.SubscriptionView.as_view())]
