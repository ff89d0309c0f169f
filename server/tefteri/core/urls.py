from django.urls import path

from tefteri.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
